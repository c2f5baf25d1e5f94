import { StyleSheet } from 'react-native';
import { size, spacing } from './tokens';

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Its children move to a second line when large text makes them too wide. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.sm },
  column: {
    width: '100%',
    maxWidth: size.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
});
