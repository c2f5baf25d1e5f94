import { View } from 'react-native';
import { getBalanceColor } from '../../components/Difference';
import { describeDay } from '../../components/entryText';
import { getDayOfMonth, type DateKey } from '../../domain/dateKey';
import { formatCompactDuration } from '../../domain/duration';
import { getDiffMin, getWorkedMin, getWorkHours, type DayEntry } from '../../domain/entry';
import { AppText } from '../../ui/AppText';
import { PressableScale } from '../../ui/PressableScale';
import { useScheme } from '../../ui/SchemeProvider';
import { gridStyles } from './gridStyles';
import { Triangle } from './Legend';

interface DayCellProps {
  date: DateKey;
  today: DateKey;
  entry: DayEntry | undefined;
  isWorkday: boolean;
  onPress: () => void;
}

export function DayCell({ date, today, entry, isWorkday, onPress }: DayCellProps) {
  const { color } = useScheme();
  const isToday = date === today;
  const isInert = !entry && date > today;
  const isOutlined = !entry && !isInert && isWorkday;
  const diffMin = entry ? getDiffMin(entry) : 0;
  const numberColor = entry || isOutlined ? 'text' : 'textSecondary';

  return (
    <PressableScale label={describeDay(date, entry, today)} disabled={isInert} onPress={onPress}>
      <View
        testID={`calendar-day-${date}`}
        style={[
          gridStyles.cell,
          entry && { backgroundColor: diffMin < 0 ? color.deficitTint : color.surplusTint },
          isOutlined && [gridStyles.outlinedCell, { borderColor: color.outline }],
        ]}
      >
        <View style={[gridStyles.dayNumber, isToday && { backgroundColor: color.accentFill }]}>
          <AppText preset="gridNumber" color={isToday ? 'onFill' : numberColor}>
            {getDayOfMonth(date)}
          </AppText>
        </View>
        {entry && (
          <AppText preset="gridStrong" color={getBalanceColor(diffMin)} maxFontSizeMultiplier={1}>
            {getWorkHours(entry) ? formatCompactDuration(getWorkedMin(entry)) : 'Off'}
          </AppText>
        )}
        {diffMin !== 0 && <Triangle isSurplus={diffMin > 0} />}
      </View>
    </PressableScale>
  );
}
