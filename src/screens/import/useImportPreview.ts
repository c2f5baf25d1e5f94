import { useMemo, useState } from 'react';
import type { Backup } from '../../backup/backup';
import {
  getBalanceChangeMin,
  isProRequired,
  isSettingsChange,
  planImport,
  selectDaysToWrite,
  type ImportSource,
} from '../../backup/importPlan';
import { hasEqualSettings, type SettingsValues } from '../../domain/settings';
import { useAccessContext } from '../../hooks/useAccessContext';
import { useStoreState } from '../../hooks/useAppStore';
import { useBalanceMin } from '../../hooks/useBalanceMin';

/** The user's choices in the preview, and what an import with those choices would do. */
export function useImportPreview(backup: Backup, phoneSettings: SettingsValues | null) {
  const accessContext = useAccessContext();
  const storedSettings = useStoreState(state => state.settings);
  const balanceBeforeMin = useBalanceMin();
  const [conflictSource, setConflictSource] = useState<ImportSource>('phone');
  const [settingsSource, setSettingsSource] = useState<ImportSource | null>(null);
  // A file without settings lets the user edit the starting balance.
  const [editedSettings, setEditedSettings] = useState(phoneSettings);

  const plan = useMemo(() => planImport(backup, accessContext), [backup, accessContext]);
  const days = selectDaysToWrite(plan, conflictSource);

  const fileSettings = backup.settings;
  const settingsConflict =
    phoneSettings && fileSettings && !hasEqualSettings(phoneSettings, fileSettings)
      ? { phone: phoneSettings, file: fileSettings }
      : null;
  const isUndecided = settingsConflict !== null && settingsSource === null;
  const settings = settingsConflict
    ? settingsConflict[settingsSource ?? 'phone']
    : (fileSettings ?? editedSettings);

  const changesSettings = settings !== null && isSettingsChange(settings, storedSettings);
  const startingChangeMin =
    (settings?.startingBalanceMin ?? 0) - (storedSettings?.startingBalanceMin ?? 0);

  return {
    plan,
    conflictSource,
    setConflictSource,
    settingsConflict,
    settingsSource,
    setSettingsSource,
    settings,
    setStartingBalanceMin: (startingBalanceMin: number) =>
      setEditedSettings(current => current && { ...current, startingBalanceMin }),
    isUndecided,
    needsPro: isProRequired(plan, conflictSource),
    hasChanges: days.length > 0 || changesSettings,
    balanceBeforeMin,
    balanceAfterMin:
      balanceBeforeMin + startingChangeMin + getBalanceChangeMin(days, accessContext.entries),
  };
}

export type ImportPreview = ReturnType<typeof useImportPreview>;
