import { darkColors, lightColors, type ColorName } from './colors';

/** A stamp card looks the same in both schemes, like a printed card. */
export interface StampCardPalette {
  paper: string;
  ink: string;
  gift: string;
  onGift: string;
  stub: string;
  onStub: ColorName;
}

const collectingPalette: StampCardPalette = {
  paper: lightColors.brandDark,
  ink: lightColors.primaryContainer,
  gift: darkColors.accent,
  onGift: darkColors.onAccent,
  stub: lightColors.brand,
  onStub: 'white',
};

export const stampCardPalettes = {
  collecting: collectingPalette,
  reward: { ...collectingPalette, stub: darkColors.accent, onStub: 'black' },
  inactive: {
    paper: darkColors.surfaceMuted,
    ink: darkColors.text,
    gift: darkColors.text,
    onGift: darkColors.surfaceMuted,
    stub: lightColors.textMuted,
    onStub: 'white',
  },
} satisfies Record<string, StampCardPalette>;

/** A wrapped gift in a 100 × 100 view box, drawn with strokes. */
export const GIFT_PATH =
  'M30 42h40v11H30ZM34 53v18h32V53M50 42v29M50 42c-3-13-15-15-15-7c0 5 7 7 15 7c8 0 15-2 15-7c0-8-12-6-15 7';
