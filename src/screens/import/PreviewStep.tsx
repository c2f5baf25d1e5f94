import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { Backup } from '../../backup/backup';
import { createBalanceStat } from '../../components/Difference';
import type { SettingsValues } from '../../domain/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { importBackup, type ImportSummary } from '../../store/importActions';
import { Button } from '../../ui/Button';
import { ModalScreen } from '../../ui/ModalScreen';
import { Notice } from '../../ui/Notice';
import { StatPair } from '../../ui/Stat';
import { DayCounts } from './DayCounts';
import { FailureStep } from './FailureStep';
import { ConflictChoice, SettingsChoice } from './ImportChoices';
import { IMPORT_TITLE, type FilePicker } from './PickStep';
import { useImportPreview } from './useImportPreview';

interface PreviewStepProps {
  fileName: string;
  backup: Backup;
  phoneSettings: SettingsValues | null;
  picker: FilePicker;
  onImported: (summary: ImportSummary) => void;
}

export function PreviewStep({
  fileName,
  backup,
  phoneSettings,
  picker,
  onImported,
}: PreviewStepProps) {
  const store = useAppStore();
  const navigation = useNavigation();
  const { openUpgrade } = useAppNavigation();
  const preview = useImportPreview(backup, phoneSettings);
  const [failure, setFailure] = useState<string | null>(null);

  const [confirmImport, isImporting] = useExclusiveAction(async () => {
    const outcome = await importBackup(store, {
      backup,
      conflictSource: preview.conflictSource,
      settings: preview.settings,
    });
    if (outcome.status === 'imported') {
      onImported(outcome.summary);
    } else {
      setFailure(outcome.message);
    }
  });

  // Closing now would hide the outcome.
  usePreventRemove(isImporting, () => undefined);

  if (failure !== null) {
    return (
      <FailureStep
        fileName={fileName}
        message={failure}
        isRetrying={isImporting}
        onRetry={confirmImport}
      />
    );
  }

  const isUpToDate = !preview.hasChanges && !preview.isUndecided && !isImporting;

  function renderPrimaryButton() {
    if (preview.needsPro) {
      return <Button label="Upgrade to replace them" onPress={openUpgrade} />;
    }
    if (isUpToDate) {
      return <Button label="Done" onPress={navigation.goBack} />;
    }
    return (
      <Button
        label="Import"
        isDisabled={preview.isUndecided}
        isBusy={isImporting}
        onPress={confirmImport}
      />
    );
  }

  return (
    <ModalScreen
      title={IMPORT_TITLE}
      subtitle={fileName}
      primaryAction={renderPrimaryButton()}
      secondaryAction={
        <Button
          label="Choose another file"
          variant="plain"
          isBusy={picker.isPicking}
          isDisabled={isImporting}
          onPress={picker.pickFile}
        />
      }
    >
      <StatPair
        first={createBalanceStat('Balance now', preview.balanceBeforeMin)}
        second={
          preview.isUndecided
            ? { label: 'After import', value: '–', valueText: 'depends on your choice' }
            : createBalanceStat('After import', preview.balanceAfterMin)
        }
      />
      {isUpToDate && <Notice message="Nothing to import: this phone stays as it is." />}
      <SettingsChoice preview={preview} hasFileSettings={backup.settings !== null} />
      <DayCounts backup={backup} plan={preview.plan} />
      <ConflictChoice preview={preview} />
    </ModalScreen>
  );
}
