import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { AppState } from 'react-native';
import { deviceServices } from './deviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ uses24HourClock: jest.fn() }));
jest.mock('./deviceFiles', () => ({}));
jest.mock('./pickers/devicePickers', () => ({}));

test('a missing record reads as null', async () => {
  expect(await deviceServices.storage.getItem('entries')).toBeNull();
});

test('the save haptic is a single impact', () => {
  deviceServices.playSaveHaptic();
  expect(HapticFeedback.trigger.mock.calls).toEqual([['impactMedium']]);
});

test('the splash fades out', () => {
  deviceServices.hideSplash();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

test('only the active state counts as foreground', () => {
  const listener = jest.fn();
  deviceServices.lifecycle.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(status => emitChange(status));
  expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});
