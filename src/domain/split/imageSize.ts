import { MAX_IMAGE_PIXELS } from '../limits';

export interface ImageSize {
  width: number;
  height: number;
}

export type DecodeError = 'unreadable' | 'tooLarge';

/** Checks the size that the picker reports. It is not positive for a format that cannot be decoded. */
export function findDecodeError({ width, height }: ImageSize): DecodeError | null {
  if (width <= 0 || height <= 0) return 'unreadable';
  return width * height > MAX_IMAGE_PIXELS ? 'tooLarge' : null;
}

/** Scales `size` down, never up, to whole pixels within both limits. */
export function reduceImageSize(
  { width, height }: ImageSize,
  maxLongSide: number,
  maxShortSide = maxLongSide,
): ImageSize {
  const scale = Math.min(
    1,
    maxLongSide / Math.max(width, height),
    maxShortSide / Math.min(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
