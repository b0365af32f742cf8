import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palettes';
import { fonts } from './typography';

export type AppTheme = MD3Theme & { colors: Palette };

/** Overrides every Material 3 color of `baseTheme`, so that none of Paper's defaults shows. */
function createTheme(baseTheme: MD3Theme, palette: Palette, inversePalette: Palette): AppTheme {
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...palette,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.warning,
      onTertiary: palette.warningContainer,
      tertiaryContainer: palette.accent,
      onTertiaryContainer: palette.onAccent,
      onBackground: palette.onSurface,
      onError: palette.surface,
      onErrorContainer: palette.error,
      inverseSurface: inversePalette.surfaceVariant,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.raisedSurface,
        level3: palette.raisedSurface,
        level4: palette.raisedSurface,
        level5: palette.raisedSurface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette, darkPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette, lightPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
