import { AppState } from 'react-native';
import type { Lifecycle } from './AppServices';

export const systemLifecycle: Lifecycle = {
  // currentState can be null or 'unknown' during launch.
  isActive: () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(status === 'active'),
    );
    return () => subscription.remove();
  },
};
