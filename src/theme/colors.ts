/** Colours that are identical in both schemes: QR codes, the camera, overlays on photos, the brand. */
const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  scrim: '#000000',
  brand: '#296C24',
  brandDark: '#1A4A17',
  errorDark: '#93000A',
  brandLight: '#72B866',
  brandPeach: '#FFDCC6',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8F9F8',
  surface: '#FFFFFF',
  surfaceMuted: '#F0F1F0',
  border: '#E1E3E2',
  borderStrong: '#757777',
  text: '#191C1C',
  textSecondary: '#454747',
  textMuted: '#5C5F5E',
  primary: '#296C24',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF3D5',
  onPrimaryContainer: '#0A530C',
  accent: '#944A00',
  onAccent: '#FFFFFF',
  accentContainer: '#FFEDE4',
  onAccentContainer: '#713700',
  favourite: '#983F6A',
  error: '#BA1A1A',
  onError: '#FFFFFF',
  errorContainer: '#FFDAD6',
  onErrorContainer: '#BA1A1A',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#191C1C',
  surface: '#2E3131',
  surfaceMuted: '#454747',
  border: '#454747',
  borderStrong: '#AAABAB',
  text: '#E1E3E2',
  textSecondary: '#C5C7C6',
  textMuted: '#C5C7C6',
  primary: '#90D882',
  onPrimary: '#003A03',
  primaryContainer: '#21451E',
  onPrimaryContainer: '#ABF59B',
  accent: '#FFB784',
  onAccent: '#4F2500',
  accentContainer: '#4F2500',
  onAccentContainer: '#FFB784',
  favourite: '#FFB0D0',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#690005',
  onErrorContainer: '#FFB4AB',
};

/** From the top of a photo downwards. */
export const PHOTO_SCRIM_GRADIENT = ['rgba(0, 0, 0, 0.45)', 'rgba(0, 0, 0, 0)'] as const;
