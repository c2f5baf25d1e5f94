import { StyleSheet } from 'react-native';
import { cornerRadius, spacing } from '../../ui/tokens';

/** Shared by the calendar and its locked preview. */
export const gridStyles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  cell: {
    height: 58,
    margin: spacing.xxs,
    alignItems: 'center',
    paddingTop: spacing.xs,
    borderRadius: cornerRadius.chip,
  },
  // The border replaces one unit of padding, so the day number stays on its baseline.
  outlinedCell: { borderWidth: 1, borderStyle: 'dashed', paddingTop: spacing.xs - 1 },
  dayNumber: {
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.round,
  },
});
