import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { useScheme } from '../../ui/SchemeProvider';
import { spacing } from '../../ui/tokens';

/** Tells surplus from deficit without colour. */
export function Triangle({ isSurplus }: { isSurplus: boolean }) {
  const { color } = useScheme();
  return (
    <Svg width={8} height={10}>
      <Path
        d={isSurplus ? 'M4 2 L7.5 8 H0.5 Z' : 'M4 8 L7.5 2 H0.5 Z'}
        fill={isSurplus ? color.surplus : color.deficit}
      />
    </Svg>
  );
}

function LegendItem({ text, children }: PropsWithChildren<{ text: string }>) {
  return (
    <View style={[layout.row, styles.item]}>
      {children}
      <AppText preset="secondary" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

export function Legend() {
  const { color } = useScheme();
  return (
    <View aria-hidden style={[layout.wrapRow, styles.legend]}>
      <LegendItem text="Surplus">
        <Triangle isSurplus />
      </LegendItem>
      <LegendItem text="Deficit">
        <Triangle isSurplus={false} />
      </LegendItem>
      <LegendItem text="Not logged">
        <View style={[styles.outline, { borderColor: color.outline }]} />
      </LegendItem>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: spacing.lg, rowGap: spacing.xs },
  item: { gap: 6 },
  outline: {
    width: 12,
    height: 12,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: spacing.xs,
  },
});
