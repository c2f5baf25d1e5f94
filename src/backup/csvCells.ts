import { MINUTES_PER_HOUR } from '../domain/duration';

const TIME_24_HOUR = /^(\d\d?):([0-5]\d)(?::00)?$/;
const TIME_12_HOUR = /^(0?[1-9]|1[0-2])(?::([0-5]\d)(?::00)?)?\s?([ap])\.?\s?m\.?$/i;
/** At most two decimals, so that 1.000 and 1,000 are not read as 1. */
const WHOLE_NUMBER = /^\+?(\d+)(?:[.,]00?)?$/;

/** Returns minutes since midnight, or null. The entry rules check the range. */
export function parseTimeCell(cellText: string): number | null {
  const match24 = TIME_24_HOUR.exec(cellText);
  if (match24) {
    return Number(match24[1]) * MINUTES_PER_HOUR + Number(match24[2]);
  }
  const match12 = TIME_12_HOUR.exec(cellText);
  if (match12) {
    const hours = (Number(match12[1]) % 12) + (match12[3]?.toLowerCase() === 'p' ? 12 : 0);
    return hours * MINUTES_PER_HOUR + Number(match12[2] ?? 0);
  }
  return null;
}

export function parseMinutesCell(cellText: string): number | null {
  const match = WHOLE_NUMBER.exec(cellText);
  return match ? Number(match[1]) : null;
}
