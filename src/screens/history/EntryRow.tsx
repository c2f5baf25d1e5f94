import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DifferenceBadge } from '../../components/Difference';
import { describeDay, formatEntrySummary, formatWorkHours } from '../../components/entryText';
import { abbreviateName, getWeekdayName } from '../../domain/dateFormat';
import { getDayOfMonth } from '../../domain/dateKey';
import { getDiffMin, getWorkHours, type DayEntry } from '../../domain/entry';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreState } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { PressableRow } from '../../ui/PressableRow';
import { RowContent } from '../../ui/RowContent';
import { TEXT_PRESETS, COMPACT_MAX_SCALE } from '../../ui/tokens';

export const EntryRow = memo(({ entry }: { entry: DayEntry }) => {
  const { openEditor } = useAppNavigation();
  const today = useStoreState(state => state.today);
  const uses24HourClock = useStoreState(state => state.uses24HourClock);
  const hours = getWorkHours(entry);
  const noteLine = entry.note?.split('\n')[0];
  const label = [
    describeDay(entry.date, entry, today),
    hours && formatWorkHours(hours, uses24HourClock),
    noteLine,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <PressableRow label={label} onPress={() => openEditor(entry.date)}>
      <View style={styles.date}>
        <AppText
          preset="label"
          color="textSecondary"
          maxFontSizeMultiplier={TEXT_PRESETS.grid.maxScale}
        >
          {abbreviateName(getWeekdayName(entry.date))}
        </AppText>
        <AppText preset="heading" maxFontSizeMultiplier={COMPACT_MAX_SCALE}>
          {getDayOfMonth(entry.date)}
        </AppText>
      </View>
      <RowContent
        {...formatEntrySummary(entry, uses24HourClock)}
        accessory={<DifferenceBadge diffMin={getDiffMin(entry)} />}
      >
        {noteLine !== undefined && (
          <AppText preset="secondary" color="textSecondary" numberOfLines={1}>
            {noteLine}
          </AppText>
        )}
      </RowContent>
    </PressableRow>
  );
});

const styles = StyleSheet.create({
  date: { minWidth: 36, alignItems: 'center' },
});
