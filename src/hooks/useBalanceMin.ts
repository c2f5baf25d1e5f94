import { useMemo } from 'react';
import { getBalanceMin } from '../domain/balance';
import { useStoreState } from './useAppStore';

export function useBalanceMin(): number {
  const entries = useStoreState(state => state.entries);
  const startingBalanceMin = useStoreState(state => state.settings?.startingBalanceMin ?? 0);
  return useMemo(() => getBalanceMin(startingBalanceMin, entries), [startingBalanceMin, entries]);
}
