import { buildEntries } from '../../test/builders';
import { getDateAccess } from './access';
import { getBalanceMin, getBalanceTrend } from './balance';
import { MIN_DATE } from './dateKey';
import { buildHistory } from './history';

test('unlogged workdays do not reduce the balance', () => {
  expect(
    getBalanceMin(120, buildEntries('2025-01-06 09:00-17:15/30', '2025-03-04 09:00-16:00/30')),
  ).toBe(75);
});

test('the trend covers 14 days and ends at the balance', () => {
  const entries = buildEntries(
    '2025-02-27 09:00-20:00/30',
    '2025-02-28 09:00-17:30/30',
    '2025-03-13 09:00-16:50/30',
  );
  expect(getBalanceTrend(200, entries, '2025-03-13')).toEqual({
    balancesMin: [180, ...Array(13).fill(210), 200],
    changeMin: 20,
  });
});

test.each([
  ['a month boundary', '2020-03-31 09:00-18:00/30', '2020-04-01 09:00-17:30/30', 90],
  ['New Year', '2024-12-30 09:00-17:30/30', '2025-01-02 09:00-17:15/30', 45],
])('a week is not split at %s', (_, first, second, diffMin) => {
  expect(buildHistory(buildEntries(first, second), MIN_DATE).weeks).toMatchObject([{ diffMin }]);
});

test('history lists weeks and days newest first, whatever the stored order', () => {
  const entries = buildEntries('2025-03-09 off', '2025-03-10 off', '2025-03-03 off');
  const dates = buildHistory(entries, MIN_DATE).weeks.map(week =>
    week.entries.map(entry => entry.date),
  );
  expect(dates).toEqual([['2025-03-10'], ['2025-03-09', '2025-03-03']]);
});

test.each([
  ['2025-02-28', false, 'allowed'],
  ['2025-02-27', false, 'pro-required'],
  ['2025-02-27', true, 'allowed'],
  ['2025-03-14', false, 'allowed'],
  ['2025-03-15', true, 'future-date'],
])('on 2025-03-13 with an entry for tomorrow, %s with isPro=%s is %s', (date, isPro, expected) => {
  expect(
    getDateAccess(date, { today: '2025-03-13', isPro, entries: buildEntries('2025-03-14 off') }),
  ).toBe(expected);
});
