import { formatClockTime } from './clockTime';
import { formatLongDate, formatWeekRange } from './dateFormat';
import {
  describeDifference,
  formatBalance,
  formatCompactDifference,
  formatDifference,
} from './duration';

test.each([
  [0, '+0h 00m', '0h 00m', '0:00', 'right on your hours'],
  [-1, '−0h 01m', '−0h 01m', '−0:01', '1 minute behind'],
  [60, '+1h 00m', '+1h 00m', '+1:00', '1 hour ahead'],
  [-74_096, '−1,234h 56m', '−1,234h 56m', '−1234:56', '1,234 hours 56 minutes behind'],
])('%i minutes is shown as %s, %s, %s and spoken as "%s"', (durationMin, ...expected) => {
  const formatters = [formatBalance, formatDifference, formatCompactDifference, describeDifference];
  expect(formatters.map(format => format(durationMin))).toEqual(expected);
});

test.each([
  [30, '00:30', '12:30\u00A0AM'],
  [720, '12:00', '12:00\u00A0PM'],
  [1439, '23:59', '11:59\u00A0PM'],
  [1440, '24:00', '24:00'],
])('minute %i is %s or %s', (timeMin, expected24, expected12) => {
  expect([formatClockTime(timeMin, true), formatClockTime(timeMin, false)]).toEqual([
    expected24,
    expected12,
  ]);
});

test.each([
  ['2025-03-04', 'Tuesday 4 March'],
  ['2024-12-31', 'Tuesday 31 December 2024'],
])('in 2025, %s is "%s"', (date, expected) => {
  expect(formatLongDate(date, '2025-03-13')).toBe(expected);
});

test.each([
  ['2025-03-03', '3–9 Mar'],
  ['2025-02-24', '24 Feb – 2 Mar'],
  ['2024-12-30', '30 Dec 2024 – 5 Jan 2025'],
  ['2024-06-03', '3–9 Jun 2024'],
])('in 2025, the week of %s is "%s"', (weekStart, expected) => {
  expect(formatWeekRange(weekStart, '2025-03-13')).toBe(expected);
});
