import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layout } from './layout';
import type { TextPresetName } from './tokens';

export interface RowContentProps extends PropsWithChildren {
  title: string;
  titlePreset?: TextPresetName;
  detail?: string;
  /** Sits at the end of the row, or below the text when large text leaves no room. */
  accessory?: ReactNode;
}

export function RowContent({
  title,
  titlePreset = 'rowTitle',
  detail,
  accessory,
  children,
}: RowContentProps) {
  return (
    <View style={[layout.fill, layout.spreadRow]}>
      <View style={styles.text}>
        <AppText preset={titlePreset}>{title}</AppText>
        {detail !== undefined && (
          <AppText preset="secondary" color="textSecondary">
            {detail}
          </AppText>
        )}
        {children}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 1 },
});
