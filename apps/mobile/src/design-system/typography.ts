export const fontAssets = {
  Inter_400Regular: require('../../assets/fonts/Inter_400Regular.ttf'),
  Inter_600SemiBold: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  Inter_700Bold: require('../../assets/fonts/Inter_700Bold.ttf'),
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

/** Devanagari vowel marks extend above and below the line heights that suit Latin text. */
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.55;

const FONT_WEIGHT_BY_FAMILY = {
  [fontFamilies.regular]: '400',
  [fontFamilies.semibold]: '600',
  [fontFamilies.bold]: '700',
} as const;

/** Inter has no Devanagari, and fallback glyphs lose its weight, so this uses the system font. */
export function getDevanagariFont(variant: TextVariant) {
  const { fontFamily, fontSize } = typography[variant];
  return {
    fontSize,
    fontWeight: FONT_WEIGHT_BY_FAMILY[fontFamily],
    lineHeight: Math.ceil(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
  };
}
