import type { DateKey } from './dateKey';
import type { DayEntry, EntryMap } from './entry';
import { isDayEntry } from './entryRules';
import { parseJson } from './json';

/** An object of "key": value pairs with strings or literals as values. Damage ends a match early. */
const FLAT_OBJECT_PATTERN = /\{\s*(?:"\w+":\s*(?:"(?:[^"\\]|\\.)*"|[\w.+-]+)[,\s]*)+\}/g;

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
