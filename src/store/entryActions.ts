import { v4 as createUuid } from 'uuid';
import { getEditorAccess } from '../domain/access';
import type { DateKey } from '../domain/dateKey';
import { formatDuration } from '../domain/duration';
import {
  createEntry,
  getWorkedMin,
  type DayEntry,
  type EntryMetadata,
  type EntryValues,
} from '../domain/entry';
import { validateEntryValues } from '../domain/entryRules';
import { getDefaultEntryValues } from '../domain/settings';
import { ActionError } from './actionError';
import type { AppStore, UndoOffer } from './appStore';
import { getTimestamp, refreshDeviceState } from './deviceActions';
import { runWriteTask, writeEntries } from './persistence';
import { selectAccessContext } from './selectors';
import { showToast } from './toastActions';

/** Keeps the id and creation time of `previous`, if there is one. */
export function createEntryMetadata(
  previous: DayEntry | undefined,
  timestamp: string,
): EntryMetadata {
  return {
    id: previous?.id ?? createUuid(),
    createdAt: previous?.createdAt ?? timestamp,
    updatedAt: timestamp,
  };
}

function assertAccess(store: AppStore, date: DateKey, openedOn: DateKey): void {
  refreshDeviceState(store);
  const access = getEditorAccess(date, openedOn, selectAccessContext(store.getState()));
  if (access !== 'allowed') {
    throw new ActionError(access, `date=${date}, openedOn=${openedOn}`);
  }
}

/** Stores `entry` on `date`, or removes the date if `entry` is undefined. */
async function replaceEntry(
  store: AppStore,
  date: DateKey,
  entry: DayEntry | undefined,
): Promise<UndoOffer> {
  const entries = { ...store.getState().entries };
  const previous = entries[date];
  if (entry) {
    entries[date] = entry;
  } else {
    delete entries[date];
  }
  await writeEntries(store, entries);
  return { date, previous, current: entry };
}

async function storeEntryValues(store: AppStore, values: EntryValues): Promise<UndoOffer> {
  const violation = validateEntryValues(values);
  if (violation) {
    throw new ActionError('invalid-values', `${violation.field}: ${violation.message}`);
  }
  const metadata = createEntryMetadata(store.getState().entries[values.date], getTimestamp(store));
  const undoOffer = await replaceEntry(store, values.date, createEntry(values, metadata));
  store.services.playSaveHaptic();
  return undoOffer;
}

/** Does nothing if today is already logged, so a double tap creates one entry. */
export function logDefaultDay(store: AppStore): Promise<boolean> {
  return runWriteTask(store, async () => {
    refreshDeviceState(store);
    const { settings, entries, today } = store.getState();
    if (!settings) {
      throw new ActionError('invalid-values', 'settings=null');
    }
    if (entries[today]) {
      return;
    }
    const values = getDefaultEntryValues(settings, today);
    const undoOffer = await storeEntryValues(store, values);
    const message = `Logged ${formatDuration(getWorkedMin(values))} for today`;
    showToast(store, { kind: 'success', message, undoOffer });
  });
}

/** Creates or updates the entry of `values.date`. `openedOn` is the day the editor opened. */
export function saveEntry(
  store: AppStore,
  values: EntryValues,
  openedOn: DateKey,
): Promise<boolean> {
  return runWriteTask(store, async () => {
    assertAccess(store, values.date, openedOn);
    await storeEntryValues(store, values);
  });
}

export function deleteEntry(store: AppStore, date: DateKey, openedOn: DateKey): Promise<boolean> {
  return runWriteTask(store, async () => {
    assertAccess(store, date, openedOn);
    const undoOffer = await replaceEntry(store, date, undefined);
    showToast(store, { kind: 'success', message: 'Day deleted', undoOffer });
  });
}

/** Does nothing if the date was written again after the offer was made. */
export function undoChange(
  store: AppStore,
  { date, previous, current }: UndoOffer,
): Promise<boolean> {
  return runWriteTask(store, async () => {
    if (store.getState().entries[date] === current) {
      await replaceEntry(store, date, previous);
    }
  });
}
