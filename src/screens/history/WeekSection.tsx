import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { WeekHeader } from '../../components/WeekHeader';
import { formatCount } from '../../domain/countFormat';
import { formatWeekRange } from '../../domain/dateFormat';
import { addDays, DAYS_PER_WEEK, getWeekStart, type DateKey } from '../../domain/dateKey';
import type { HistoryWeek } from '../../domain/history';
import { useStoreState } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { spacing } from '../../ui/tokens';
import { EntryRow } from './EntryRow';

function formatWeekTitle(weekStart: DateKey, today: DateKey): { title: string; detail?: string } {
  const range = formatWeekRange(weekStart, today);
  const currentWeekStart = getWeekStart(today);
  if (weekStart === currentWeekStart) {
    return { title: 'This week', detail: range };
  }
  if (weekStart === addDays(currentWeekStart, -DAYS_PER_WEEK)) {
    return { title: 'Last week', detail: range };
  }
  return { title: range };
}

export const WeekSection = memo(({ week }: { week: HistoryWeek }) => {
  const today = useStoreState(state => state.today);
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <WeekHeader {...formatWeekTitle(week.weekStart, today)} diffMin={week.diffMin} />
        {week.hiddenCount > 0 && (
          <AppText preset="secondary" color="textSecondary">
            {`Total includes ${formatCount(week.hiddenCount, 'earlier day')}`}
          </AppText>
        )}
      </View>
      <ListCard>
        {week.entries.map(entry => (
          <EntryRow key={entry.date} entry={entry} />
        ))}
      </ListCard>
    </View>
  );
});

const styles = StyleSheet.create({
  // A padding, not a gap: the list measures its items and knows nothing of gaps between them.
  section: { gap: spacing.sm, paddingBottom: spacing.lg },
  header: { paddingHorizontal: spacing.xs },
});
