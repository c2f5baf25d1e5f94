import { formatTimeRange } from '../domain/clockTime';
import { formatLongDate } from '../domain/dateFormat';
import type { DateKey } from '../domain/dateKey';
import {
  describeDifference,
  describeDuration,
  formatBreak,
  formatDuration,
} from '../domain/duration';
import {
  getDiffMin,
  getWorkedMin,
  getWorkHours,
  type EntryValues,
  type WorkHours,
} from '../domain/entry';

/** "09:00–17:00 · 30m break" */
export function formatWorkHours(
  { startMin, endMin, breakMin }: WorkHours,
  uses24HourClock: boolean,
): string {
  return `${formatTimeRange(startMin, endMin, uses24HourClock)} · ${formatBreak(breakMin)}`;
}

export function formatEntrySummary(
  entry: EntryValues,
  uses24HourClock: boolean,
): { title: string; detail: string } {
  const hours = getWorkHours(entry);
  if (!hours) {
    return { title: 'Flex day off', detail: 'Taken from your balance' };
  }
  return {
    title: formatTimeRange(hours.startMin, hours.endMin, uses24HourClock),
    detail: `${formatDuration(getWorkedMin(hours))} worked · ${formatBreak(hours.breakMin)}`,
  };
}

/** For screen readers: "Monday 18 January, 8 hours worked, 30 minutes ahead". */
export function describeDay(date: DateKey, entry: EntryValues | undefined, today: DateKey): string {
  const dateText = formatLongDate(date, today);
  if (!entry) {
    return date > today ? dateText : `${dateText}, not logged`;
  }
  const workText = getWorkHours(entry)
    ? `${describeDuration(getWorkedMin(entry))} worked`
    : 'flex day off';
  return `${dateText}, ${workText}, ${describeDifference(getDiffMin(entry))}`;
}
