import {
  countDaysInMonth,
  createDateKey,
  DAYS_PER_WEEK,
  getIsoWeekday,
  getMonthNumber,
  getYear,
  listDates,
  type DateKey,
} from './dateKey';

/** A month is identified by the key of its first day. */
export function getMonthStart(date: DateKey): DateKey {
  return createDateKey(getYear(date), getMonthNumber(date), 1);
}

export function addMonths(monthStart: DateKey, monthCount: number): DateKey {
  const monthIndex = getYear(monthStart) * 12 + getMonthNumber(monthStart) - 1 + monthCount;
  return createDateKey(Math.floor(monthIndex / 12), (monthIndex % 12) + 1, 1);
}

export function listMonthDates(monthStart: DateKey): DateKey[] {
  return listDates(monthStart, countDaysInMonth(monthStart));
}

/** Rows of Monday to Sunday. A cell outside the month is null. */
export function buildMonthGrid(monthStart: DateKey): (DateKey | null)[][] {
  const dates = listMonthDates(monthStart);
  const offset = getIsoWeekday(monthStart) - 1;
  const rowCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) => dates[rowIndex * DAYS_PER_WEEK + columnIndex - offset] ?? null,
    ),
  );
}
