import { createExportFile, type BackupFormat, type TextFile } from '../backup/exportFile';
import { MAX_FILE_BYTE_COUNT, NOT_UTF8_MESSAGE, TOO_LARGE_MESSAGE } from '../backup/importLimits';
import type { AppStore } from './appStore';
import { refreshDeviceState } from './deviceActions';
import { selectIsDataComplete, selectIsPro } from './selectors';
import { showErrorToast } from './toastActions';

/** Reports failures only: Android often returns a completed share as cancelled. */
export async function shareTextFile(store: AppStore, file: TextFile): Promise<void> {
  const { files } = store.services;
  let url: string;
  try {
    url = await files.writeExportFile(file.name, file.text);
  } catch {
    showErrorToast(store, 'Could not write the file. Check the free space on your phone.');
    return;
  }
  try {
    await files.shareFile(url, file.mimeType);
  } catch {
    showErrorToast(store, 'Could not share the file. Try again.');
  }
}

export type PickedFile =
  { status: 'picked'; name: string; text: string } | { status: 'refused'; message: string };

/** Resolves null if the user cancels. */
export async function pickBackupFile(store: AppStore): Promise<PickedFile | null> {
  try {
    const result = await store.services.files.pickTextFile(MAX_FILE_BYTE_COUNT);
    switch (result.status) {
      case 'picked':
        return result;
      case 'cancelled':
        return null;
      case 'too-large':
        return { status: 'refused', message: TOO_LARGE_MESSAGE };
      case 'not-utf8':
        return { status: 'refused', message: NOT_UTF8_MESSAGE };
    }
  } catch {
    return {
      status: 'refused',
      message: 'This file could not be opened. If it is in cloud storage, download it first.',
    };
  }
}

export async function exportData(store: AppStore, format: BackupFormat): Promise<void> {
  refreshDeviceState(store);
  // Waits for pending writes, so that the file includes them.
  const state = await store.enqueueTask(() => Promise.resolve(store.getState()));
  if (!selectIsPro(state)) {
    showErrorToast(store, 'Export needs Pro');
  } else if (!selectIsDataComplete(state)) {
    showErrorToast(store, 'Some saved data cannot be read, so an export would be incomplete.');
  } else {
    await shareTextFile(store, createExportFile(format, state));
  }
}
