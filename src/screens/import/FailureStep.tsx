import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ModalScreen } from '../../ui/ModalScreen';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { IMPORT_TITLE } from './PickStep';

interface FailureStepProps {
  fileName: string;
  /** What was and was not imported. */
  message: string;
  isRetrying: boolean;
  onRetry: () => void;
}

export function FailureStep({ fileName, message, isRetrying, onRetry }: FailureStepProps) {
  useAnnouncement(message);
  return (
    <ModalScreen
      title={IMPORT_TITLE}
      subtitle={fileName}
      primaryAction={<Button label="Import again" isBusy={isRetrying} onPress={onRetry} />}
    >
      <Card>
        <EmptyState
          glyph={TriangleAlert}
          tone="negative"
          title="Import not finished"
          message={message}
        />
      </Card>
    </ModalScreen>
  );
}
