import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { BUTTON_COLORS } from './Button';
import { PressableScale } from './PressableScale';
import { useScheme } from './SchemeProvider';
import { cornerRadius, size, spacing } from './tokens';

interface ChipProps {
  text: string;
  /** The accessible name. Defaults to `text`. */
  label?: string;
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  text,
  label = text,
  role = 'radio',
  isChecked,
  isDisabled = false,
  onPress,
  style,
}: ChipProps) {
  const { color } = useScheme();
  const { foreground, background, pressed } = BUTTON_COLORS[isChecked ? 'primary' : 'neutral'];
  return (
    <PressableScale
      role={role}
      label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { backgroundColor: color[isDisabled ? 'transparent' : background] },
        style,
      ]}
      pressedStyle={{ backgroundColor: color[pressed] }}
    >
      <AppText preset="chip" color={isDisabled ? 'textSecondary' : foreground} isCentered>
        {text}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: cornerRadius.chip,
  },
});
