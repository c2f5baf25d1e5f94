import { useState } from 'react';
import { RecoveryNotice } from '../../components/RecoveryNotice';
import { useAppStore, useStoreState } from '../../hooks/useAppStore';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { ImportSummary } from '../../store/importActions';
import { pickBackupFile, type PickedFile } from '../../store/fileActions';
import { selectNeedsRecovery } from '../../store/selectors';
import { ModalScreen } from '../../ui/ModalScreen';
import { FileReview } from './FileReview';
import { IMPORT_TITLE, PickStep } from './PickStep';
import { ResultStep } from './ResultStep';

export function ImportScreen() {
  const store = useAppStore();
  const needsRecovery = useStoreState(selectNeedsRecovery);
  const [selection, setSelection] = useState<{ file: PickedFile; pickCount: number } | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);

  const [pickFile, isPicking] = useExclusiveAction(async () => {
    const file = await pickBackupFile(store);
    if (file) {
      setSelection(previous => ({ file, pickCount: (previous?.pickCount ?? 0) + 1 }));
    }
  });
  const picker = { pickFile, isPicking };

  if (needsRecovery) {
    return (
      <ModalScreen title={IMPORT_TITLE}>
        <RecoveryNotice consequence="An import has to wait, so that nothing is overwritten." />
      </ModalScreen>
    );
  }
  if (summary) {
    return <ResultStep summary={summary} />;
  }
  if (selection?.file.status === 'picked') {
    // The key discards the answers given for the previous file.
    return (
      <FileReview
        key={selection.pickCount}
        file={selection.file}
        picker={picker}
        onImported={setSummary}
      />
    );
  }
  return <PickStep picker={picker} refusal={selection?.file.message} />;
}
