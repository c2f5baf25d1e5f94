import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet, View } from 'react-native';
import type { Backup } from '../../backup/backup';
import type { ImportPlan } from '../../backup/importPlan';
import { formatCount, formatInteger } from '../../domain/countFormat';
import { formatDateRange } from '../../domain/dateFormat';
import { getDateRange } from '../../domain/dateKey';
import { AppText } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { rowStyles } from '../../ui/PressableRow';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';

export function DayCounts({ backup, plan }: { backup: Backup; plan: ImportPlan }) {
  const range = getDateRange(backup.days.map(day => day.values.date));
  const counts = {
    New: plan.newDays.length,
    Identical: plan.identicalCount,
    Different: plan.differingDays.length,
  };
  return (
    <Section title="Days in this file">
      <ListCard>
        <ListRow
          glyph={FileText}
          tone="neutral"
          title={formatCount(backup.days.length, 'day')}
          detail={range ? formatDateRange(range) : undefined}
        >
          {backup.skippedRowCount > 0 && (
            <AppText preset="secondary" color="textSecondary">
              {`${formatCount(backup.skippedRowCount, 'row')} with only a date skipped`}
            </AppText>
          )}
        </ListRow>
        <View style={[rowStyles.row, styles.counts]}>
          {Object.entries(counts).map(([label, count]) => (
            <Stat
              key={label}
              label={label}
              value={formatInteger(count)}
              color={count === 0 ? 'textSecondary' : 'text'}
              isCentered
            />
          ))}
        </View>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  counts: { flexWrap: 'wrap', justifyContent: 'space-around' },
});
