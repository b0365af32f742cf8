import { getSliceRect, isWideImage, type CropRect } from './computeCropRects';
import type { ImageSize } from './imageSize';

/** In piece lengths. Without this limit, the pieces of a very long strip are too small to see. */
const MAX_VISIBLE_TRIM = 0.4;

/** All values are pixels of the source image. */
export interface CutLayout {
  /** The pieces, and the adjacent part of each trimmed end. */
  visibleRect: CropRect;
  /** The edges of the pieces, measured from the start of `visibleRect`. */
  cutOffsets: number[];
  startTrim: number;
  endTrim: number;
}

/** Describes `rects`, a result of `computeCropRects` for `image`, for the preview. */
export function computeCutLayout(image: ImageSize, rects: readonly CropRect[]): CutLayout {
  const imageLength = Math.max(image.width, image.height);
  const [firstRect] = rects;
  if (!firstRect) {
    const visibleRect = getSliceRect(image, 0, imageLength);
    return { visibleRect, cutOffsets: [], startTrim: 0, endTrim: 0 };
  }

  const pieceLength = isWideImage(image) ? firstRect.width : firstRect.height;
  const keptLength = rects.length * pieceLength;
  const startTrim = isWideImage(image) ? firstRect.originX : firstRect.originY;
  const visibleTrim = Math.min(startTrim, Math.floor(pieceLength * MAX_VISIBLE_TRIM));
  return {
    visibleRect: getSliceRect(image, startTrim - visibleTrim, keptLength + 2 * visibleTrim),
    cutOffsets: Array.from(
      { length: rects.length + 1 },
      (_, index) => visibleTrim + index * pieceLength,
    ),
    startTrim,
    endTrim: imageLength - keptLength - startTrim,
  };
}
