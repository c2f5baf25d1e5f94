import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useScheme } from './SchemeProvider';
import type { ColorName } from './tokens';

export type Glyph = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

interface GlyphViewProps {
  glyph: Glyph;
  color: ColorName;
  size?: number;
}

/** Decorative: the text beside it, or its control's label, carries the meaning. */
export function Icon({ glyph: GlyphComponent, color, size = 20 }: GlyphViewProps) {
  const scheme = useScheme();
  return (
    <View aria-hidden>
      <GlyphComponent color={scheme.color[color]} size={size} strokeWidth={2} />
    </View>
  );
}
