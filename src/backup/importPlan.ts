import { getFirstAccessibleDate, type AccessContext } from '../domain/access';
import { getDiffMin, hasEqualValues, type EntryMap } from '../domain/entry';
import { hasEqualSettings, type SettingsValues } from '../domain/settings';
import type { Backup, ImportedDay } from './backup';

export type ImportSource = 'phone' | 'file';

export type ImportedDays = Pick<Backup, 'days' | 'hasNotes'>;

export interface ImportPlan {
  newDays: ImportedDay[];
  differingDays: ImportedDay[];
  identicalCount: number;
  /** Differing days that only Pro may replace. */
  lockedCount: number;
}

export function planImport(
  backup: ImportedDays,
  { entries, today, isPro }: AccessContext,
): ImportPlan {
  const firstAccessibleDate = getFirstAccessibleDate(today, isPro);
  const plan: ImportPlan = { newDays: [], differingDays: [], identicalCount: 0, lockedCount: 0 };
  for (const day of backup.days) {
    const stored = entries[day.values.date];
    if (!stored) {
      plan.newDays.push(day);
      continue;
    }
    // A file without a note column must not erase the phone's note.
    const values = backup.hasNotes ? day.values : { ...day.values, note: stored.note };
    if (hasEqualValues(stored, values)) {
      plan.identicalCount += 1;
    } else {
      plan.differingDays.push({ ...day, values });
      plan.lockedCount += stored.date < firstAccessibleDate ? 1 : 0;
    }
  }
  return plan;
}

export function isProRequired(plan: ImportPlan, conflictSource: ImportSource): boolean {
  return conflictSource === 'file' && plan.lockedCount > 0;
}

export function isSettingsChange(imported: SettingsValues, stored: SettingsValues | null): boolean {
  return stored === null || !hasEqualSettings(stored, imported);
}

export function selectDaysToWrite(plan: ImportPlan, conflictSource: ImportSource): ImportedDay[] {
  return conflictSource === 'file' ? [...plan.newDays, ...plan.differingDays] : plan.newDays;
}

/** How much writing `days` over `entries` changes the balance. */
export function getBalanceChangeMin(days: readonly ImportedDay[], entries: EntryMap): number {
  return days.reduce((totalMin, { values }) => {
    const stored = entries[values.date];
    return totalMin + getDiffMin(values) - (stored ? getDiffMin(stored) : 0);
  }, 0);
}
