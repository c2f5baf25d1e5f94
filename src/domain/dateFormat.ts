import {
  addDays,
  getDayOfMonth,
  getIsoWeekday,
  getMonthNumber,
  getYear,
  type DateKey,
  type DateRange,
} from './dateKey';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export function abbreviateName(name: string): string {
  return name.slice(0, 3);
}

export function getWeekdayName(date: DateKey): string {
  return WEEKDAY_NAMES[getIsoWeekday(date) - 1] ?? '';
}

export function getMonthName(date: DateKey): string {
  return MONTH_NAMES[getMonthNumber(date) - 1] ?? '';
}

/** "January 2027" */
export function formatMonth(date: DateKey): string {
  return `${getMonthName(date)} ${getYear(date)}`;
}

/** "Thursday 21 January", with the year if it differs from the year of `today`. */
export function formatLongDate(date: DateKey, today: DateKey): string {
  const month = getYear(date) === getYear(today) ? getMonthName(date) : formatMonth(date);
  return `${getWeekdayName(date)} ${getDayOfMonth(date)} ${month}`;
}

function formatDayAndMonth(date: DateKey): string {
  return `${getDayOfMonth(date)} ${abbreviateName(getMonthName(date))}`;
}

/** "21 Jan 2027" */
export function formatShortDate(date: DateKey): string {
  return `${formatDayAndMonth(date)} ${getYear(date)}`;
}

/** "6 Jul 2026 – 20 Jan 2027" */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  return firstDate === lastDate
    ? formatShortDate(firstDate)
    : `${formatShortDate(firstDate)} – ${formatShortDate(lastDate)}`;
}

/** "18–24 Jan", "25 Jan – 1 Feb", with years if the week is not within the year of `today`. */
export function formatWeekRange(weekStart: DateKey, today: DateKey): string {
  const weekEnd = addDays(weekStart, 6);
  if (getYear(weekStart) !== getYear(weekEnd)) {
    return formatDateRange({ firstDate: weekStart, lastDate: weekEnd });
  }
  const end =
    getYear(weekEnd) === getYear(today) ? formatDayAndMonth(weekEnd) : formatShortDate(weekEnd);
  return getMonthNumber(weekStart) === getMonthNumber(weekEnd)
    ? `${getDayOfMonth(weekStart)}–${end}`
    : `${formatDayAndMonth(weekStart)} – ${end}`;
}
