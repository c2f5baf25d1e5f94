import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table-2';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { getExportFileName, type BackupFormat } from '../../backup/exportFile';
import { TotalsCard } from '../../components/TotalsCard';
import { NoEntriesCard } from '../../components/NoEntriesCard';
import { RecoveryNotice } from '../../components/RecoveryNotice';
import { formatDateRange } from '../../domain/dateFormat';
import type { DateRange } from '../../domain/dateKey';
import { useAppStore, useStoreState } from '../../hooks/useAppStore';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLoggedRange } from '../../hooks/useLoggedRange';
import { exportData } from '../../store/fileActions';
import { selectIsDataComplete } from '../../store/selectors';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ModalScreen } from '../../ui/ModalScreen';
import { RadioCards, type RadioOption } from '../../ui/RadioCards';
import { Section } from '../../ui/Section';

const HEADER = { title: 'Export data', subtitle: 'Everything you have logged, in one file' };

const FORMATS: RadioOption<BackupFormat>[] = [
  { value: 'json', glyph: Archive, title: 'JSON', detail: 'Complete backup, with your settings' },
  { value: 'csv', glyph: Table, title: 'CSV', detail: 'For spreadsheets. Days only, no settings' },
];

function ExportForm({ range }: { range: DateRange }) {
  const store = useAppStore();
  const today = useStoreState(state => state.today);
  const [format, setFormat] = useState<BackupFormat>('json');
  const [exportFile, isExporting] = useExclusiveAction(() => exportData(store, format));

  // iOS presents the share sheet from this modal, so the modal must outlive the call.
  usePreventRemove(isExporting, () => undefined);

  return (
    <ModalScreen
      {...HEADER}
      primaryAction={
        <Button
          label={`Export ${format.toUpperCase()}`}
          glyph={Share}
          isBusy={isExporting}
          onPress={exportFile}
        />
      }
    >
      <TotalsCard />
      <RadioCards title="Format" options={FORMATS} value={format} onChange={setFormat} />
      <Section title="File">
        <ListCard>
          <ListRow
            glyph={FileText}
            tone="neutral"
            title={getExportFileName(format, today)}
            detail={formatDateRange(range)}
          />
        </ListCard>
      </Section>
    </ModalScreen>
  );
}

export function ExportScreen() {
  const isDataComplete = useStoreState(selectIsDataComplete);
  const range = useLoggedRange();
  if (isDataComplete && range) {
    return <ExportForm range={range} />;
  }
  return (
    <ModalScreen {...HEADER}>
      {isDataComplete ? (
        <NoEntriesCard
          title="Nothing to export yet"
          message="Log your first day, then come back for a backup."
        />
      ) : (
        <RecoveryNotice consequence="An export would be incomplete, so it could not serve as a backup." />
      )}
    </ModalScreen>
  );
}
