import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { useScheme } from './SchemeProvider';
import { cornerRadius, spacing, TONES, type Tone } from './tokens';

export function Badge({ text, tone }: { text: string; tone: Tone }) {
  const { color } = useScheme();
  return (
    <View style={[styles.badge, { backgroundColor: color[TONES[tone].background] }]}>
      <AppText preset="secondaryStrong" color={TONES[tone].foreground}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: cornerRadius.round, paddingHorizontal: 10, paddingVertical: spacing.xs },
});
