import type { DateKey } from '../domain/dateKey';
import { sortEntries, type EntryMap } from '../domain/entry';
import type { Settings } from '../domain/settings';
import { serializeCsv } from './csvWriter';

export type BackupFormat = 'json' | 'csv';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

interface ExportSource {
  settings: Settings | null;
  entries: EntryMap;
  today: DateKey;
}

export function getExportFileName(format: BackupFormat, today: DateKey): string {
  return `plusminute-${today}.${format}`;
}

export function createExportFile(
  format: BackupFormat,
  { settings, entries, today }: ExportSource,
): TextFile {
  const name = getExportFileName(format, today);
  const sortedEntries = sortEntries(entries);
  if (format === 'csv') {
    return { name, mimeType: 'text/csv', text: serializeCsv(sortedEntries) };
  }
  const text = `${JSON.stringify({ settings, entries: sortedEntries }, null, 2)}\n`;
  return { name, mimeType: 'application/json', text };
}
