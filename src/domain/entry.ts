import type { DateKey } from './dateKey';

export interface WorkHours {
  startMin: number;
  endMin: number;
  breakMin: number;
}

/** The fields that the user controls. A flex day off has null times and `breakMin` 0. */
export interface EntryValues {
  date: DateKey;
  startMin: number | null;
  endMin: number | null;
  breakMin: number;
  /** A snapshot taken at save time. Changing the settings never updates it. */
  expectedMin: number;
  note: string | null;
}

export interface EntryMetadata {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export type DayEntry = EntryValues & EntryMetadata;

export type EntryMap = Readonly<Record<DateKey, DayEntry>>;

export const DAY_OFF_TIMES = { startMin: null, endMin: null, breakMin: 0 } as const;

type EntryTimes = Pick<EntryValues, 'startMin' | 'endMin' | 'breakMin'>;

/** Returns null for a flex day off. */
export function getWorkHours({ startMin, endMin, breakMin }: EntryTimes): WorkHours | null {
  return startMin === null || endMin === null ? null : { startMin, endMin, breakMin };
}

export function getWorkedMin({ startMin, endMin, breakMin }: EntryTimes): number {
  return startMin === null || endMin === null ? 0 : endMin - startMin - breakMin;
}

export function getDiffMin(entry: EntryValues): number {
  return getWorkedMin(entry) - entry.expectedMin;
}

/** Copies the known fields only, in the order in which they are stored and exported. */
export function createEntry(values: EntryValues, metadata: EntryMetadata): DayEntry {
  return {
    id: metadata.id,
    date: values.date,
    startMin: values.startMin,
    endMin: values.endMin,
    breakMin: values.breakMin,
    expectedMin: values.expectedMin,
    note: values.note,
    createdAt: metadata.createdAt,
    updatedAt: metadata.updatedAt,
  };
}

export function hasEqualValues(first: EntryValues, second: EntryValues): boolean {
  return (
    first.date === second.date &&
    first.startMin === second.startMin &&
    first.endMin === second.endMin &&
    first.breakMin === second.breakMin &&
    first.expectedMin === second.expectedMin &&
    (first.note ?? '') === (second.note ?? '')
  );
}

/** Oldest first. */
export function sortEntries(entries: EntryMap): DayEntry[] {
  return Object.values(entries).sort((first, second) => (first.date < second.date ? -1 : 1));
}

/** Converts typed text to a stored note: trimmed, LF line breaks, no lone surrogate. */
export function normalizeNote(text: string): string | null {
  const note = text.trim().replace(/\r\n?/g, '\n').toWellFormed();
  return note === '' ? null : note;
}
