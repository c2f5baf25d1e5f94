import { formatInteger } from '../domain/countFormat';
import { InvalidFileError } from './backup';

export const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;

/** More than the dates from 1970 to 2050, and more than the `entries` record can hold. */
const MAX_DAY_COUNT = 30_000;

export const TOO_LARGE_MESSAGE =
  'This file is larger than 5 MB, which is more than any Plusminute export.';

export const NOT_UTF8_MESSAGE =
  'This file is not UTF-8 text. If it comes from a spreadsheet, save it as “CSV UTF-8” and try again.';

export const UNRELATED_FILE_MESSAGE =
  'This is not a Plusminute backup. Choose a JSON export, or a CSV file with the columns date, start, end and breakMin.';

export function assertDayCount(dayCount: number): void {
  if (dayCount > MAX_DAY_COUNT) {
    throw new InvalidFileError(`This file has more than ${formatInteger(MAX_DAY_COUNT)} days.`);
  }
}
