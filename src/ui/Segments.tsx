import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { layout } from './layout';
import { useScheme } from './SchemeProvider';
import { cornerRadius, spacing } from './tokens';

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; text: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const { color } = useScheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: color.fieldBackground }]}
    >
      {options.map(option => (
        <Chip
          key={option.text}
          text={option.text}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
          style={layout.fill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: cornerRadius.control },
});
