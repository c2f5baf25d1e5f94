import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F5F8F9',
  card: '#FFFFFF',
  fieldBackground: '#EBF1F3',
  divider: '#DFE8EB',
  outline: '#74898F',
  text: '#0E1F26',
  textSecondary: '#4F646C',
  accent: '#00727A',
  accentTint: '#DDF4F5',
  accentFill: '#007C84',
  accentFillPressed: '#00666D',
  surplus: '#0B7737',
  surplusTint: '#DFF5E5',
  deficit: '#B92532',
  deficitTint: '#FDE5E5',
  dangerFill: '#C62B38',
  dangerFillPressed: '#A5202C',
  onFill: '#FFFFFF',
  toastBorder: '#DFE8EB',
  scrim: 'rgba(6, 20, 23, 0.5)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#061417',
  card: '#0F2024',
  fieldBackground: '#15292E',
  divider: '#22393F',
  outline: '#66828A',
  text: '#E7F2F3',
  textSecondary: '#9BB1B7',
  accent: '#35CDD3',
  accentTint: '#0D373C',
  accentFill: '#008189',
  accentFillPressed: '#006C73',
  surplus: '#74DF94',
  surplusTint: '#143824',
  deficit: '#FF9492',
  deficitTint: '#442227',
  dangerFill: '#D13844',
  dangerFillPressed: '#B22A36',
  onFill: '#FFFFFF',
  toastBorder: '#4A666D',
  scrim: 'rgba(0, 0, 0, 0.65)',
  transparent: 'transparent',
};

export interface Scheme {
  name: 'light' | 'dark';
  color: Record<ColorName, string>;
  shadow: { card?: string; floating: string };
}

export const SCHEMES: Record<Scheme['name'], Scheme> = {
  light: {
    name: 'light',
    color: LIGHT_COLORS,
    shadow: {
      card: '0 4px 12px rgba(14, 31, 38, 0.06)',
      floating: '0 6px 20px rgba(14, 31, 38, 0.14)',
    },
  },
  dark: { name: 'dark', color: DARK_COLORS, shadow: { floating: '0 6px 20px rgba(0, 0, 0, 0.5)' } },
};

/** Foreground and background pairs for badges, icon tiles and notices. */
export const TONES = {
  accent: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'textSecondary', background: 'fieldBackground' },
  positive: { foreground: 'surplus', background: 'surplusTint' },
  negative: { foreground: 'deficit', background: 'deficitTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const cornerRadius = {
  chip: 12,
  control: 16,
  card: 20,
  tabBar: 22,
  overlay: 24,
  round: 999,
} as const;

export const size = {
  target: 44,
  button: 52,
  tabBar: 66,
  maxContentWidth: 560,
  /** Kept free between a focused field and the keyboard, for the field's error message. */
  fieldErrorClearance: 80,
} as const;

export const animation = {
  durationMs: 240,
  pressScale: 0.97,
  pressSpring: { duration: 160, dampingRatio: 0.8 },
} as const;

interface TextPreset {
  style: TextStyle & { fontSize: number };
  /** The cap on the system text size. Text that is large, or sits in a fixed grid, grows less. */
  maxScale: number;
}

export const TEXT_PRESETS = {
  display: { style: { fontSize: 60, fontWeight: '700', letterSpacing: -1.5 }, maxScale: 1 },
  title: { style: { fontSize: 28, fontWeight: '700', letterSpacing: -0.5 }, maxScale: 1.4 },
  figure: { style: { fontSize: 26, fontWeight: '700', letterSpacing: -0.3 }, maxScale: 1.15 },
  subtitle: { style: { fontSize: 22, fontWeight: '700', letterSpacing: -0.3 }, maxScale: 1.5 },
  heading: { style: { fontSize: 17, fontWeight: '700' }, maxScale: 2 },
  button: { style: { fontSize: 16, fontWeight: '700' }, maxScale: 1.6 },
  chip: { style: { fontSize: 15, fontWeight: '500' }, maxScale: 1.4 },
  rowTitle: { style: { fontSize: 16, fontWeight: '500' }, maxScale: 2 },
  body: { style: { fontSize: 15, lineHeight: 21 }, maxScale: 2 },
  bodyStrong: { style: { fontSize: 15, fontWeight: '700' }, maxScale: 2 },
  secondary: { style: { fontSize: 13, lineHeight: 18 }, maxScale: 2 },
  secondaryStrong: { style: { fontSize: 13, lineHeight: 18, fontWeight: '700' }, maxScale: 2 },
  label: {
    style: { fontSize: 12, fontWeight: '700', letterSpacing: 0.5, textTransform: 'uppercase' },
    maxScale: 1.6,
  },
  gridNumber: { style: { fontSize: 14, fontWeight: '500' }, maxScale: 1.2 },
  grid: { style: { fontSize: 12 }, maxScale: 1.15 },
  gridStrong: { style: { fontSize: 12, fontWeight: '700' }, maxScale: 1.15 },
} as const satisfies Record<string, TextPreset>;

export type TextPresetName = keyof typeof TEXT_PRESETS;

/** A lower cap for text in a bar or field that cannot grow without hiding other content. */
export const COMPACT_MAX_SCALE = 1.4;
