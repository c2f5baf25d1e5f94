import { padTwoDigits } from './dateKey';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, splitDuration } from './duration';

/** `HH:mm`, as settings and files store it. 1440 is "24:00". */
export function serializeClockTime(timeMin: number): string {
  const { hours, minutes } = splitDuration(timeMin);
  return `${padTwoDigits(hours)}:${padTwoDigits(minutes)}`;
}

/** Returns NaN unless `text` is `HH:mm`. The entry rules reject NaN and check the range. */
export function parseClockTime(text: string): number {
  const match = /^(\d\d):([0-5]\d)$/.exec(text);
  return match ? Number(match[1]) * MINUTES_PER_HOUR + Number(match[2]) : NaN;
}

/** An end time of 00:00 is the midnight that ends the day. */
export function normalizeEndMin(timeMin: number): number {
  return timeMin === 0 ? MINUTES_PER_DAY : timeMin;
}

/** 1440 is "24:00" on both clocks, since "12:00 AM" would read as the start of the day. */
export function formatClockTime(timeMin: number, uses24HourClock: boolean): string {
  if (uses24HourClock || timeMin === MINUTES_PER_DAY) {
    return serializeClockTime(timeMin);
  }
  const { hours, minutes } = splitDuration(timeMin);
  return `${((hours + 11) % 12) + 1}:${padTwoDigits(minutes)}\u00A0${hours < 12 ? 'AM' : 'PM'}`;
}

export function formatTimeRange(
  startMin: number,
  endMin: number,
  uses24HourClock: boolean,
): string {
  return `${formatClockTime(startMin, uses24HourClock)}–${formatClockTime(endMin, uses24HourClock)}`;
}
