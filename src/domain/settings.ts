import { parseClockTime, serializeClockTime } from './clockTime';
import { DAYS_PER_WEEK, getIsoWeekday, type DateKey } from './dateKey';
import { MINUTES_PER_HOUR } from './duration';
import { getWorkedMin, type EntryValues, type WorkHours } from './entry';
import { validateExpectedMin, validateHours } from './entryRules';
import { isIntegerInRange, isObject } from './guards';

/** The fields that the user controls. */
export interface SettingsValues {
  defaultStart: string;
  defaultEnd: string;
  defaultBreakMin: number;
  /** ISO weekday numbers. */
  workdays: readonly number[];
  expectedMinOverride: number | null;
  startingBalanceMin: number;
}

export type Settings = SettingsValues & { createdAt: string };

export type SettingsUpdate = (current: SettingsValues) => SettingsValues;

const MAX_STARTING_BALANCE_MIN = 9999 * MINUTES_PER_HOUR + 59;

export const INITIAL_SETTINGS: SettingsValues = {
  defaultStart: '09:00',
  defaultEnd: '17:00',
  defaultBreakMin: 30,
  workdays: [1, 2, 3, 4, 5],
  expectedMinOverride: null,
  startingBalanceMin: 0,
};

/** Copies the known fields only, in the order in which they are stored and exported. */
export function createSettings(values: SettingsValues, createdAt: string): Settings {
  return {
    defaultStart: values.defaultStart,
    defaultEnd: values.defaultEnd,
    defaultBreakMin: values.defaultBreakMin,
    workdays: values.workdays,
    expectedMinOverride: values.expectedMinOverride,
    startingBalanceMin: values.startingBalanceMin,
    createdAt,
  };
}

/** Ignores `createdAt`. */
export function hasEqualSettings(first: SettingsValues, second: SettingsValues): boolean {
  return JSON.stringify(createSettings(first, '')) === JSON.stringify(createSettings(second, ''));
}

export function getDefaultHours(settings: SettingsValues): WorkHours {
  return {
    startMin: parseClockTime(settings.defaultStart),
    endMin: parseClockTime(settings.defaultEnd),
    breakMin: settings.defaultBreakMin,
  };
}

export function applyDefaultHours(settings: SettingsValues, hours: WorkHours): SettingsValues {
  return {
    ...settings,
    defaultStart: serializeClockTime(hours.startMin),
    defaultEnd: serializeClockTime(hours.endMin),
    defaultBreakMin: hours.breakMin,
  };
}

export function toggleWorkday(settings: SettingsValues, weekday: number): SettingsValues {
  const workdays = settings.workdays.includes(weekday)
    ? settings.workdays.filter(workday => workday !== weekday)
    : [...settings.workdays, weekday].sort((first, second) => first - second);
  return { ...settings, workdays };
}

export function isWorkday(settings: SettingsValues, date: DateKey): boolean {
  return settings.workdays.includes(getIsoWeekday(date));
}

export function getFullDayMin(settings: SettingsValues): number {
  return settings.expectedMinOverride ?? getWorkedMin(getDefaultHours(settings));
}

export function getHalfDayMin(settings: SettingsValues): number {
  return Math.floor(getFullDayMin(settings) / 2);
}

export function getExpectedMin(settings: SettingsValues, date: DateKey): number {
  return isWorkday(settings, date) ? getFullDayMin(settings) : 0;
}

export function getDefaultEntryValues(settings: SettingsValues, date: DateKey): EntryValues {
  return {
    date,
    ...getDefaultHours(settings),
    expectedMin: getExpectedMin(settings, date),
    note: null,
  };
}

export function isStartingBalance(value: unknown): value is number {
  return isIntegerInRange(value, -MAX_STARTING_BALANCE_MIN, MAX_STARTING_BALANCE_MIN);
}

/** Returns the cause in the user's words, or null if `settings` is valid. */
export function validateSettings(settings: Record<string, unknown>): string | null {
  const { defaultStart, defaultEnd, workdays, expectedMinOverride } = settings;
  if (typeof defaultStart !== 'string' || typeof defaultEnd !== 'string') {
    return 'The default hours are missing';
  }
  if (!Array.isArray(workdays) || !workdays.every(day => isIntegerInRange(day, 1, DAYS_PER_WEEK))) {
    return 'Workdays must be numbers from 1 to 7';
  }
  if (!isStartingBalance(settings.startingBalanceMin)) {
    return 'Starting balance must be whole minutes, up to 9,999h 59m';
  }
  if (typeof settings.createdAt !== 'string') {
    return 'The time of creation is missing';
  }
  const violation =
    validateHours({
      startMin: parseClockTime(defaultStart),
      endMin: parseClockTime(defaultEnd),
      breakMin: settings.defaultBreakMin,
    }) ?? (expectedMinOverride === null ? null : validateExpectedMin(expectedMinOverride));
  return violation?.message ?? null;
}

export function isSettings(value: unknown): value is Settings {
  return isObject(value) && validateSettings(value) === null;
}
