import type { FileService } from '../../src/services/files';

const fileNamesByUrl = new Map<string, string>();

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Sharing a file downloads it. */
export const browserFiles: FileService = {
  writeExportFile(name, text) {
    const url = URL.createObjectURL(new Blob([text]));
    fileNamesByUrl.set(url, name);
    return Promise.resolve(url);
  },

  shareFile(url) {
    const link = document.createElement('a');
    link.href = url;
    link.download = fileNamesByUrl.get(url) ?? '';
    link.click();
    return Promise.resolve();
  },

  // Object URLs do not outlive the page.
  removeExportFiles: () => Promise.resolve(),

  async pickTextFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'too-large' };
    }
    const bytes = await file.arrayBuffer();
    try {
      // Like react-native-fs, this rejects invalid UTF-8 and keeps a byte-order mark.
      const text = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
      return { status: 'picked', name: file.name, text };
    } catch {
      return { status: 'not-utf8' };
    }
  },
};
