import { buildSettings } from '../../test/builders';
import { getExpectedMin, getHalfDayMin, isSettings } from './settings';

test.each([
  [{}, '2025-03-07', 450],
  [{}, '2025-03-08', 0],
  [{ expectedMinOverride: 480 }, '2025-03-07', 480],
  [{ expectedMinOverride: 0 }, '2025-03-07', 0],
  [{ expectedMinOverride: 480 }, '2025-03-08', 0],
  [{ workdays: [7] }, '2025-03-09', 450],
])('with %j, %s expects %i minutes', (overrides, date, expectedMin) => {
  expect(getExpectedMin(buildSettings(overrides), date)).toBe(expectedMin);
});

test('a half day rounds down', () => {
  expect(getHalfDayMin(buildSettings({ expectedMinOverride: 465 }))).toBe(232);
});

test.each([
  { defaultEnd: '08:00' },
  { defaultStart: '9' },
  { defaultBreakMin: 480 },
  { workdays: [0] },
  { expectedMinOverride: undefined },
  { startingBalanceMin: 600_000 },
])('settings with %j are invalid', overrides => {
  expect(isSettings(buildSettings(overrides))).toBe(false);
});
