import CircleCheck from 'lucide-react-native/icons/circle-check';
import { TotalsCard } from '../../components/TotalsCard';
import { formatCount } from '../../domain/countFormat';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ImportSummary } from '../../store/importActions';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ModalScreen } from '../../ui/ModalScreen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { IMPORT_TITLE } from './PickStep';

function describeSummary({ addedCount, replacedCount, hasChangedSettings }: ImportSummary): string {
  return [
    addedCount > 0 && `${formatCount(addedCount, 'day')} added.`,
    replacedCount > 0 && `${formatCount(replacedCount, 'day')} replaced.`,
    hasChangedSettings && 'Settings and starting balance saved.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function ResultStep({ summary }: { summary: ImportSummary }) {
  const { openTab } = useAppNavigation();
  const message = describeSummary(summary);
  useAnnouncement(`Import complete. ${message}`);
  return (
    <ModalScreen
      title={IMPORT_TITLE}
      primaryAction={<Button label="Done" onPress={() => openTab('Today')} />}
    >
      <Card>
        <EmptyState glyph={CircleCheck} tone="positive" title="Import complete" message={message} />
      </Card>
      <TotalsCard />
    </ModalScreen>
  );
}
