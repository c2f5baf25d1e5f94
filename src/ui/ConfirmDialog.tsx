import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { ButtonPair } from './ButtonPair';
import { useCardStyle } from './Card';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { cornerRadius, spacing } from './tokens';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called after either button, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  onConfirm,
  onClose,
  ...buttonProps
}: ConfirmDialogProps) {
  const cardStyle = useCardStyle();
  const insets = useSafeAreaInsets();

  function closeAndConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Overlay label={title} onCancel={onClose}>
      {dismiss => (
        <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <View style={[cardStyle, styles.dialog]}>
            <ScrollView tabIndex={0} bounces={false} contentContainerStyle={layout.tightStack}>
              <AppText role="heading" preset="subtitle">
                {title}
              </AppText>
              <AppText color="textSecondary">{message}</AppText>
            </ScrollView>
            <ButtonPair
              {...buttonProps}
              onCancel={() => dismiss(onClose)}
              onConfirm={() => dismiss(closeAndConfirm)}
            />
          </View>
        </View>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: cornerRadius.overlay,
  },
});
