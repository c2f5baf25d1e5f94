import { StyleSheet, View } from 'react-native';
import { useCardStyle } from './Card';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { rowStyles } from './PressableRow';
import { PressableScale } from './PressableScale';
import { RowContent } from './RowContent';
import { useScheme } from './SchemeProvider';
import { Section } from './Section';
import { cornerRadius } from './tokens';

export interface RadioOption<Value> {
  value: Value;
  glyph: Glyph;
  title: string;
  detail: string;
}

interface RadioCardsProps<Value> {
  title: string;
  options: readonly RadioOption<Value>[];
  /** Null while the user has not chosen. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioCards<Value extends string>({
  title,
  options,
  value,
  onChange,
}: RadioCardsProps<Value>) {
  const { color } = useScheme();
  const cardStyle = useCardStyle();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={layout.tightStack}>
        {options.map(option => {
          const isChecked = option.value === value;
          return (
            <PressableScale
              key={option.value}
              role="radio"
              label={`${option.title}, ${option.detail}`}
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[
                cardStyle,
                rowStyles.row,
                styles.card,
                isChecked && { borderColor: color.accent },
              ]}
            >
              <IconTile glyph={option.glyph} tone={isChecked ? 'accent' : 'neutral'} />
              <RowContent title={option.title} detail={option.detail} />
              <View
                style={[
                  styles.radio,
                  isChecked && styles.checkedRadio,
                  { borderColor: isChecked ? color.accent : color.outline },
                ]}
              />
            </PressableScale>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5 },
  radio: { width: 22, height: 22, borderRadius: cornerRadius.round, borderWidth: 1.5 },
  checkedRadio: { borderWidth: 7 },
});
