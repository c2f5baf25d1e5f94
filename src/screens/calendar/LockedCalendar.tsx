import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { useScheme } from '../../ui/SchemeProvider';
import { spacing } from '../../ui/tokens';
import { CalendarGrid } from './CalendarGrid';
import { gridStyles } from './gridStyles';
import { Triangle } from './Legend';

type SampleCell = 'surplus' | 'deficit' | 'unlogged' | 'weekend';

/** Decoration, not the user's data. */
const SAMPLE_ROWS: (SampleCell | null)[][] = [
  [null, null, 'surplus', 'surplus', 'deficit', 'weekend', 'weekend'],
  ['surplus', 'surplus', 'deficit', 'surplus', 'unlogged', 'weekend', 'weekend'],
  ['surplus', 'unlogged', 'surplus', 'surplus', 'deficit', 'surplus', 'weekend'],
  ['deficit', 'surplus', 'surplus', 'surplus', 'surplus', 'weekend', 'weekend'],
];

function SampleDay({ cell }: { cell: SampleCell }) {
  const { color } = useScheme();
  const cellStyles = {
    surplus: { backgroundColor: color.surplusTint },
    deficit: { backgroundColor: color.deficitTint },
    unlogged: [gridStyles.outlinedCell, { borderColor: color.outline }],
    weekend: { backgroundColor: color.fieldBackground },
  };
  return (
    <View style={[gridStyles.cell, cellStyles[cell], styles.sampleDay]}>
      {(cell === 'surplus' || cell === 'deficit') && <Triangle isSurplus={cell === 'surplus'} />}
    </View>
  );
}

export function LockedCalendar() {
  const { color } = useScheme();
  const { openUpgrade } = useAppNavigation();
  return (
    <Card>
      <View aria-hidden style={styles.preview}>
        <CalendarGrid rows={SAMPLE_ROWS} renderCell={cell => <SampleDay cell={cell} />} />
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Defs>
              <LinearGradient id="previewFade" x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0.35" stopColor={color.card} stopOpacity={0} />
                <Stop offset="0.97" stopColor={color.card} stopOpacity={1} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#previewFade)" />
          </Svg>
        </View>
      </View>
      <EmptyState
        glyph={Lock}
        title="See every month with Pro"
        message="Spot long days, short days and the ones you forgot to log."
      >
        <Button label="Upgrade" onPress={openUpgrade} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { marginHorizontal: -spacing.xs, marginBottom: -56 },
  sampleDay: { height: 48, justifyContent: 'center', paddingTop: 0 },
});
