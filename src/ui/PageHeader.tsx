import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';
import { useScheme } from './SchemeProvider';
import { spacing, COMPACT_MAX_SCALE } from './tokens';

export interface PageHeaderProps {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  preset?: 'title' | 'subtitle';
  /** Draws the edge under which the content disappears. */
  isScrolled?: boolean;
}

export function PageHeader({
  title,
  subtitle,
  action,
  preset = 'title',
  isScrolled = false,
}: PageHeaderProps) {
  const { color } = useScheme();
  return (
    <View style={[styles.header, { borderColor: isScrolled ? color.divider : color.transparent }]}>
      <View style={[layout.column, layout.row]}>
        <View style={styles.titles}>
          {title !== undefined && (
            <AppText role="heading" preset={preset}>
              {title}
            </AppText>
          )}
          {subtitle !== undefined && (
            <AppText
              preset="secondary"
              color="textSecondary"
              numberOfLines={2}
              maxFontSizeMultiplier={COMPACT_MAX_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm, borderBottomWidth: 1 },
  titles: { flex: 1, paddingLeft: spacing.xs },
});
