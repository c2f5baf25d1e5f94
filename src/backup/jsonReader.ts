import { isDateKey, type DateKey } from '../domain/dateKey';
import { isDayEntry, validateEntry } from '../domain/entryRules';
import { isObject } from '../domain/guards';
import { parseJson } from '../domain/json';
import { createSettings, isSettings, validateSettings, type Settings } from '../domain/settings';
import { InvalidFileError, type Backup } from './backup';
import { collectDays, type LocatedDay } from './collectDays';
import { assertDayCount, UNRELATED_FILE_MESSAGE } from './importLimits';

function readSettings(value: unknown): Settings | null {
  if (value === null) {
    return null;
  }
  if (isSettings(value)) {
    return createSettings(value, value.createdAt);
  }
  const cause = validateSettings(isObject(value) ? value : {});
  throw new InvalidFileError(`Settings: ${cause}.`);
}

function readDay(value: unknown, index: number): LocatedDay {
  const label = `Entry ${index + 1}`;
  if (isDayEntry(value)) {
    return { location: `${label}, field date`, day: { values: value, metadata: value } };
  }
  const fields = isObject(value) ? value : {};
  const violation = validateEntry(fields);
  const date = isDateKey(fields.date) ? ` (${fields.date})` : '';
  throw new InvalidFileError(`${label}${date}, field ${violation?.field}: ${violation?.message}.`);
}

export function parseJsonBackup(text: string, today: DateKey): Backup {
  const document = parseJson(text);
  if (document === undefined) {
    throw new InvalidFileError(
      'This JSON file is damaged or cut off. Export it again, or choose another copy.',
    );
  }
  if (!isObject(document) || !Array.isArray(document.entries) || !('settings' in document)) {
    throw new InvalidFileError(UNRELATED_FILE_MESSAGE);
  }
  assertDayCount(document.entries.length);
  return {
    format: 'json',
    settings: readSettings(document.settings),
    days: collectDays(document.entries.map(readDay), today),
    hasNotes: true,
    skippedRowCount: 0,
  };
}
