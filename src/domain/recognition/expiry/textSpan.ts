export interface TextSpan {
  start: number;
  /** Exclusive. */
  end: number;
  firstLineIndex: number;
  lastLineIndex: number;
}

function countLineBreaks(text: string): number {
  return text.split('\n').length - 1;
}

export function getMatchSpan(match: RegExpExecArray): TextSpan {
  const firstLineIndex = countLineBreaks(match.input.slice(0, match.index));
  return {
    start: match.index,
    end: match.index + match[0].length,
    firstLineIndex,
    lastLineIndex: firstLineIndex + countLineBreaks(match[0]),
  };
}

/** Counts the line breaks between two spans, in either order. */
export function getLineDistance(left: TextSpan, right: TextSpan): number {
  return Math.max(
    0,
    left.firstLineIndex - right.lastLineIndex,
    right.firstLineIndex - left.lastLineIndex,
  );
}

/** Returns the part of the line that precedes `span`. */
export function getLinePrefix(text: string, span: TextSpan): string {
  return text.slice(text.lastIndexOf('\n', span.start) + 1, span.start);
}
