import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { DifferenceBadge } from '../../components/Difference';
import { formatEntrySummary, formatWorkHours } from '../../components/entryText';
import { formatDuration } from '../../domain/duration';
import { getDiffMin, getWorkedMin, getWorkHours, type DayEntry } from '../../domain/entry';
import { getDefaultHours, isWorkday, type Settings } from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore, useStoreState } from '../../hooks/useAppStore';
import { logDefaultDay } from '../../store/entryActions';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { layout } from '../../ui/layout';
import { RowContent } from '../../ui/RowContent';
import { useScheme } from '../../ui/SchemeProvider';
import { cornerRadius, size, spacing } from '../../ui/tokens';
import { useAnimatedValue } from '../../ui/useAnimatedValue';

function WorkProgress({ entry }: { entry: DayEntry }) {
  const { color } = useScheme();
  const workedMin = getWorkedMin(entry);
  const percent = useAnimatedValue(100 * Math.min(workedMin / entry.expectedMin, 1), 0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <View style={styles.progress}>
      <View style={[styles.bar, { backgroundColor: color.fieldBackground }]}>
        <Animated.View style={[styles.bar, { backgroundColor: color.accent }, fillStyle]} />
      </View>
      <AppText preset="secondary" color="textSecondary">
        {entry.expectedMin === 0
          ? 'No hours expected, so all count as surplus'
          : `${formatDuration(workedMin)} of ${formatDuration(entry.expectedMin)} expected`}
      </AppText>
    </View>
  );
}

function LoggedStatus({ entry }: { entry: DayEntry }) {
  const { openEditor } = useAppNavigation();
  const uses24HourClock = useStoreState(state => state.uses24HourClock);
  return (
    <Card>
      <View accessible style={styles.summary}>
        <IconTile glyph={getWorkHours(entry) ? Check : TreePalm} />
        <RowContent
          {...formatEntrySummary(entry, uses24HourClock)}
          titlePreset="heading"
          accessory={<DifferenceBadge diffMin={getDiffMin(entry)} />}
        />
      </View>
      <View style={layout.tightStack}>
        <WorkProgress entry={entry} />
        <Button label="Edit today" variant="tinted" glyph={Pencil} onPress={openEditor} />
      </View>
    </Card>
  );
}

function UnloggedStatus({ settings }: { settings: Settings }) {
  const store = useAppStore();
  const { openEditor } = useAppNavigation();
  const today = useStoreState(state => state.today);
  const uses24HourClock = useStoreState(state => state.uses24HourClock);
  const detail = isWorkday(settings, today)
    ? `Default day ${formatWorkHours(getDefaultHours(settings), uses24HourClock)}`
    : 'Not a workday: all hours count as surplus';
  return (
    <Card>
      <View accessible style={styles.summary}>
        <IconTile glyph={Clock} tone="neutral" />
        <RowContent title="Not logged" titlePreset="heading" detail={detail} />
      </View>
      <View style={layout.tightStack}>
        <Button label="Log default day" glyph={Check} onPress={() => logDefaultDay(store)} />
        <Button label="Log custom" variant="tinted" onPress={openEditor} />
      </View>
    </Card>
  );
}

export function StatusCard({ settings }: { settings: Settings }) {
  const entry = useStoreState(state => state.entries[state.today]);
  return entry ? <LoggedStatus entry={entry} /> : <UnloggedStatus settings={settings} />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // As tall as the button that it replaces, so the second tap of a double tap hits nothing.
  progress: { minHeight: size.button, justifyContent: 'center', gap: spacing.sm },
  bar: { height: spacing.sm, borderRadius: cornerRadius.round },
});
