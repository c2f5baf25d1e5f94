import { useMemo } from 'react';
import { getDateRange, type DateRange } from '../domain/dateKey';
import { useStoreState } from './useAppStore';

/** The first and last logged date, or null if nothing is logged. */
export function useLoggedRange(): DateRange | null {
  const entries = useStoreState(state => state.entries);
  return useMemo(() => getDateRange(Object.keys(entries)), [entries]);
}
