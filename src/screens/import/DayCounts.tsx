import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';
import type { Backup } from '../../backup/backup';
import type { ImportPlan } from '../../backup/importPlan';
import { formatCount, formatInteger } from '../../domain/countFormat';
import { formatDateRange } from '../../domain/dateFormat';
import { getDateRange } from '../../domain/dateKey';
import { AppText } from '../../ui/AppText';
import { ListCard } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { rowStyles } from '../../ui/PressableRow';
import { Section } from '../../ui/Section';

function CountRow({ label, count }: { label: string; count: number }) {
  return (
    <View accessible role="group" aria-label={`${label}, ${count}`} style={rowStyles.row}>
      <AppText style={layout.fill}>{label}</AppText>
      <AppText preset="bodyStrong" color={count === 0 ? 'textSecondary' : 'text'}>
        {formatInteger(count)}
      </AppText>
    </View>
  );
}

export function DayCounts({ backup, plan }: { backup: Backup; plan: ImportPlan }) {
  const range = getDateRange(backup.days.map(day => day.values.date));
  return (
    <Section title="In this file">
      <ListCard>
        <ListRow
          glyph={FileText}
          tone="neutral"
          title={formatCount(backup.days.length, 'day')}
          detail={range ? formatDateRange(range) : undefined}
        />
        <CountRow label="New" count={plan.newDays.length} />
        <CountRow label="Identical on this phone" count={plan.identicalCount} />
        <CountRow label="Different on this phone" count={plan.differingDays.length} />
        {backup.skippedRowCount > 0 && (
          <CountRow label="Skipped rows with only a date" count={backup.skippedRowCount} />
        )}
      </ListCard>
    </Section>
  );
}
