import type { EntryMap } from '../domain/entry';
import { isSettings, type Settings } from '../domain/settings';
import { saveRecord, type RecordKey, type Records } from '../services/records';
import { ActionError, describeWriteError } from './actionError';
import type { AppStore } from './appStore';
import { selectIsWriteProtected } from './selectors';
import { dismissToast, showErrorToast } from './toastActions';

/** Changes the state only after the write succeeded. Call it inside an enqueued task. */
export async function writeRecord<Key extends RecordKey>(
  store: AppStore,
  key: Key,
  value: Records[Key],
): Promise<void> {
  const state = store.getState();
  if (selectIsWriteProtected(state, key)) {
    throw new ActionError('write-protected', `key=${key}`);
  }
  await saveRecord<RecordKey>(store.services.storage, key, value, state[key]);
  store.setState({ [key]: value });
}

export async function writeSettings(store: AppStore, settings: Settings): Promise<void> {
  if (!isSettings(settings)) {
    throw new ActionError('invalid-values', `settings=${JSON.stringify(settings)}`);
  }
  await writeRecord(store, 'settings', settings);
}

/** Also withdraws an Undo offer for a date that this write changed. */
export async function writeEntries(store: AppStore, entries: EntryMap): Promise<void> {
  await writeRecord(store, 'entries', entries);
  const undoOffer = store.getState().toast?.undoOffer;
  if (undoOffer && entries[undoOffer.date] !== undoOffer.current) {
    dismissToast(store);
  }
}

/** Enqueues `task`. If it throws, shows an error toast and resolves false. */
export async function runWriteTask(store: AppStore, task: () => Promise<void>): Promise<boolean> {
  try {
    await store.enqueueTask(task);
    return true;
  } catch (error) {
    showErrorToast(store, describeWriteError(error));
    return false;
  }
}
