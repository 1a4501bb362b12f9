import { darkColors, lightColors, type ColorName } from './colors';

function computeLuminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstHex: string, secondHex: string): number {
  const luminances = [firstHex, secondHex].map((hex) => computeLuminance(hex) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = ['text', 'textSecondary', 'textMuted', 'primary', 'accent', 'error'] as const;
const SURFACE_COLORS = ['background', 'surface', 'surfaceMuted'] as const;

const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACE_COLORS.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onAccent', 'accent'],
  ['onAccentContainer', 'accentContainer'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['white', 'brand'],
  ['white', 'brandDark'],
  ['white', 'errorDark'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])(
  'every %s text colour has a contrast ratio of at least 4.5 on its background',
  (_scheme, colors) => {
    const failingPairs = COLOR_PAIRS.filter(
      ([text, background]) => computeContrastRatio(colors[text], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
