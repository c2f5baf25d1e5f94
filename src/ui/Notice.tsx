import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { useScheme } from './SchemeProvider';
import { cornerRadius, spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';

export function Notice({ message }: { message: string }) {
  const { color } = useScheme();
  useAnnouncement(message);
  return (
    <View role="status" style={[styles.notice, { backgroundColor: color.accentTint }]}>
      <Icon glyph={Info} color="accent" size={18} />
      <AppText preset="secondary" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: cornerRadius.control,
  },
});
