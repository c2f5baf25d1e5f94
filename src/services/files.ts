export type FilePickResult =
  | { status: 'picked'; name: string; text: string }
  | { status: 'cancelled' | 'too-large' | 'not-utf8' };

export interface FileService {
  /** Writes `text` as UTF-8 to the cache directory and resolves the file's URL. */
  writeExportFile(name: string, text: string): Promise<string>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile(url: string, mimeType: string): Promise<void>;
  removeExportFiles(): Promise<void>;
  /** Checks `maxByteCount` before reading. Rejects if the file cannot be opened. */
  pickTextFile(maxByteCount: number): Promise<FilePickResult>;
}
