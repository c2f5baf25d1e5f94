import type { ImportedDay } from '../backup/backup';
import {
  isProRequired,
  isSettingsChange,
  planImport,
  selectDaysToWrite,
  type ImportSource,
  type ImportedDays,
} from '../backup/importPlan';
import { formatCount } from '../domain/countFormat';
import { createEntry, type EntryMap } from '../domain/entry';
import { createSettings, type SettingsValues } from '../domain/settings';
import { ActionError, describeWriteError } from './actionError';
import type { AppStore } from './appStore';
import { getTimestamp, refreshDeviceState } from './deviceActions';
import { createEntryMetadata } from './entryActions';
import { writeEntries, writeSettings } from './persistence';
import { selectAccessContext, selectNeedsRecovery } from './selectors';

export interface ImportRequest {
  backup: ImportedDays;
  /** Whose version of a differing day is kept. */
  conflictSource: ImportSource;
  /** The settings that the phone has afterwards. Null leaves them unchanged. */
  settings: (SettingsValues & { createdAt?: string }) | null;
}

export interface ImportSummary {
  addedCount: number;
  replacedCount: number;
  hasChangedSettings: boolean;
}

export type ImportOutcome =
  { status: 'imported'; summary: ImportSummary } | { status: 'failed'; message: string };

function mergeDays(entries: EntryMap, days: readonly ImportedDay[], timestamp: string): EntryMap {
  const merged = { ...entries };
  for (const { values, metadata } of days) {
    merged[values.date] = createEntry(
      values,
      metadata ?? createEntryMetadata(entries[values.date], timestamp),
    );
  }
  return merged;
}

async function importDays(store: AppStore, { backup, conflictSource }: ImportRequest) {
  refreshDeviceState(store);
  const state = store.getState();
  if (selectNeedsRecovery(state)) {
    throw new ActionError('write-protected', 'import with a faulty record');
  }
  const plan = planImport(backup, selectAccessContext(state));
  if (isProRequired(plan, conflictSource)) {
    throw new ActionError('pro-required', `lockedCount=${plan.lockedCount}`);
  }
  const days = selectDaysToWrite(plan, conflictSource);
  if (days.length > 0) {
    await writeEntries(store, mergeDays(state.entries, days, getTimestamp(store)));
  }
  return { addedCount: plan.newDays.length, replacedCount: days.length - plan.newDays.length };
}

/** Resolves whether the stored settings changed. */
async function importSettings(store: AppStore, { settings }: ImportRequest): Promise<boolean> {
  if (!settings || !isSettingsChange(settings, store.getState().settings)) {
    return false;
  }
  await writeSettings(store, createSettings(settings, settings.createdAt ?? getTimestamp(store)));
  return true;
}

/**
 * Two records cannot be written atomically. The days go first, since that write is the one that
 * can exceed the size limit. Repeating the import completes it.
 */
export function importBackup(store: AppStore, request: ImportRequest): Promise<ImportOutcome> {
  return store.enqueueTask(async () => {
    let writtenCount = 0;
    try {
      const counts = await importDays(store, request);
      writtenCount = counts.addedCount + counts.replacedCount;
      const hasChangedSettings = await importSettings(store, request);
      return { status: 'imported', summary: { ...counts, hasChangedSettings } };
    } catch (error) {
      const message =
        writtenCount === 0
          ? `Nothing was imported. ${describeWriteError(error)}`
          : `Imported ${formatCount(writtenCount, 'day')}, but the settings and starting balance could not be saved. Import again to finish.`;
      return { status: 'failed', message };
    }
  });
}
