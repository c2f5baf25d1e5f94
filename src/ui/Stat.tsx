import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { useScheme } from './SchemeProvider';
import { spacing, type ColorName } from './tokens';

export interface StatProps {
  label: string;
  value: string;
  /** `value` as a screen reader speaks it. */
  valueText?: string;
  color?: ColorName;
  detail?: string;
}

export function Stat({
  label,
  value,
  valueText = value,
  color,
  detail,
  isCentered,
}: StatProps & { isCentered?: boolean }) {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, valueText, detail].filter(Boolean).join(', ')}
      style={styles.stat}
    >
      <AppText preset="label" color="textSecondary" isCentered={isCentered}>
        {label}
      </AppText>
      <AppText preset="figure" color={color} isCentered={isCentered}>
        {value}
      </AppText>
      {detail !== undefined && (
        <AppText preset="secondary" color="textSecondary" isCentered={isCentered}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

export function StatPair({ first, second }: { first: StatProps; second: StatProps }) {
  const { color } = useScheme();
  return (
    <Card style={styles.pair}>
      <View style={styles.half}>
        <Stat {...first} isCentered />
      </View>
      <View style={[styles.separator, { backgroundColor: color.divider }]} />
      <View style={styles.half}>
        <Stat {...second} isCentered />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stat: { gap: spacing.xxs },
  pair: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.sm },
  half: { flex: 1 },
  separator: { width: StyleSheet.hairlineWidth },
});
