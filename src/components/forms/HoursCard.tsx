import { StyleSheet, View } from 'react-native';
import { normalizeEndMin } from '../../domain/clockTime';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { FieldError } from '../../ui/FieldError';
import { layout } from '../../ui/layout';
import { NumberInput } from '../../ui/NumberInput';
import { spacing } from '../../ui/tokens';
import { parseDigits, type HoursInput } from './schemas';
import { TimeTile } from './TimeTile';

const BREAK_PRESETS_MIN = [0, 15, 30, 45, 60];

interface HoursCardProps {
  hours: HoursInput;
  errors: Partial<Record<string, string>>;
  onChange: (hours: HoursInput) => void;
}

export function HoursCard({ hours, errors, onChange }: HoursCardProps) {
  const changeBreak = (breakText: string) => onChange({ ...hours, breakText });
  return (
    <Card>
      <View style={layout.wrapRow}>
        <TimeTile
          label="Start"
          timeMin={hours.startMin}
          onChange={startMin => onChange({ ...hours, startMin })}
        />
        <TimeTile
          label="End"
          timeMin={hours.endMin}
          isInvalid={errors.endMin !== undefined}
          onChange={timeMin => onChange({ ...hours, endMin: normalizeEndMin(timeMin) })}
        />
      </View>
      <FieldError message={errors.startMin ?? errors.endMin} />
      <View style={layout.spreadRow}>
        <AppText preset="rowTitle">Break</AppText>
        <NumberInput
          label="Break in minutes"
          unit="min"
          value={hours.breakText}
          isInvalid={errors.breakMin !== undefined}
          onChange={changeBreak}
        />
      </View>
      <FieldError message={errors.breakMin} />
      <View role="radiogroup" aria-label="Break presets" style={[layout.wrapRow, styles.presets]}>
        {BREAK_PRESETS_MIN.map(breakMin => (
          <Chip
            key={breakMin}
            text={breakMin === 0 ? 'None' : String(breakMin)}
            label={breakMin === 0 ? 'No break' : `${breakMin} minutes`}
            isChecked={parseDigits(hours.breakText) === breakMin}
            onPress={() => changeBreak(String(breakMin))}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  presets: { gap: spacing.xs },
});
