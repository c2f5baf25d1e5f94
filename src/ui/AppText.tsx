import { StyleSheet, Text, type TextProps } from 'react-native';
import { useScheme } from './SchemeProvider';
import { TEXT_PRESETS, type ColorName, type TextPresetName } from './tokens';

interface AppTextProps extends TextProps {
  preset?: TextPresetName;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  preset = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const scheme = useScheme();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_PRESETS[preset].maxScale}
      {...props}
      style={[
        styles.text,
        TEXT_PRESETS[preset].style,
        { color: scheme.color[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
