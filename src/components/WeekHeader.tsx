import { StyleSheet, View } from 'react-native';
import { describeDifference, formatDifference } from '../domain/duration';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { getDifferenceColor } from './Difference';

interface WeekHeaderProps {
  title: string;
  detail?: string;
  diffMin: number;
}

export function WeekHeader({ title, detail, diffMin }: WeekHeaderProps) {
  const label = [title, detail, describeDifference(diffMin)].filter(Boolean).join(', ');
  return (
    <View accessible role="heading" aria-label={label} style={layout.spreadRow}>
      <View style={[layout.spreadRow, styles.titles]}>
        <AppText preset="bodyStrong">{title}</AppText>
        {detail !== undefined && (
          <AppText preset="secondary" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      <AppText preset="bodyStrong" color={getDifferenceColor(diffMin)}>
        {formatDifference(diffMin)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1, alignItems: 'baseline', justifyContent: 'flex-start', rowGap: 0 },
});
