import { StyleSheet, View } from 'react-native';
import { WeekHeader } from '../../components/WeekHeader';
import { summarizeDates } from '../../domain/balance';
import { listWeekDates } from '../../domain/dateKey';
import { getWorkedMin } from '../../domain/entry';
import { getExpectedMin, type Settings } from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreState } from '../../hooks/useAppStore';
import { Card } from '../../ui/Card';
import { spacing } from '../../ui/tokens';
import { WeekBar } from './WeekBar';

export function WeekCard({ settings }: { settings: Settings }) {
  const { openEditor } = useAppNavigation();
  const entries = useStoreState(state => state.entries);
  const today = useStoreState(state => state.today);

  const dates = listWeekDates(today);
  const days = dates.map(date => {
    const entry = entries[date];
    return {
      date,
      entry,
      workedMin: entry ? getWorkedMin(entry) : 0,
      expectedMin: entry?.expectedMin ?? getExpectedMin(settings, date),
    };
  });
  const scaleMin = Math.max(1, ...days.flatMap(day => [day.workedMin, day.expectedMin]));

  return (
    <Card style={styles.card}>
      <WeekHeader title="This week" diffMin={summarizeDates(entries, dates).diffMin} />
      <View style={styles.bars}>
        {days.map(({ date, entry, workedMin, expectedMin }) => (
          <WeekBar
            key={date}
            date={date}
            today={today}
            entry={entry}
            workedRatio={workedMin / scaleMin}
            expectedRatio={expectedMin / scaleMin}
            onPress={() => openEditor(date)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  // Extends into the card's padding, so that seven targets are 44 wide on a 360 wide phone.
  bars: { flexDirection: 'row', marginHorizontal: -spacing.md },
});
