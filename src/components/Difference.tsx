import {
  describeDifference,
  describeDuration,
  formatDuration,
  formatBalance,
  formatDifference,
} from '../domain/duration';
import { Badge } from '../ui/Badge';
import type { StatProps } from '../ui/Stat';
import type { ColorName } from '../ui/tokens';

/** A balance of zero is green. */
export function getBalanceColor(balanceMin: number): ColorName {
  return balanceMin < 0 ? 'deficit' : 'surplus';
}

/** A difference of zero is neutral. */
export function getDifferenceColor(diffMin: number): ColorName {
  return diffMin === 0 ? 'text' : getBalanceColor(diffMin);
}

export function createBalanceStat(label: string, balanceMin: number): StatProps {
  return {
    label,
    value: formatBalance(balanceMin),
    valueText: describeDifference(balanceMin),
    color: getBalanceColor(balanceMin),
  };
}

export function createWorkedStat(workedMin: number): StatProps {
  return {
    label: 'Worked',
    value: formatDuration(workedMin),
    valueText: describeDuration(workedMin),
  };
}

export function createDifferenceStat(diffMin: number): StatProps {
  return {
    label: 'Difference',
    value: formatDifference(diffMin),
    valueText: describeDifference(diffMin),
    color: getDifferenceColor(diffMin),
  };
}

export function DifferenceBadge({ diffMin }: { diffMin: number }) {
  const signedTone = diffMin < 0 ? 'negative' : 'positive';
  return <Badge text={formatDifference(diffMin)} tone={diffMin === 0 ? 'neutral' : signedTone} />;
}
