import type { ImageSize } from './imageSize';

const MIN_PIECE_COUNT = 2;
export const PIECE_COUNTS = [MIN_PIECE_COUNT, 3, 4, 5, 6];

export const ASPECT_RATIOS = ['3:4', '3:5'] as const;
export type AspectRatio = (typeof ASPECT_RATIOS)[number];

const RATIO_TERMS: Record<AspectRatio, ImageSize> = {
  '3:4': { width: 3, height: 4 },
  '3:5': { width: 3, height: 5 },
};

export interface CropRect extends ImageSize {
  originX: number;
  originY: number;
}

export interface SplitOptions {
  pieceCount: number;
  aspectRatio: AspectRatio;
}

/** A wide image is split left to right; any other, top to bottom. A "length" is along that axis. */
export function isWideImage({ width, height }: ImageSize): boolean {
  return width > height;
}

function computePieceLength(image: ImageSize, aspectRatio: AspectRatio): number {
  const terms = RATIO_TERMS[aspectRatio];
  return isWideImage(image)
    ? Math.floor((image.height * terms.width) / terms.height)
    : Math.floor((image.width * terms.height) / terms.width);
}

/** Returns the part of `image` from `offset` to `offset + length` along its long axis. */
export function getSliceRect(image: ImageSize, offset: number, length: number): CropRect {
  return isWideImage(image)
    ? { originX: offset, originY: 0, width: length, height: image.height }
    : { originX: 0, originY: offset, width: image.width, height: length };
}

/**
 * Returns up to `pieceCount` adjacent portrait rectangles, centered in the image and in reading
 * order. The result is empty when fewer than two fit.
 */
export function computeCropRects({
  pieceCount,
  aspectRatio,
  ...image
}: ImageSize & SplitOptions): CropRect[] {
  const imageLength = Math.max(image.width, image.height);
  const pieceLength = computePieceLength(image, aspectRatio);
  if (pieceLength < 1) return [];

  const rectCount = Math.min(pieceCount, Math.floor(imageLength / pieceLength));
  if (rectCount < MIN_PIECE_COUNT) return [];

  const offset = Math.floor((imageLength - rectCount * pieceLength) / 2);
  return Array.from({ length: rectCount }, (_, index) =>
    getSliceRect(image, offset + index * pieceLength, pieceLength),
  );
}
