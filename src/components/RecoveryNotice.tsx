import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

/** Replaces content that would be incomplete while a record is faulty. */
export function RecoveryNotice({ consequence }: { consequence: string }) {
  const { openTab } = useAppNavigation();
  return (
    <Card>
      <EmptyState
        glyph={TriangleAlert}
        tone="negative"
        title="Saved data cannot be read"
        message={`${consequence} Today shows how to recover it.`}
      >
        <Button label="Go to Today" onPress={() => openTab('Today')} />
      </EmptyState>
    </Card>
  );
}
