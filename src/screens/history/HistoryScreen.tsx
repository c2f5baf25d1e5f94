import { useScrollToTop } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { NoEntriesCard } from '../../components/NoEntriesCard';
import { RecoveryNotice } from '../../components/RecoveryNotice';
import { FREE_WINDOW_DAY_COUNT, getFirstAccessibleDate } from '../../domain/access';
import { formatCount } from '../../domain/countFormat';
import { buildHistory, type HistoryWeek } from '../../domain/history';
import { useAccessContext } from '../../hooks/useAccessContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreState } from '../../hooks/useAppStore';
import { selectHasEntriesFault } from '../../store/selectors';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RoundButton } from '../../ui/RoundButton';
import { TabFrame, useTabContentStyle } from '../../ui/TabScreen';
import { spacing } from '../../ui/tokens';
import { useIsScrolled } from '../../ui/useIsScrolled';
import { WeekSection } from './WeekSection';

function renderWeek({ item }: ListRenderItemInfo<HistoryWeek>) {
  return <WeekSection week={item} />;
}

function getWeekKey(week: HistoryWeek) {
  return week.weekStart;
}

function EmptyHistory({ hiddenCount }: { hiddenCount: number }) {
  const hasFault = useStoreState(selectHasEntriesFault);
  if (hasFault) {
    return <RecoveryNotice consequence="Your history cannot be shown." />;
  }
  return hiddenCount > 0 ? (
    <View style={styles.aboveLockedRow}>
      <NoEntriesCard
        title={`Nothing in the last ${FREE_WINDOW_DAY_COUNT} days`}
        message="Log today, or tap + to add a day you missed."
      />
    </View>
  ) : (
    <NoEntriesCard message="Each day you log appears here, grouped by week." />
  );
}

function LockedRow({ hiddenCount }: { hiddenCount: number }) {
  const { openUpgrade } = useAppNavigation();
  const detail =
    hiddenCount === 0
      ? `See and edit days beyond the last ${FREE_WINDOW_DAY_COUNT}`
      : `${formatCount(hiddenCount, 'earlier day')} ${hiddenCount === 1 ? 'counts' : 'count'} in your balance`;
  return (
    <ListCard>
      <ListRow glyph={Lock} title="Older entries with Pro" detail={detail} onPress={openUpgrade} />
    </ListCard>
  );
}

export function HistoryScreen() {
  const { openEditorForMissedDate } = useAppNavigation();
  const { entries, today, isPro } = useAccessContext();
  const contentStyle = useTabContentStyle();
  const listRef = useRef<FlatList<HistoryWeek>>(null);
  const [isScrolled, scrollProps] = useIsScrolled();
  useScrollToTop(listRef);

  const firstVisibleDate = getFirstAccessibleDate(today, isPro);
  const { weeks, hiddenCount } = useMemo(
    () => buildHistory(entries, firstVisibleDate),
    [entries, firstVisibleDate],
  );
  const hasEntries = weeks.length > 0 || hiddenCount > 0;

  return (
    <TabFrame
      title="History"
      isScrolled={isScrolled}
      subtitle={isPro ? 'Every day you have logged' : `Last ${FREE_WINDOW_DAY_COUNT} days`}
      action={
        <RoundButton
          label="Add a missed day"
          glyph={Plus}
          variant="primary"
          onPress={openEditorForMissedDate}
        />
      }
    >
      <FlatList
        ref={listRef}
        {...scrollProps}
        data={weeks}
        renderItem={renderWeek}
        keyExtractor={getWeekKey}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={7}
        ListEmptyComponent={<EmptyHistory hiddenCount={hiddenCount} />}
        ListFooterComponent={!isPro && hasEntries ? <LockedRow hiddenCount={hiddenCount} /> : null}
        contentContainerStyle={contentStyle}
      />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  aboveLockedRow: { paddingBottom: spacing.md },
});
