import {
  ASPECT_RATIOS,
  computeCropRects,
  PIECE_COUNTS,
  type SplitOptions,
} from './computeCropRects';
import type { ImageSize } from './imageSize';

const MAX_PIECE_COUNT = Math.max(...PIECE_COUNTS);

/** Returns the most pieces at the first ratio that fits; null when `image` is too short for both. */
export function getDefaultSplitOptions({ width, height }: ImageSize): SplitOptions | null {
  for (const aspectRatio of ASPECT_RATIOS) {
    const rects = computeCropRects({ width, height, aspectRatio, pieceCount: MAX_PIECE_COUNT });
    if (rects.length > 0) return { aspectRatio, pieceCount: rects.length };
  }
  return null;
}
