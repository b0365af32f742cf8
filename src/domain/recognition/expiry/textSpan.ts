/** A range of character indexes; `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export function getMatchSpan(match: RegExpExecArray): TextSpan {
  return { start: match.index, end: match.index + match[0].length };
}

/** Counts the line breaks of `text` between two spans, in either order. */
export function getLineDistance(text: string, left: TextSpan, right: TextSpan): number {
  const gap = text.slice(Math.min(left.end, right.end), Math.max(left.start, right.start));
  return gap.split('\n').length - 1;
}
