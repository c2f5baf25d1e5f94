import type { DateKey } from './dateKey';
import type { DayEntry, EntryMap } from './entry';
import { isDayEntry } from './entryRules';
import { parseJson } from './json';

/** An object without nested objects. Braces inside its strings are skipped. */
const FLAT_OBJECT_PATTERN = /\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;

/** Extracts every valid entry from the text of a corrupt `entries` record. */
export function salvageEntries(rawText: string): EntryMap {
  const entries: Record<DateKey, DayEntry> = {};
  for (const objectText of rawText.match(FLAT_OBJECT_PATTERN) ?? []) {
    const value = parseJson(objectText);
    if (isDayEntry(value)) {
      entries[value.date] = value;
    }
  }
  return entries;
}
