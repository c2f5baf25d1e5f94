import { isDateKey } from './dateKey';
import { MINUTES_PER_DAY } from './duration';
import type { DayEntry, EntryMap, EntryValues, WorkHours } from './entry';
import { isIntegerInRange, isObject } from './guards';

export const MAX_NOTE_LENGTH = 200;

/** `message` is shown to the user, beside a form field or after an import's row and column. */
export interface Violation {
  field: keyof DayEntry;
  message: string;
}

type Unchecked<Shape> = { [Key in keyof Shape]?: unknown };

export function validateHours({
  startMin,
  endMin,
  breakMin,
}: Unchecked<WorkHours>): Violation | null {
  if (!isIntegerInRange(startMin, 0, MINUTES_PER_DAY - 1)) {
    return { field: 'startMin', message: 'Start must be a time from 00:00 to 23:59' };
  }
  if (!isIntegerInRange(endMin, 1, MINUTES_PER_DAY)) {
    return { field: 'endMin', message: 'End must be a time from 00:01 to 24:00' };
  }
  if (endMin <= startMin) {
    return { field: 'endMin', message: 'End must be after start' };
  }
  if (!isIntegerInRange(breakMin, 0, Infinity)) {
    return { field: 'breakMin', message: 'Break must be a whole number of minutes' };
  }
  if (breakMin >= endMin - startMin) {
    return { field: 'breakMin', message: 'Break must be shorter than the working day' };
  }
  return null;
}

export function validateExpectedMin(expectedMin: unknown): Violation | null {
  return isIntegerInRange(expectedMin, 0, MINUTES_PER_DAY)
    ? null
    : { field: 'expectedMin', message: 'Expected time must be from 0 to 24 hours' };
}

function validateDayOff({ breakMin, expectedMin }: Unchecked<EntryValues>): Violation | null {
  if (breakMin !== 0) {
    return { field: 'breakMin', message: 'A flex day off cannot have a break' };
  }
  if (expectedMin === 0) {
    return { field: 'expectedMin', message: 'A flex day off needs expected time above zero' };
  }
  return null;
}

/** Counts code points, so a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function validateNote(note: unknown): Violation | null {
  const isValid =
    note === null ||
    (typeof note === 'string' &&
      (note.length <= MAX_NOTE_LENGTH || countCharacters(note) <= MAX_NOTE_LENGTH));
  return isValid
    ? null
    : { field: 'note', message: `Note must be text of up to ${MAX_NOTE_LENGTH} characters` };
}

/** Returns the first violated rule. Rules that depend on today's date are in access.ts. */
export function validateEntryValues(values: Unchecked<EntryValues>): Violation | null {
  if (!isDateKey(values.date)) {
    return { field: 'date', message: 'Date must be a real day in 1970 or later' };
  }
  const isDayOff = values.startMin === null && values.endMin === null;
  return (
    (isDayOff ? validateDayOff(values) : validateHours(values)) ??
    validateExpectedMin(values.expectedMin) ??
    validateNote(values.note)
  );
}

export function validateEntry(entry: Unchecked<DayEntry>): Violation | null {
  if (typeof entry.id !== 'string') {
    return { field: 'id', message: 'The id is missing' };
  }
  if (typeof entry.createdAt !== 'string') {
    return { field: 'createdAt', message: 'The time of creation is missing' };
  }
  if (typeof entry.updatedAt !== 'string') {
    return { field: 'updatedAt', message: 'The time of the last change is missing' };
  }
  return validateEntryValues(entry);
}

/** A plain guard: on Hermes a zod schema takes about 16 times as long for the stored entries. */
export function isDayEntry(value: unknown): value is DayEntry {
  return isObject(value) && validateEntry(value) === null;
}

export function isEntryMap(value: unknown): value is EntryMap {
  return (
    isObject(value) &&
    Object.keys(value).every(date => {
      const entry = value[date];
      return isDayEntry(entry) && entry.date === date;
    })
  );
}
