import { darkPalette, lightPalette } from '../../palettes';

export const lightIllustrationColors = {
  disc: lightPalette.primaryContainer,
  /** Thin lines that lie directly on the disc. */
  line: lightPalette.primary,
  amber: lightPalette.accent,
  blue: lightPalette.primary,
  sky: '#9CC7F5',
  ink: '#16202B',
  /** Dark parts that lie directly on the disc. They are silver in the dark theme. */
  metal: '#16202B',
  paper: '#FFFFFF',
  rule: '#C3CEDB',
  film: '#80542F',
  red: '#D65A3E',
  green: '#2E8B6A',
};

export type IllustrationColors = typeof lightIllustrationColors;

export const darkIllustrationColors: IllustrationColors = {
  ...lightIllustrationColors,
  disc: darkPalette.primaryContainer,
  line: darkPalette.primary,
  blue: '#3D7CBD',
  metal: '#A9B6C6',
  paper: '#E8ECF1',
  rule: '#B0BDCC',
  film: '#A36E3F',
  red: '#E2705A',
  green: '#3AA07C',
};
