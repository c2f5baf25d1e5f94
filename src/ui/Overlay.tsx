import { useState, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layout } from './layout';
import { useScheme } from './SchemeProvider';

/** Removes the overlay, then calls `action`, which must unmount it. */
export type DismissOverlay = (action: () => void) => void;

interface OverlayProps {
  label: string;
  onCancel: () => void;
  children: (dismiss: DismissOverlay) => ReactNode;
}

/**
 * The base of dialogs and sheets, shown while it is mounted. Render it inside the screen that
 * opens it: on iOS a Modal at the root cannot present above a modal screen.
 */
export function Overlay({ label, onCancel, children }: OverlayProps) {
  const { color } = useScheme();
  const isMotionReduced = useReducedMotion();
  const [deferredAction, setDeferredAction] = useState<() => void>();

  // UIKit drops a presentation or dismissal that starts during another one, so on iOS an action
  // that may close the screen or open a second overlay waits for onDismiss (an iOS-only event).
  const dismiss: DismissOverlay = action =>
    Platform.OS === 'ios' ? setDeferredAction(() => action) : action();
  const cancel = () => dismiss(onCancel);

  return (
    <Modal
      aria-label={label}
      visible={!deferredAction}
      onDismiss={deferredAction}
      onRequestClose={cancel}
      animationType={isMotionReduced ? 'none' : 'fade'}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View accessibilityViewIsModal onAccessibilityEscape={cancel} style={layout.fill}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={cancel}
          style={[StyleSheet.absoluteFill, { backgroundColor: color.scrim }]}
        />
        {children(dismiss)}
      </View>
    </Modal>
  );
}
