import { SCHEMES, TONES } from './tokens';

const SURFACES = ['background', 'card', 'fieldBackground'];
const TINTS = ['accentTint', 'surplusTint', 'deficitTint'];

const combine = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));

const TEXT_PAIRS = [
  ...combine(['text', 'textSecondary', 'accent', 'surplus', 'deficit'], SURFACES),
  ...combine(['text', 'textSecondary'], TINTS),
  ...combine(['onFill'], ['accentFill', 'accentFillPressed', 'dangerFill', 'dangerFillPressed']),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['text', 'divider'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(SCHEMES))('$name scheme', ({ color }) => {
  test.each(TEXT_PAIRS)('%s on %s reaches WCAG AA', (foreground, background) => {
    expect(getContrastRatio(color[foreground], color[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('field outlines reach 3:1 on cards', () => {
    expect(getContrastRatio(color.outline, color.card)).toBeGreaterThanOrEqual(3);
  });
});
