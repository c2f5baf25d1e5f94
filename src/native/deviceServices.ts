import AsyncStorage from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { uses24HourClock } from 'react-native-localize';
import type { AppServices } from '../services/AppServices';
import { systemClock } from '../services/systemClock';
import { systemLifecycle } from '../services/systemLifecycle';
import { deviceFiles } from './deviceFiles';
import { devicePickers } from './pickers/devicePickers';

/** Everything but billing, which differs between debug and release builds. */
export const deviceServices: Omit<AppServices, 'billing'> = {
  storage: AsyncStorage,
  files: deviceFiles,
  pickers: devicePickers,
  clock: systemClock,
  lifecycle: systemLifecycle,
  uses24HourClock,
  playSaveHaptic: () => HapticFeedback.trigger('impactMedium'),
  hideSplash: () => BootSplash.hide({ fade: true }),
};
