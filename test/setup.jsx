jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's mock never calls onDismiss, which iOS does once a hidden Modal has left the screen.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect } = require('react');
  const { Platform, View } = require('react-native');
  function Modal({ visible, onDismiss, children }) {
    useEffect(() => {
      if (!visible && Platform.OS === 'ios') {
        onDismiss();
      }
    }, [visible, onDismiss]);
    return visible ? <View testID="modal">{children}</View> : null;
  }
  return { __esModule: true, default: Modal };
});

beforeEach(() => jest.useFakeTimers());
