import { StyleSheet } from 'react-native';
import { BUTTON_COLORS } from './Button';
import { Icon, type Glyph } from './Icon';
import { PressableScale } from './PressableScale';
import { useScheme } from './SchemeProvider';
import { cornerRadius, size } from './tokens';

interface RoundButtonProps {
  label: string;
  glyph: Glyph;
  onPress: () => void;
  variant?: 'primary' | 'neutral' | 'plain';
  isDisabled?: boolean;
}

export function RoundButton({
  label,
  glyph,
  onPress,
  variant = 'neutral',
  isDisabled = false,
}: RoundButtonProps) {
  const { color } = useScheme();
  const { foreground, background, pressed } = BUTTON_COLORS[variant];
  return (
    <PressableScale
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: color[background] }]}
      pressedStyle={{ backgroundColor: color[pressed] }}
    >
      <Icon glyph={glyph} color={isDisabled ? 'divider' : foreground} size={22} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: cornerRadius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
