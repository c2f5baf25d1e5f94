import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppStore, StoreState } from '../store/appStore';

export const AppStoreContext = createContext<AppStore | null>(null);

/** The store, to pass to an action. It does not subscribe to the state. */
export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (!store) {
    throw new Error('useAppStore was called outside AppStoreContext');
  }
  return store;
}

export function useStoreState<Value>(selector: (state: StoreState) => Value): Value {
  return useStore(useAppStore(), selector);
}
