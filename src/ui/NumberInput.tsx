import { useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { useScheme } from './SchemeProvider';
import { cornerRadius, size, spacing, TEXT_PRESETS, COMPACT_MAX_SCALE } from './tokens';

interface NumberInputProps {
  /** The accessible name. */
  label: string;
  unit: string;
  value: string;
  onChange: (text: string) => void;
  isInvalid: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Passes text on unfiltered: pasting and Android keyboards bypass the number pad. */
export function NumberInput({ label, unit, value, onChange, isInvalid, style }: NumberInputProps) {
  const scheme = useScheme();
  const { color } = scheme;
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? color.accent : color.outline;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.box,
        isInvalid
          ? { borderColor: color.deficit, backgroundColor: color.deficitTint }
          : { borderColor: validBorderColor },
        style,
      ]}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder="0"
        placeholderTextColor={color.textSecondary}
        inputMode="numeric"
        returnKeyType="done"
        keyboardAppearance={scheme.name}
        selectTextOnFocus
        maxFontSizeMultiplier={COMPACT_MAX_SCALE}
        style={[styles.input, TEXT_PRESETS.heading.style, { color: color.text }]}
      />
      <AppText
        aria-hidden
        preset="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={COMPACT_MAX_SCALE}
      >
        {unit}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: cornerRadius.control,
  },
  input: { flex: 1, minWidth: size.target, minHeight: size.target, padding: 0, textAlign: 'right' },
});
