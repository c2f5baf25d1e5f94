import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { useScheme } from './SchemeProvider';
import { cornerRadius, TONES, type Tone } from './tokens';

interface IconTileProps {
  glyph: Glyph;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ glyph, tone = 'accent', isLarge = false }: IconTileProps) {
  const { color } = useScheme();
  return (
    <View
      style={[
        styles.tile,
        isLarge && styles.large,
        { backgroundColor: color[TONES[tone].background] },
      ]}
    >
      <Icon glyph={glyph} color={TONES[tone].foreground} size={isLarge ? 30 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: cornerRadius.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 64, height: 64, borderRadius: cornerRadius.card },
});
