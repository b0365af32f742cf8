import { configureFonts } from 'react-native-paper';

/** Each weight is its own family. On Android, `fontWeight` on a bundled font selects the system font. */
export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semiBold: 'IBMPlexSans_600SemiBold',
  figure: 'BarlowCondensed_600SemiBold',
  cover: 'BarlowCondensed_700Bold',
} as const;

interface TextVariant {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
  fontWeight: 'normal';
}

function defineVariant(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextVariant {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: 'normal' };
}

/** The display and headline variants are for figures; `labelSmall` is the uppercase label. */
export const fonts = {
  ...configureFonts({
    config: {
      displayLarge: defineVariant(fontFamilies.figure, 52, 60),
      displayMedium: defineVariant(fontFamilies.figure, 42, 50),
      displaySmall: defineVariant(fontFamilies.figure, 34, 40),
      headlineLarge: defineVariant(fontFamilies.figure, 28, 34),
      headlineMedium: defineVariant(fontFamilies.figure, 22, 27),
      headlineSmall: defineVariant(fontFamilies.semiBold, 21, 28),
      titleLarge: defineVariant(fontFamilies.semiBold, 20, 26),
      titleMedium: defineVariant(fontFamilies.semiBold, 16, 22),
      titleSmall: defineVariant(fontFamilies.medium, 14, 20),
      labelLarge: defineVariant(fontFamilies.semiBold, 14, 20),
      labelMedium: defineVariant(fontFamilies.semiBold, 12, 16),
      labelSmall: defineVariant(fontFamilies.semiBold, 11, 16, 0.8),
      bodyLarge: defineVariant(fontFamilies.regular, 16, 24),
      bodyMedium: defineVariant(fontFamilies.regular, 14, 20),
      bodySmall: defineVariant(fontFamilies.regular, 13, 18),
    },
  }),
  default: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 } as const,
};
