import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { spacing, type Tone } from './tokens';

interface EmptyStateProps extends PropsWithChildren {
  glyph: Glyph;
  tone?: Tone;
  title: string;
  message: string;
}

/** An empty, locked or error state. `children` are its buttons. */
export function EmptyState({ glyph, tone, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <IconTile glyph={glyph} tone={tone} isLarge />
        <AppText role="heading" preset="subtitle" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  title: { marginTop: spacing.sm },
});
