import { v4 as createUuid } from 'uuid';
import { addDays, type DateKey } from '../src/domain/dateKey';
import { createEntry, DAY_OFF_TIMES, type DayEntry, type EntryValues } from '../src/domain/entry';
import {
  createSettings,
  getDefaultEntryValues,
  INITIAL_SETTINGS,
  isWorkday,
} from '../src/domain/settings';

const NOTES = [
  'Release day',
  'Dentist in the morning',
  'Worked from home',
  'Workshop, then planning',
];

export const SAMPLE_SETTINGS = createSettings(
  { ...INITIAL_SETTINGS, startingBalanceMin: 120 },
  '2025-01-01T08:00:00.000Z',
);

/** A Lehmer generator. The returned function yields an integer from 0 to `bound` - 1. */
function createRandom(seed: number): (bound: number) => number {
  let state = seed;
  return bound => {
    state = (state * 48_271) % 2_147_483_647;
    return state % bound;
  };
}

function createSampleValues(date: DateKey, getRandom: (bound: number) => number): EntryValues {
  const defaults = getDefaultEntryValues(SAMPLE_SETTINGS, date);
  if (getRandom(45) === 0) {
    return { ...defaults, ...DAY_OFF_TIMES };
  }
  if (getRandom(4) === 0) {
    return defaults;
  }
  return {
    ...defaults,
    startMin: 495 + 15 * getRandom(6),
    endMin: 975 + 15 * getRandom(8),
    breakMin: getRandom(3) === 0 ? 45 : 30,
    note: NOTES[getRandom(NOTES.length * 5)] ?? null,
  };
}

/** Workdays up to `lastDate`, with a few left unlogged. The values depend only on the arguments. */
export function createSampleEntries(
  entryCount: number,
  lastDate: DateKey,
  seed = 11,
): Record<DateKey, DayEntry> {
  const getRandom = createRandom(seed);
  const entries: DayEntry[] = [];
  for (let date = lastDate; entries.length < entryCount; date = addDays(date, -1)) {
    if (isWorkday(SAMPLE_SETTINGS, date) && getRandom(25) > 0) {
      const timestamp = `${date}T17:30:00.000Z`;
      entries.push(
        createEntry(createSampleValues(date, getRandom), {
          id: createUuid(),
          createdAt: timestamp,
          updatedAt: timestamp,
        }),
      );
    }
  }
  return Object.fromEntries(entries.reverse().map(entry => [entry.date, entry]));
}
