import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAY_NAMES } from '../../domain/dateFormat';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';

interface CalendarGridProps<Cell> {
  /** Weeks of Monday to Sunday. A null cell stays empty. */
  rows: (Cell | null)[][];
  renderCell: (cell: Cell) => ReactNode;
}

export function CalendarGrid<Cell>({ rows, renderCell }: CalendarGridProps<Cell>) {
  return (
    <View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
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
        <View key={rowIndex} style={styles.row}>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.sm },
});
