import { formatShortDate } from '../domain/dateFormat';
import { addDays, type DateKey } from '../domain/dateKey';
import { hasEqualValues } from '../domain/entry';
import { InvalidFileError, type ImportedDay } from './backup';

export interface LocatedDay {
  /** Where the file has this day's date, in the user's words. */
  location: string;
  day: ImportedDay;
}

/**
 * Applies the rules that span rows, and drops exact repeats. Tomorrow is accepted because the
 * file may have been written in a time zone further east.
 */
export function collectDays(locatedDays: readonly LocatedDay[], today: DateKey): ImportedDay[] {
  const tomorrow = addDays(today, 1);
  const daysByDate = new Map<DateKey, ImportedDay>();
  for (const { location, day } of locatedDays) {
    const { date } = day.values;
    if (date > tomorrow) {
      throw new InvalidFileError(`${location}: ${formatShortDate(date)} is in the future.`);
    }
    const earlierDay = daysByDate.get(date);
    if (!earlierDay) {
      daysByDate.set(date, day);
    } else if (!hasEqualValues(earlierDay.values, day.values)) {
      throw new InvalidFileError(
        `${location}: ${formatShortDate(date)} appears twice with different values. Keep only one.`,
      );
    }
  }
  return [...daysByDate.values()];
}
