import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';
import type { FilePickResult, FileService } from '../services/files';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** Resolves null if the user cancels. Android providers mislabel CSV and JSON, so any type is allowed. */
async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({ type: types.allFiles });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Resolves the path of the copy. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // localUri is percent-encoded, and react-native-fs does not decode paths.
  return decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
}

async function readLocalCopy(
  path: string,
  name: string,
  maxByteCount: number,
): Promise<FilePickResult> {
  // The picker reports no size for some providers.
  if ((await stat(path)).size > maxByteCount) {
    return { status: 'too-large' };
  }
  try {
    return { status: 'picked', name, text: await readFile(path, 'utf8') };
  } catch (error) {
    // A native I/O error has a code. An error of the JavaScript UTF-8 decoder has none.
    if (isErrorWithCode(error)) {
      throw error;
    }
    return { status: 'not-utf8' };
  }
}

export const deviceFiles: FileService = {
  async writeExportFile(name, text) {
    const path = `${EXPORT_DIRECTORY}/${name}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, text, 'utf8');
    return `file://${path}`;
  },

  async shareFile(url, mimeType) {
    await Share.open({ url, type: mimeType, failOnCancel: false });
  },

  async removeExportFiles() {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
  },

  async pickTextFile(maxByteCount) {
    const document = await pickDocument();
    if (!document) {
      return { status: 'cancelled' };
    }
    if ((document.size ?? 0) > maxByteCount) {
      return { status: 'too-large' };
    }
    const path = await copyToCache(document.uri);
    try {
      return await readLocalCopy(path, document.name ?? 'Selected file', maxByteCount);
    } finally {
      await unlink(path);
    }
  },
};
