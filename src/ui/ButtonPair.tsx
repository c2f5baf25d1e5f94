import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { layout } from './layout';

interface ButtonPairProps {
  cancelLabel?: string;
  onCancel: () => void;
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
}

/** Cancel and confirm, side by side while both fit. */
export function ButtonPair({
  cancelLabel = 'Cancel',
  onCancel,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isConfirmDisabled,
}: ButtonPairProps) {
  return (
    <View style={layout.wrapRow}>
      <Button label={cancelLabel} variant="neutral" onPress={onCancel} style={styles.button} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '46%' },
});
