import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Table from 'lucide-react-native/icons/table-2';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { ModalScreen } from '../../ui/ModalScreen';
import { Section } from '../../ui/Section';
import { useAnnouncement } from '../../ui/useAnnouncement';

export const IMPORT_TITLE = 'Import backup';

export interface FilePicker {
  pickFile: () => void;
  isPicking: boolean;
}

interface PickStepProps {
  picker: FilePicker;
  /** Why the last file was refused. */
  refusal?: string;
}

export function PickStep({ picker, refusal }: PickStepProps) {
  useAnnouncement(refusal);
  const isRefused = refusal !== undefined;
  return (
    <ModalScreen
      title={IMPORT_TITLE}
      subtitle={isRefused ? 'Nothing on this phone was changed' : 'From an exported file'}
      primaryAction={
        <Button
          label={isRefused ? 'Choose another file' : 'Choose file'}
          glyph={FolderOpen}
          isBusy={picker.isPicking}
          onPress={picker.pickFile}
        />
      }
    >
      <Card>
        {isRefused ? (
          <EmptyState
            glyph={FileX}
            tone="negative"
            title="Cannot import this file"
            message={refusal}
          />
        ) : (
          <EmptyState
            glyph={Download}
            title="Bring your days back"
            message="You see a preview first. An import never deletes a day."
          />
        )}
      </Card>
      <Section title="What you can import">
        <ListCard>
          <ListRow
            glyph={Archive}
            tone="neutral"
            title="JSON"
            detail="A Plusminute backup, with days and settings"
          />
          <ListRow
            glyph={Table}
            tone="neutral"
            title="CSV"
            detail="An export, or your own sheet with the columns date, start, end and breakMin"
          />
        </ListCard>
      </Section>
    </ModalScreen>
  );
}
