import type { DateKey } from '../domain/dateKey';
import type { EntryMetadata, EntryValues } from '../domain/entry';
import type { Settings } from '../domain/settings';
import type { BackupFormat } from './exportFile';

export interface ImportedDay {
  values: EntryValues;
  /** Absent in CSV files. */
  metadata?: EntryMetadata;
}

/** The validated content of an imported file. */
export interface Backup {
  format: BackupFormat;
  settings: Settings | null;
  /** One per date. */
  days: ImportedDay[];
  /** False for a CSV file without a note column. */
  hasNotes: boolean;
  /** CSV rows that hold only a date. */
  skippedRowCount: number;
}

export type DateOrder = 'day-first' | 'month-first' | 'year-first';

/** One cell of the file, and the date that each possible order makes of it. */
export interface DateAmbiguity {
  cellText: string;
  readings: { order: DateOrder; date: DateKey }[];
}

export type ParseResult =
  | { status: 'parsed'; backup: Backup }
  | { status: 'ambiguous-dates'; ambiguity: DateAmbiguity }
  | { status: 'refused'; message: string };

/** Refuses the whole file. `message` is shown to the user. */
export class InvalidFileError extends Error {}
