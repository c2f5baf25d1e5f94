import { StyleSheet, View } from 'react-native';
import { abbreviateName, WEEKDAY_NAMES } from '../../domain/dateFormat';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/tokens';

interface WorkdaysSectionProps {
  workdays: readonly number[];
  onToggle: (weekday: number) => void;
}

export function WorkdaysSection({ workdays, onToggle }: WorkdaysSectionProps) {
  const chips = WEEKDAY_NAMES.map((name, index) => (
    <Chip
      key={name}
      role="checkbox"
      text={abbreviateName(name)}
      label={name}
      isChecked={workdays.includes(index + 1)}
      onPress={() => onToggle(index + 1)}
    />
  ));
  // Two groups, so that on a narrow phone the whole weekend moves to the second line.
  return (
    <Section title="Workdays">
      <Card style={[layout.wrapRow, styles.card]}>
        <View style={[styles.group, styles.weekdays]}>{chips.slice(0, 5)}</View>
        <View style={[styles.group, styles.weekend]}>{chips.slice(5)}</View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  group: { flexDirection: 'row', gap: spacing.xs },
  weekdays: { flexGrow: 5 },
  weekend: { flexGrow: 2 },
});
