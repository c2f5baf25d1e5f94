import { formatCount, formatInteger } from './countFormat';
import { padTwoDigits } from './dateKey';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

const MINUS_SIGN = '\u2212';

/** Splits the absolute value of `durationMin`. */
export function splitDuration(durationMin: number): { hours: number; minutes: number } {
  const absoluteMin = Math.abs(durationMin);
  return {
    hours: Math.floor(absoluteMin / MINUTES_PER_HOUR),
    minutes: absoluteMin % MINUTES_PER_HOUR,
  };
}

function formatSign(durationMin: number): string {
  return durationMin < 0 ? MINUS_SIGN : '+';
}

/** "7h 30m", without a sign. */
export function formatDuration(durationMin: number): string {
  const { hours, minutes } = splitDuration(durationMin);
  return `${formatInteger(hours)}h ${padTwoDigits(minutes)}m`;
}

/** Always signed: "+0h 00m". */
export function formatBalance(balanceMin: number): string {
  return formatSign(balanceMin) + formatDuration(balanceMin);
}

/** Signed unless zero: "0h 00m". */
export function formatDifference(diffMin: number): string {
  return diffMin === 0 ? formatDuration(0) : formatBalance(diffMin);
}

/** "7:30", without a sign. */
export function formatCompactDuration(durationMin: number): string {
  const { hours, minutes } = splitDuration(durationMin);
  return `${hours}:${padTwoDigits(minutes)}`;
}

/** "+0:45", signed unless zero. */
export function formatCompactDifference(diffMin: number): string {
  return (diffMin === 0 ? '' : formatSign(diffMin)) + formatCompactDuration(diffMin);
}

export function formatBreak(breakMin: number): string {
  return breakMin === 0 ? 'no\u00A0break' : `${breakMin}m\u00A0break`;
}

/** For screen readers: "3 hours 25 minutes". */
export function describeDuration(durationMin: number): string {
  const { hours, minutes } = splitDuration(durationMin);
  if (hours === 0) {
    return formatCount(minutes, 'minute');
  }
  return formatCount(hours, 'hour') + (minutes === 0 ? '' : ` ${formatCount(minutes, 'minute')}`);
}

/** For screen readers: "3 hours 25 minutes ahead". */
export function describeDifference(diffMin: number): string {
  if (diffMin === 0) {
    return 'right on your hours';
  }
  return `${describeDuration(diffMin)} ${diffMin > 0 ? 'ahead' : 'behind'}`;
}
