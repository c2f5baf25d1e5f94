import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAY_NAMES } from '../../domain/dateFormat';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { cornerRadius, spacing } from '../../ui/tokens';

interface CalendarGridProps<Cell> {
  /** Weeks of Monday to Sunday. A null cell stays empty. */
  rows: (Cell | null)[][];
  renderCell: (cell: Cell) => ReactNode;
}

export function CalendarGrid<Cell>({ rows, renderCell }: CalendarGridProps<Cell>) {
  return (
    <View>
      <View aria-hidden style={[gridStyles.row, gridStyles.weekdays]}>
        {WEEKDAY_NAMES.map(name => (
          <AppText
            key={name}
            preset="gridStrong"
            color="textSecondary"
            isCentered
            style={layout.fill}
          >
            {name.charAt(0)}
          </AppText>
        ))}
      </View>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={gridStyles.row}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} style={layout.fill}>
              {cell !== null && renderCell(cell)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export const gridStyles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.sm },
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
