import { StyleSheet } from 'react-native';
import { formatClockTime } from '../../domain/clockTime';
import { useAppStore, useStoreState } from '../../hooks/useAppStore';
import { AppText } from '../../ui/AppText';
import { useScheme } from '../../ui/SchemeProvider';
import { cornerRadius, spacing } from '../../ui/tokens';

interface TimeTileProps {
  label: string;
  timeMin: number;
  onChange: (timeMin: number) => void;
  isInvalid?: boolean;
}

export function TimeTile({ label, timeMin, onChange, isInvalid = false }: TimeTileProps) {
  const { color } = useScheme();
  const { TimePicker } = useAppStore().services.pickers;
  const uses24HourClock = useStoreState(state => state.uses24HourClock);
  const timeText = formatClockTime(timeMin, uses24HourClock);
  return (
    <TimePicker
      label={label}
      value={timeMin}
      valueText={timeText}
      uses24HourClock={uses24HourClock}
      onChange={onChange}
      style={[
        styles.tile,
        isInvalid
          ? { backgroundColor: color.deficitTint, borderColor: color.deficit }
          : { backgroundColor: color.fieldBackground, borderColor: color.fieldBackground },
      ]}
    >
      <AppText preset="label" color="textSecondary">
        {label}
      </AppText>
      <AppText preset="figure">{timeText}</AppText>
    </TimePicker>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    gap: spacing.xxs,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: cornerRadius.control,
  },
});
