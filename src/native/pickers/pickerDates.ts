import {
  createDateKey,
  getDayOfMonth,
  getMonthNumber,
  getYear,
  type DateKey,
} from '../../domain/dateKey';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../domain/duration';

/** Times are picked in UTC: in a local zone, 02:30 does not exist on a daylight-saving day. */
export const TIME_PICKER_ZONE = 'UTC';

/** 24:00 opens the picker at 00:00. The date is arbitrary, but iOS treats timestamp 0 as unset. */
export function convertTimeToDate(timeMin: number): Date {
  return new Date(Date.UTC(2001, 0, 15, 0, timeMin % MINUTES_PER_DAY));
}

export function convertDateToTime(date: Date): number {
  return date.getUTCHours() * MINUTES_PER_HOUR + date.getUTCMinutes();
}

/** Local noon, which exists on every day and tolerates an outdated UTC offset. */
export function convertKeyToDate(key: DateKey): Date {
  return new Date(getYear(key), getMonthNumber(key) - 1, getDayOfMonth(key), 12);
}

export function convertDateToKey(date: Date): DateKey {
  return createDateKey(date.getFullYear(), date.getMonth() + 1, date.getDate());
}
