import type { TextStyle } from 'react-native';

/** One font file per weight. Android ignores `fontWeight` on a single-weight font, so never set it. */
export const fontFamilies = {
  heading: 'Epilogue_700Bold',
  headingHeavy: 'Epilogue_800ExtraBold',
  body: 'BeVietnamPro_400Regular',
  bodyStrong: 'BeVietnamPro_600SemiBold',
} as const;

const { heading, headingHeavy, body, bodyStrong } = fontFamilies;

export const typography = {
  display: { fontFamily: headingHeavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  headline: { fontFamily: heading, fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
  title: { fontFamily: headingHeavy, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: heading, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  subheading: { fontFamily: heading, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: body, fontSize: 16, lineHeight: 24 },
  labelLarge: { fontFamily: bodyStrong, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: body, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: bodyStrong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: body, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: bodyStrong, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: bodyStrong,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  code: { fontFamily: bodyStrong, fontSize: 24, lineHeight: 32, letterSpacing: 4 },
  tabLabel: { fontFamily: bodyStrong, fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text inputs omit `lineHeight`, which misaligns single-line text on iOS. */
export const inputTypography: TextStyle = { fontFamily: body, fontSize: 16 };
