import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { layout } from './layout';
import { PressableScale } from './PressableScale';
import { useScheme } from './SchemeProvider';
import { cornerRadius, size, spacing, type ColorName } from './tokens';

export const BUTTON_COLORS = {
  primary: { foreground: 'onFill', background: 'accentFill', pressed: 'accentFillPressed' },
  danger: { foreground: 'onFill', background: 'dangerFill', pressed: 'dangerFillPressed' },
  tinted: { foreground: 'accent', background: 'accentTint', pressed: 'fieldBackground' },
  neutral: { foreground: 'text', background: 'fieldBackground', pressed: 'divider' },
  plain: { foreground: 'accent', background: 'transparent', pressed: 'accentTint' },
  plainDanger: { foreground: 'deficit', background: 'transparent', pressed: 'deficitTint' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  glyph?: Glyph;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { color } = useScheme();
  const variantColors = BUTTON_COLORS[variant];
  const isPlain = variantColors.background === 'transparent';
  const foreground = isDisabled ? 'textSecondary' : variantColors.foreground;
  const background = isDisabled && !isPlain ? 'fieldBackground' : variantColors.background;
  return (
    <PressableScale
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isPlain && styles.plain,
        { backgroundColor: color[background] },
        style,
      ]}
      pressedStyle={{ backgroundColor: color[variantColors.pressed] }}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color[foreground]} />
      ) : (
        glyph && <Icon glyph={glyph} color={foreground} />
      )}
      <AppText preset="button" color={foreground} isCentered style={layout.shrink}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.control,
  },
  plain: { minHeight: size.target },
});
