import { foldText } from '../../utils/text';

/** Folds recognized `lines` into one text with single spaces, plain hyphens and no empty line. */
export function joinFoldedLines(lines: readonly string[]): string {
  return foldText(lines.join('\n'))
    .replace(/[‐-―−]/g, '-')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();
}
