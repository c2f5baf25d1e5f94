import { systemClock } from './systemClock';

beforeEach(() => jest.useFakeTimers());

test.each([
  [[2025, 2, 30, 0, 0], '2025-03-30'],
  [[2025, 2, 30, 23, 59], '2025-03-30'],
  // In Santiago this day has no 00:00.
  [[2025, 8, 7, 0, 0], '2025-09-07'],
  [[2024, 11, 31, 23, 59], '2024-12-31'],
])('local time %j is on %s', (localParts, expected) => {
  jest.setSystemTime(new Date(...localParts));
  expect(systemClock.getToday()).toBe(expected);
});
