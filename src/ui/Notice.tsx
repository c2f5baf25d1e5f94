import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { useScheme } from './SchemeProvider';
import { cornerRadius, spacing, TONES } from './tokens';
import { useAnnouncement } from './useAnnouncement';

export function Notice({ message, isError = false }: { message: string; isError?: boolean }) {
  const { color } = useScheme();
  const tone = TONES[isError ? 'negative' : 'accent'];
  useAnnouncement(message);
  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: color[tone.background] }]}
    >
      <Icon glyph={isError ? CircleAlert : Info} color={tone.foreground} size={18} />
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
