import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getDifferenceColor } from '../../components/Difference';
import { describeDay } from '../../components/entryText';
import { abbreviateName, getWeekdayName } from '../../domain/dateFormat';
import type { DateKey } from '../../domain/dateKey';
import { formatCompactDifference } from '../../domain/duration';
import { getDiffMin, type DayEntry } from '../../domain/entry';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PressableScale } from '../../ui/PressableScale';
import { useScheme } from '../../ui/SchemeProvider';
import { spacing } from '../../ui/tokens';
import { useAnimatedValue } from '../../ui/useAnimatedValue';

const MAX_HEIGHT = 52;
const MIN_TRACK_HEIGHT = 4;

interface WeekBarProps {
  date: DateKey;
  today: DateKey;
  entry: DayEntry | undefined;
  /** Both ratios are relative to the longest day of the week. */
  workedRatio: number;
  expectedRatio: number;
  onPress: () => void;
}

export function WeekBar({ date, today, entry, workedRatio, expectedRatio, onPress }: WeekBarProps) {
  const { color } = useScheme();
  const fillHeight = useAnimatedValue(workedRatio * MAX_HEIGHT);
  const fillStyle = useAnimatedStyle(() => ({ height: fillHeight.get() }));
  const isToday = date === today;
  const isMissing = !entry && date <= today && expectedRatio > 0;
  const trackHeight = Math.max(expectedRatio * MAX_HEIGHT, MIN_TRACK_HEIGHT);

  return (
    <PressableScale
      label={describeDay(date, entry, today)}
      disabled={!entry && date > today}
      onPress={onPress}
      style={styles.day}
    >
      <View style={styles.plot}>
        <View
          style={[
            styles.bar,
            { height: trackHeight },
            isMissing
              ? [styles.missing, { borderColor: color.outline }]
              : { backgroundColor: color.fieldBackground },
          ]}
        >
          {isMissing && <Icon glyph={Plus} color="textSecondary" size={14} />}
        </View>
        <Animated.View style={[styles.bar, { backgroundColor: color.accent }, fillStyle]} />
      </View>
      <AppText
        preset={isToday ? 'gridStrong' : 'grid'}
        color={isToday ? 'accent' : 'textSecondary'}
      >
        {abbreviateName(getWeekdayName(date))}
      </AppText>
      <AppText
        preset="gridStrong"
        color={entry ? getDifferenceColor(getDiffMin(entry)) : 'text'}
        maxFontSizeMultiplier={1}
      >
        {entry ? formatCompactDifference(getDiffMin(entry)) : '\u00A0'}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  plot: { width: 24, height: MAX_HEIGHT, marginBottom: spacing.xs },
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, borderRadius: spacing.sm },
  missing: {
    borderWidth: 1,
    borderStyle: 'dashed',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
