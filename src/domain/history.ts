import { getWeekStart, type DateKey } from './dateKey';
import { getDiffMin, sortEntries, type DayEntry, type EntryMap } from './entry';

export interface HistoryWeek {
  weekStart: DateKey;
  /** The visible entries, newest first. */
  entries: DayEntry[];
  /** Covers the whole week, hidden entries included. */
  diffMin: number;
  hiddenCount: number;
}

export interface History {
  /** Newest first. A week without a visible entry is omitted. */
  weeks: HistoryWeek[];
  hiddenCount: number;
}

/** Entries before `firstVisibleDate` are counted, not listed. */
export function buildHistory(entries: EntryMap, firstVisibleDate: DateKey): History {
  const history: History = { weeks: [], hiddenCount: 0 };
  let week: HistoryWeek | undefined;
  for (const entry of sortEntries(entries).reverse()) {
    const isVisible = entry.date >= firstVisibleDate;
    if (!isVisible) {
      history.hiddenCount += 1;
    }
    if (!week || entry.date < week.weekStart) {
      if (!isVisible) {
        continue;
      }
      week = { weekStart: getWeekStart(entry.date), entries: [], diffMin: 0, hiddenCount: 0 };
      history.weeks.push(week);
    }
    week.diffMin += getDiffMin(entry);
    if (isVisible) {
      week.entries.push(entry);
    } else {
      week.hiddenCount += 1;
    }
  }
  return history;
}
