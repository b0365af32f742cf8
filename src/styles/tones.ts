import type { Palette } from './palettes';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export function getToneColors(colors: Palette, tone: Tone): { background: string; text: string } {
  switch (tone) {
    case 'neutral':
      return { background: colors.surfaceVariant, text: colors.onSurfaceVariant };
    case 'primary':
      return { background: colors.primaryContainer, text: colors.onPrimaryContainer };
    default:
      return { background: colors[`${tone}Container`], text: colors[tone] };
  }
}
