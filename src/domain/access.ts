import { addDays, listDates, MIN_DATE, type DateKey } from './dateKey';
import type { EntryMap } from './entry';
import { isWorkday, type SettingsValues } from './settings';

export const FREE_WINDOW_DAY_COUNT = 14;

export type DateAccess = 'allowed' | 'pro-required' | 'future-date';

export const ACCESS_MESSAGES = {
  'pro-required': `Days before the last ${FREE_WINDOW_DAY_COUNT} need Pro`,
  'future-date': 'You cannot log a future date',
} satisfies Record<Exclude<DateAccess, 'allowed'>, string>;

export interface AccessContext {
  today: DateKey;
  isPro: boolean;
  entries: EntryMap;
}

function getFreeWindowStart(today: DateKey): DateKey {
  return addDays(today, 1 - FREE_WINDOW_DAY_COUNT);
}

/** The earliest date that the user may view, add, edit or delete. */
export function getFirstAccessibleDate(today: DateKey, isPro: boolean): DateKey {
  return isPro ? MIN_DATE : getFreeWindowStart(today);
}

/** An existing entry after today stays editable: the user may have flown west since logging it. */
export function getDateAccess(date: DateKey, { today, isPro, entries }: AccessContext): DateAccess {
  if (date > today) {
    return entries[date] ? 'allowed' : 'future-date';
  }
  return isPro || date >= getFreeWindowStart(today) ? 'allowed' : 'pro-required';
}

/** A date that was accessible on `openedOn` stays so for an editor left open over midnight. */
export function getEditorAccess(
  date: DateKey,
  openedOn: DateKey,
  context: AccessContext,
): DateAccess {
  return getDateAccess(date, { ...context, today: openedOn }) === 'allowed'
    ? 'allowed'
    : getDateAccess(date, context);
}

/** The latest unlogged workday of the free window, otherwise today. */
export function suggestMissedDate(
  entries: EntryMap,
  settings: SettingsValues,
  today: DateKey,
): DateKey {
  const missedDates = listDates(getFreeWindowStart(today), FREE_WINDOW_DAY_COUNT).filter(
    date => isWorkday(settings, date) && !entries[date],
  );
  return missedDates.at(-1) ?? today;
}
