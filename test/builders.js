import { parseClockTime } from '../src/domain/clockTime';
import { createSettings, INITIAL_SETTINGS } from '../src/domain/settings';

const TIMESTAMP = '2025-01-01T08:00:00.000Z';

export function buildSettings(overrides = {}) {
  return createSettings({ ...INITIAL_SETTINGS, ...overrides }, TIMESTAMP);
}

/** `description` is "2025-03-04 09:00-17:00/30" or "2025-03-04 off". expectedMin defaults to 450. */
export function buildEntry(description, overrides = {}) {
  const [date, hours] = description.split(' ');
  const [start, end, breakText] = hours.split(/[-/]/);
  const isDayOff = hours === 'off';
  return {
    id: `id-${date}`,
    date,
    startMin: isDayOff ? null : parseClockTime(start),
    endMin: isDayOff ? null : parseClockTime(end),
    breakMin: isDayOff ? 0 : Number(breakText),
    expectedMin: 450,
    note: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Each item is an entry or a description for buildEntry. */
export function buildEntries(...items) {
  const entries = items.map(item => (typeof item === 'string' ? buildEntry(item) : item));
  return Object.fromEntries(entries.map(entry => [entry.date, entry]));
}
