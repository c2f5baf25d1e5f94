import { View } from 'react-native';
import { FieldError } from '../../ui/FieldError';
import { layout } from '../../ui/layout';
import { NumberInput } from '../../ui/NumberInput';
import type { DurationInput } from './schemas';

interface DurationFieldsProps {
  label: string;
  duration: DurationInput;
  error: string | undefined;
  onChange: (duration: DurationInput) => void;
}

export function DurationFields({ label, duration, error, onChange }: DurationFieldsProps) {
  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        {(['hours', 'minutes'] as const).map(part => (
          <NumberInput
            key={part}
            label={`${label}, ${part}`}
            unit={part === 'hours' ? 'hours' : 'min'}
            value={duration[part]}
            isInvalid={error !== undefined}
            onChange={text => onChange({ ...duration, [part]: text })}
            style={layout.fill}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}
