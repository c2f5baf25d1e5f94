import { formatInteger } from '../domain/countFormat';
import { useStoreState } from '../hooks/useAppStore';
import { useBalanceMin } from '../hooks/useBalanceMin';
import { StatPair } from '../ui/Stat';
import { createBalanceStat } from './Difference';

/** The number of stored days and their balance. */
export function TotalsCard() {
  const entries = useStoreState(state => state.entries);
  const balanceMin = useBalanceMin();
  return (
    <StatPair
      first={{ label: 'Days', value: formatInteger(Object.keys(entries).length) }}
      second={createBalanceStat('Balance', balanceMin)}
    />
  );
}
