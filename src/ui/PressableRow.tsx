import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useScheme } from './SchemeProvider';
import { size, spacing } from './tokens';

interface PressableRowProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  isExpanded?: boolean;
}

/** A row of a ListCard. It highlights when pressed, as list rows do on both platforms. */
export function PressableRow({ label, onPress, isExpanded, children }: PressableRowProps) {
  const { color } = useScheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={({ pressed }) => [
        rowStyles.row,
        pressed && { backgroundColor: color.fieldBackground },
      ]}
    >
      {children}
    </Pressable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
