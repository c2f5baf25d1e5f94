import { addDays, listDates, type DateKey } from './dateKey';
import { getDiffMin, getWorkedMin, type DayEntry, type EntryMap } from './entry';

export const TREND_DAY_COUNT = 14;

function sumDiffMin(entries: readonly DayEntry[]): number {
  return entries.reduce((totalMin, entry) => totalMin + getDiffMin(entry), 0);
}

export function getBalanceMin(startingBalanceMin: number, entries: EntryMap): number {
  let balanceMin = startingBalanceMin;
  // for-in avoids the array of Object.values, which takes longer to build than the sum.
  for (const date in entries) {
    balanceMin += getDiffMin(entries[date] as DayEntry);
  }
  return balanceMin;
}

function selectEntries(entries: EntryMap, dates: readonly DateKey[]): DayEntry[] {
  return dates.flatMap(date => entries[date] ?? []);
}

export interface PeriodSummary {
  workedMin: number;
  expectedMin: number;
  diffMin: number;
  loggedDays: number;
}

export function summarizeDates(entries: EntryMap, dates: readonly DateKey[]): PeriodSummary {
  const periodEntries = selectEntries(entries, dates);
  const workedMin = periodEntries.reduce((totalMin, entry) => totalMin + getWorkedMin(entry), 0);
  const diffMin = sumDiffMin(periodEntries);
  return { workedMin, expectedMin: workedMin - diffMin, diffMin, loggedDays: periodEntries.length };
}

export interface BalanceTrend {
  /** The balance before the period, then after each of its days. Ends at the current balance. */
  balancesMin: number[];
  changeMin: number;
}

export function getBalanceTrend(
  balanceMin: number,
  entries: EntryMap,
  today: DateKey,
): BalanceTrend {
  const dates = listDates(addDays(today, 1 - TREND_DAY_COUNT), TREND_DAY_COUNT);
  const changeMin = sumDiffMin(selectEntries(entries, dates));
  let runningMin = balanceMin - changeMin;
  const balancesMin = [runningMin];
  for (const date of dates) {
    const entry = entries[date];
    runningMin += entry ? getDiffMin(entry) : 0;
    balancesMin.push(runningMin);
  }
  return { balancesMin, changeMin };
}
