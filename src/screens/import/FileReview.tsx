import { useMemo, useState } from 'react';
import type { DateOrder } from '../../backup/backup';
import { parseBackup } from '../../backup/parseBackup';
import { INITIAL_SETTINGS, type SettingsValues } from '../../domain/settings';
import { useAppStore } from '../../hooks/useAppStore';
import type { ImportSummary } from '../../store/importActions';
import { DateOrderStep } from './DateOrderStep';
import { DefaultHoursStep } from './DefaultHoursStep';
import { PickStep, type FilePicker } from './PickStep';
import { PreviewStep } from './PreviewStep';

interface FileReviewProps {
  file: { name: string; text: string };
  picker: FilePicker;
  onImported: (summary: ImportSummary) => void;
}

/** Parses the file, asks what the file cannot tell, then shows the preview. */
export function FileReview({ file, picker, onImported }: FileReviewProps) {
  const store = useAppStore();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  // The phone's settings when the file was picked, or the default hours entered for this import.
  const [settings, setSettings] = useState<SettingsValues | null>(store.getState().settings);

  const result = useMemo(
    () =>
      parseBackup(file.text, {
        today: store.services.clock.getToday(),
        settings: settings ?? INITIAL_SETTINGS,
        dateOrder,
      }),
    [file.text, store, settings, dateOrder],
  );

  if (result.status === 'refused') {
    return <PickStep picker={picker} refusal={result.message} />;
  }
  if (result.status === 'ambiguous-dates') {
    return (
      <DateOrderStep fileName={file.name} ambiguity={result.ambiguity} onContinue={setDateOrder} />
    );
  }
  if (result.backup.format === 'csv' && !settings) {
    return <DefaultHoursStep fileName={file.name} onContinue={setSettings} />;
  }
  return (
    <PreviewStep
      fileName={file.name}
      backup={result.backup}
      phoneSettings={settings}
      picker={picker}
      onImported={onImported}
    />
  );
}
