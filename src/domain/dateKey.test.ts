import { addDays, getIsoWeekday, getWeekStart, isDateKey, listDates } from './dateKey';
import { addMonths, buildMonthGrid } from './month';

test('the suite runs in its configured time zone', () => {
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(globalThis.configuredTimeZone);
});

test.each(['2024-02-29', '2025-12-31', '1970-01-01', '2000-02-29'])('%s is a date key', value => {
  expect(isDateKey(value)).toBe(true);
});

test.each([
  '2025-02-29',
  '2100-02-29',
  '2025-04-31',
  '2025-13-01',
  '2025-3-4',
  '1969-12-31',
  '2025-03-04\n',
  20250304,
])('%j is not a date key', value => {
  expect(isDateKey(value)).toBe(false);
});

test.each([
  ['2025-03-30', 1, '2025-03-31'],
  ['2025-03-09', 1, '2025-03-10'],
  ['2025-04-06', -1, '2025-04-05'],
  ['2025-09-06', 1, '2025-09-07'],
  ['2024-02-28', 1, '2024-02-29'],
  ['2025-01-01', -1, '2024-12-31'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('weekdays cycle from Monday to Sunday through a whole year', () => {
  const weekdays = listDates('2024-12-30', 371).map(getIsoWeekday);
  expect(weekdays).toEqual(weekdays.map((_, index) => (index % 7) + 1));
});

test.each([
  ['2025-03-03', '2025-03-03'],
  ['2025-03-09', '2025-03-03'],
  ['2025-01-02', '2024-12-30'],
])('the week of %s starts on %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});

test.each([
  ['2025-01-01', -1, '2024-12-01'],
  ['2025-12-01', 1, '2026-01-01'],
])('%s plus %i months is %s', (monthStart, monthCount, expected) => {
  expect(addMonths(monthStart, monthCount)).toBe(expected);
});

test.each([
  ['2021-02-01', 4],
  ['2025-04-01', 5],
  ['2025-03-01', 6],
])('the grid of %s has %i rows', (monthStart, rowCount) => {
  expect(buildMonthGrid(monthStart)).toHaveLength(rowCount);
});

test('the grid puts the first day under its weekday', () => {
  expect(buildMonthGrid('2025-03-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    null,
    '2025-03-01',
    '2025-03-02',
  ]);
});
