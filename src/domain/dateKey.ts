/**
 * A calendar date as `YYYY-MM-DD`, without a time zone. Keys sort chronologically as strings.
 * Arithmetic runs in UTC, so daylight saving and travel cannot shift a date.
 */
export type DateKey = string;

export const MIN_DATE: DateKey = '1970-01-01';
export const DAYS_PER_WEEK = 7;

const MS_PER_DAY = 86_400_000;
const DATE_KEY_PATTERN = /^(?:2\d\d\d|19[7-9]\d)-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `month` is 1 to 12. The result is not validated; see isDateKey. */
export function createDateKey(year: number, month: number, day: number): DateKey {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function getYear(date: DateKey): number {
  return Number(date.slice(0, 4));
}

export function getMonthNumber(date: DateKey): number {
  return Number(date.slice(5, 7));
}

export function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8));
}

export function countDaysInMonth(date: DateKey): number {
  return new Date(Date.UTC(getYear(date), getMonthNumber(date), 0)).getUTCDate();
}

export function isDateKey(value: unknown): value is DateKey {
  if (typeof value !== 'string' || !DATE_KEY_PATTERN.test(value)) {
    return false;
  }
  // Every month has 28 days, so most keys need no calendar lookup.
  return value.slice(8) <= '28' || getDayOfMonth(value) <= countDaysInMonth(value);
}

export function addDays(date: DateKey, dayCount: number): DateKey {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date: DateKey): number {
  const weekday = new Date(date).getUTCDay();
  return weekday === 0 ? DAYS_PER_WEEK : weekday;
}

export function getWeekStart(date: DateKey): DateKey {
  return addDays(date, 1 - getIsoWeekday(date));
}

export function listDates(firstDate: DateKey, dayCount: number): DateKey[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function listWeekDates(date: DateKey): DateKey[] {
  return listDates(getWeekStart(date), DAYS_PER_WEEK);
}

export interface DateRange {
  firstDate: DateKey;
  lastDate: DateKey;
}

export function getDateRange(dates: readonly DateKey[]): DateRange | null {
  if (dates.length === 0) {
    return null;
  }
  return {
    firstDate: dates.reduce((min, date) => (date < min ? date : min)),
    lastDate: dates.reduce((max, date) => (date > max ? date : max)),
  };
}
