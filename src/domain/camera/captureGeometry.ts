import { clampNumber } from '../../utils/numbers';
import type { CropRect } from '../split/computeCropRects';
import type { ImageSize } from '../split/imageSize';

/** A position as fractions of the width and the height, from the top left corner. */
export interface RelativePoint {
  x: number;
  y: number;
}

/** Points to the ground, in g. x is toward the screen's right, y toward its top, z toward the user. */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

/** The clockwise rotation that turns an upright capture into what the portrait viewfinder showed. */
export type RotationDegrees = 0 | 90 | 180 | 270;

export const UPRIGHT_GRAVITY: Gravity = { x: 0, y: -1, z: 0 };

const UPSIDE_DOWN_MIN_GRAVITY = 0.5;

/** The capture's size tells portrait from landscape, and `gravity` tells which edge is down. */
export function computeRotationDegrees(uprightSize: ImageSize, gravity: Gravity): RotationDegrees {
  if (uprightSize.width > uprightSize.height) return gravity.x > 0 ? 270 : 90;
  return gravity.y > UPSIDE_DOWN_MIN_GRAVITY ? 180 : 0;
}

function undoRotation({ x, y }: RelativePoint, rotationDegrees: RotationDegrees): RelativePoint {
  switch (rotationDegrees) {
    case 0:
      return { x, y };
    case 90:
      return { x: y, y: 1 - x };
    case 180:
      return { x: 1 - x, y: 1 - y };
    case 270:
      return { x: 1 - y, y: x };
  }
}

/**
 * Returns the square of `capture` around `viewPoint`, moved inside the image where necessary.
 * `relativeSide` is a fraction of the image's short side.
 */
export function mapViewPointToRegion(
  viewPoint: RelativePoint,
  relativeSide: number,
  capture: ImageSize & { rotationDegrees: RotationDegrees },
): CropRect {
  const { width, height, rotationDegrees } = capture;
  const center = undoRotation(viewPoint, rotationDegrees);
  const side = Math.ceil(relativeSide * Math.min(width, height));
  return {
    originX: clampNumber(Math.round(center.x * width - side / 2), 0, width - side),
    originY: clampNumber(Math.round(center.y * height - side / 2), 0, height - side),
    width: side,
    height: side,
  };
}

export function rotateSize(
  { width, height }: ImageSize,
  rotationDegrees: RotationDegrees,
): ImageSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}
