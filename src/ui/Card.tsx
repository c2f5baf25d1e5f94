import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useScheme } from './SchemeProvider';
import { cornerRadius, spacing } from './tokens';

/** The card surface, for controls that are themselves a card. */
export function useCardStyle(): ViewStyle {
  const { color, shadow } = useScheme();
  return {
    backgroundColor: color.card,
    borderColor: color.divider,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: cornerRadius.card,
    boxShadow: shadow.card,
  };
}

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useCardStyle(), styles.card, style]} />;
}

/** A card of rows with separators between them. */
export function ListCard({ children }: PropsWithChildren) {
  const { color } = useScheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={useCardStyle()}>
      {/* An inner view clips the pressed rows, since clipping the card would cut its shadow. */}
      <View style={styles.clip}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.separator, { backgroundColor: color.divider }]} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
  clip: { borderRadius: cornerRadius.card, overflow: 'hidden' },
  separator: { height: StyleSheet.hairlineWidth, marginHorizontal: spacing.lg },
});
