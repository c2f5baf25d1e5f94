import { FREE_ENTITLEMENT } from '../domain/entitlement';
import { salvageEntries } from '../domain/salvage';
import { archiveRawText, saveRecord, type RecordKey } from '../services/records';
import { ActionError } from './actionError';
import type { AppStore, StoreState } from './appStore';
import { getTimestamp } from './deviceActions';
import { shareTextFile } from './fileActions';
import { runWriteTask } from './persistence';
import { selectUnreadableKeys } from './selectors';
import { showToast } from './toastActions';

export type DataRecordKey = Exclude<RecordKey, 'entitlement'>;

function getCorruptText(store: AppStore, key: RecordKey): string {
  const fault = store.getState().faults[key];
  if (fault?.kind !== 'corrupt') {
    throw new Error(`Record "${key}" is not corrupt`);
  }
  return fault.rawText;
}

function clearFault(store: AppStore, key: RecordKey, changes: Partial<StoreState> = {}): void {
  store.setState(({ faults }) => ({ ...changes, faults: { ...faults, [key]: undefined } }));
}

async function archiveCorruptRecord(store: AppStore, key: RecordKey): Promise<void> {
  if (selectUnreadableKeys(store.getState()).length > 0) {
    throw new ActionError('write-protected', `key=${key}`);
  }
  await archiveRawText(
    store.services.storage,
    key,
    getCorruptText(store, key),
    getTimestamp(store),
  );
}

/** Archives the raw text first. Then stores the readable days, or removes the settings. */
export function recoverRecord(store: AppStore, key: DataRecordKey): Promise<boolean> {
  const { storage } = store.services;
  return runWriteTask(store, async () => {
    await archiveCorruptRecord(store, key);
    if (key === 'entries') {
      const entries = salvageEntries(getCorruptText(store, key));
      await saveRecord(storage, key, entries, entries);
      clearFault(store, key, { entries });
    } else {
      await storage.removeItem(key);
      clearFault(store, key);
    }
    showToast(store, { kind: 'success', message: 'Recovery complete' });
  });
}

/** The launch refresh then rebuilds the record from the store. */
export function resetCorruptEntitlement(store: AppStore): Promise<void> {
  return store.enqueueTask(async () => {
    await archiveCorruptRecord(store, 'entitlement');
    await saveRecord(store.services.storage, 'entitlement', FREE_ENTITLEMENT, null);
    clearFault(store, 'entitlement');
  });
}

/** Erases them together, since on iOS the first removal already drops the others. */
export function eraseUnreadableRecords(store: AppStore): Promise<boolean> {
  return runWriteTask(store, async () => {
    for (const key of selectUnreadableKeys(store.getState())) {
      await store.services.storage.removeItem(key);
      clearFault(store, key);
    }
    showToast(store, { kind: 'info', message: 'Unreadable data erased' });
  });
}

export function shareCorruptRecord(store: AppStore, key: DataRecordKey): Promise<void> {
  return shareTextFile(store, {
    name: `plusminute-damaged-${key}-${store.getState().today}.txt`,
    mimeType: 'text/plain',
    text: getCorruptText(store, key).toWellFormed(),
  });
}
