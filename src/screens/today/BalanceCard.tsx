import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBalanceColor } from '../../components/Difference';
import { getBalanceTrend, TREND_DAY_COUNT } from '../../domain/balance';
import { describeDifference, formatBalance } from '../../domain/duration';
import { useStoreState } from '../../hooks/useAppStore';
import { useBalanceMin } from '../../hooks/useBalanceMin';
import { AppText } from '../../ui/AppText';
import { Card, useCardStyle } from '../../ui/Card';
import { SlideIn } from '../../ui/SlideIn';
import { spacing, TEXT_PRESETS } from '../../ui/tokens';
import { TrendChart } from './TrendChart';

/** An upper bound on the mean character width of a balance in the bold system font, in em. */
const CHARACTER_WIDTH_EM = 0.58;

function formatStatus(balanceMin: number, changeMin: number): string {
  const signedStatus = balanceMin > 0 ? 'Ahead of your hours' : 'Behind your hours';
  const status = balanceMin === 0 ? 'Right on your hours' : signedStatus;
  return changeMin === 0
    ? status
    : `${status} · ${formatBalance(changeMin)} in ${TREND_DAY_COUNT} days`;
}

function BalanceLabel() {
  return (
    <AppText aria-hidden preset="label" color="textSecondary" isCentered>
      Flex balance
    </AppText>
  );
}

export function BalanceCard() {
  const balanceMin = useBalanceMin();
  const entries = useStoreState(state => state.entries);
  const today = useStoreState(state => state.today);
  const cardStyle = useCardStyle();
  const [cardWidth, setCardWidth] = useState<number | null>(null);

  const hasEntries = Object.keys(entries).length > 0;
  const { balancesMin, changeMin } = getBalanceTrend(balanceMin, entries, today);
  const balanceText = formatBalance(balanceMin);
  const color = getBalanceColor(balanceMin);
  const textWidth = (cardWidth ?? Infinity) - 2 * spacing.lg;
  const fontSize = Math.min(
    TEXT_PRESETS.display.style.fontSize,
    textWidth / (balanceText.length * CHARACTER_WIDTH_EM),
  );

  return (
    // A hidden screen reports a width of 0.
    <View
      style={cardStyle}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setCardWidth(nativeEvent.layout.width)
      }
    >
      <View style={[styles.summary, hasEntries && styles.summaryAboveChart]}>
        <BalanceLabel />
        <SlideIn
          key={balanceMin}
          distance={spacing.sm}
          accessible
          role="group"
          aria-label={`Flex balance, ${describeDifference(balanceMin)}`}
        >
          <AppText
            testID="flex-balance"
            preset="display"
            color={color}
            isCentered
            style={{ fontSize }}
          >
            {balanceText}
          </AppText>
        </SlideIn>
        <AppText preset="secondary" color="textSecondary" isCentered>
          {hasEntries ? formatStatus(balanceMin, changeMin) : 'Your balance starts here'}
        </AppText>
      </View>
      {hasEntries && <TrendChart values={balancesMin} width={cardWidth ?? 0} color={color} />}
    </View>
  );
}

export function BalanceUnavailableCard() {
  return (
    <Card style={styles.summary}>
      <BalanceLabel />
      <AppText preset="figure" color="textSecondary" isCentered>
        Balance unavailable
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs, paddingHorizontal: spacing.lg, paddingVertical: 20 },
  summaryAboveChart: { paddingBottom: 0 },
});
