import { StyleSheet } from 'react-native';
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
  return (
    <Section title="Workdays">
      <Card style={[layout.wrapRow, styles.card]}>
        {WEEKDAY_NAMES.map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            text={abbreviateName(name)}
            label={name}
            isChecked={workdays.includes(index + 1)}
            onPress={() => onToggle(index + 1)}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
});
