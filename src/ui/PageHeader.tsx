import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';
import { spacing, TEXT_PRESETS } from './tokens';

export interface PageHeaderProps {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  preset?: 'title' | 'subtitle';
}

export function PageHeader({ title, subtitle, action, preset = 'title' }: PageHeaderProps) {
  return (
    <View style={[layout.row, styles.header]}>
      <View style={layout.fill}>
        {title !== undefined && (
          <AppText role="heading" preset={preset}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText
            preset="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={TEXT_PRESETS.subtitle.maxScale}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
