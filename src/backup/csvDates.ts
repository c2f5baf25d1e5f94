import { MONTH_NAMES } from '../domain/dateFormat';
import { createDateKey, isDateKey, type DateKey } from '../domain/dateKey';
import type { DateAmbiguity, DateOrder } from './backup';

const DATE_ORDERS: readonly DateOrder[] = ['day-first', 'month-first', 'year-first'];

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const MIDNIGHT_SUFFIX = /[ T](?:0?0:00(?::00)?|12:00(?::00)? AM)$/i;
const FULL_YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const DOTTED = /^(\d\d?)\. ?(\d\d?)\. ?(\d\d|\d{4})$/;
const DAY_AND_MONTH_NAME = /^(\d\d?)\.?[ -]([a-z]{3,9})\.?,?[ -](\d\d|\d{4})$/i;
const MONTH_NAME_AND_DAY = /^([a-z]{3,9})\.? (\d\d?),? (\d\d|\d{4})$/i;
const ORDER_DEPENDENT = /^(\d\d?)[-/](\d\d?)[-/](\d\d|\d{4})$/;
/** 25-03-04 is a shortened ISO date in some locales and day-month-year in others. */
const SHORT_ISO = /^(\d\d)-(\d\d)-(\d\d)$/;

type Part = 'year' | 'month' | 'day';
type DateLayout = [pattern: RegExp, parts: Part[]];

const FIXED_LAYOUTS: DateLayout[] = [
  [FULL_YEAR_FIRST, ['year', 'month', 'day']],
  [DOTTED, ['day', 'month', 'year']],
  [DAY_AND_MONTH_NAME, ['day', 'month', 'year']],
  [MONTH_NAME_AND_DAY, ['month', 'day', 'year']],
];

const LAYOUTS_BY_ORDER: Record<DateOrder, DateLayout[]> = {
  'day-first': [...FIXED_LAYOUTS, [ORDER_DEPENDENT, ['day', 'month', 'year']]],
  'month-first': [...FIXED_LAYOUTS, [ORDER_DEPENDENT, ['month', 'day', 'year']]],
  'year-first': [...FIXED_LAYOUTS, [SHORT_ISO, ['year', 'month', 'day']]],
};

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length === 4) {
    return year;
  }
  return year + (year < 70 ? 2000 : 1900);
}

/** Returns 0 for an unknown name. */
function parseMonth(text: string): number {
  return /^\d/.test(text)
    ? Number(text)
    : MONTH_NAMES.findIndex(name => name.toLowerCase().startsWith(text.toLowerCase())) + 1;
}

function stripWeekdayAndTime(cellText: string): string {
  return cellText.replace(WEEKDAY_PREFIX, '').replace(MIDNIGHT_SUFFIX, '');
}

/** `order` applies only to forms such as 3/4/2025. Returns null if the cell is no real date. */
export function parseDateCell(cellText: string, order: DateOrder): DateKey | null {
  const text = stripWeekdayAndTime(cellText);
  for (const [pattern, parts] of LAYOUTS_BY_ORDER[order]) {
    const match = pattern.exec(text);
    if (match) {
      const readPart = (part: Part) => match[parts.indexOf(part) + 1] ?? '';
      const date = createDateKey(
        parseYear(readPart('year')),
        parseMonth(readPart('month')),
        Number(readPart('day')),
      );
      return isDateKey(date) ? date : null;
    }
  }
  return null;
}

export function isDateInAnyOrder(cellText: string): boolean {
  return DATE_ORDERS.some(order => parseDateCell(cellText, order) !== null);
}

/**
 * Lets the whole date column decide the order: each cell eliminates the orders in which it is no
 * real date. A cell that would eliminate all is skipped here and reported with its row later.
 */
export function detectDateOrder(cellTexts: readonly string[]): DateOrder | DateAmbiguity {
  const undecidedCells = cellTexts.filter(cellText =>
    ORDER_DEPENDENT.test(stripWeekdayAndTime(cellText)),
  );
  let orders = DATE_ORDERS;
  for (const cellText of undecidedCells) {
    const validOrders = orders.filter(order => parseDateCell(cellText, order) !== null);
    orders = validOrders.length > 0 ? validOrders : orders;
  }
  for (const cellText of orders.length > 1 ? undecidedCells : []) {
    const readings = orders.flatMap(order => {
      const date = parseDateCell(cellText, order);
      return date === null ? [] : [{ order, date }];
    });
    if (new Set(readings.map(({ date }) => date)).size > 1) {
      return { cellText, readings };
    }
  }
  return orders[0] ?? 'day-first';
}
