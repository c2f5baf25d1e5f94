import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createDifferenceStat, createWorkedStat } from '../../components/Difference';
import { summarizeDates, type PeriodSummary } from '../../domain/balance';
import { formatCount } from '../../domain/countFormat';
import { getMonthName } from '../../domain/dateFormat';
import type { DateKey } from '../../domain/dateKey';
import { formatDuration } from '../../domain/duration';
import { buildMonthGrid, getMonthStart, listMonthDates } from '../../domain/month';
import { isWorkday } from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreState } from '../../hooks/useAppStore';
import { useLoggedRange } from '../../hooks/useLoggedRange';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Stat } from '../../ui/Stat';
import { TabScreen } from '../../ui/TabScreen';
import { spacing } from '../../ui/tokens';
import { CalendarGrid } from './CalendarGrid';
import { gridStyles } from './gridStyles';
import { DayCell } from './DayCell';
import { Legend } from './Legend';
import { MonthNavigator } from './MonthNavigator';

function MonthSummary({ summary, monthStart }: { summary: PeriodSummary; monthStart: DateKey }) {
  if (summary.loggedDays === 0) {
    return (
      <Notice message={`Nothing logged in ${getMonthName(monthStart)}. Tap a day to add it.`} />
    );
  }
  return (
    <View style={[layout.wrapRow, styles.summary]}>
      <Card style={styles.statCard}>
        <Stat
          {...createWorkedStat(summary.workedMin)}
          detail={`of ${formatDuration(summary.expectedMin)} expected`}
        />
      </Card>
      <Card style={styles.statCard}>
        <Stat
          {...createDifferenceStat(summary.diffMin)}
          detail={`in ${getMonthName(monthStart)}`}
        />
      </Card>
    </View>
  );
}

export function MonthView() {
  const { openEditor } = useAppNavigation();
  const entries = useStoreState(state => state.entries);
  const settings = useStoreState(state => state.settings);
  const today = useStoreState(state => state.today);
  const lastLoggedDate = useLoggedRange()?.lastDate ?? today;
  // Null follows the current month, also past midnight.
  const [selectedMonth, setSelectedMonth] = useState<DateKey | null>(null);

  const currentMonth = getMonthStart(today);
  const monthStart = selectedMonth ?? currentMonth;
  const lastMonth = getMonthStart(lastLoggedDate > today ? lastLoggedDate : today);
  const summary = summarizeDates(entries, listMonthDates(monthStart));
  const period = monthStart === currentMonth ? 'this month' : `in ${getMonthName(monthStart)}`;

  return (
    <TabScreen
      title="Calendar"
      subtitle={`${formatCount(summary.loggedDays, 'day')} logged ${period}`}
    >
      <Card style={gridStyles.card}>
        <MonthNavigator
          monthStart={monthStart}
          currentMonth={currentMonth}
          lastMonth={lastMonth}
          onChange={month => setSelectedMonth(month === currentMonth ? null : month)}
        />
        <CalendarGrid
          rows={buildMonthGrid(monthStart)}
          renderCell={date => (
            <DayCell
              date={date}
              today={today}
              entry={entries[date]}
              isWorkday={settings !== null && isWorkday(settings, date)}
              onPress={() => openEditor(date)}
            />
          )}
        />
        <Legend />
      </Card>
      <MonthSummary summary={summary} monthStart={monthStart} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  statCard: { flexGrow: 1, minWidth: '47%' },
});
