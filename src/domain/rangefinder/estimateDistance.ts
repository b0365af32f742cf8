import type { Gravity } from '../camera/captureGeometry';
import type { ImageSize } from '../split/imageSize';

const MIN_PIXEL_HEIGHT = 20;

const FULL_FRAME_DIAGONAL_MM = 43.27;
const MAX_TILT_DEGREES = 10;

/** Returns the focal length in the unit of `imageSize`, the size of the unclipped camera image. */
export function computeFocalPixels(focalLength35mm: number, imageSize: ImageSize): number {
  return (focalLength35mm * Math.hypot(imageSize.width, imageSize.height)) / FULL_FRAME_DIAGONAL_MM;
}

/** Returns the distance in meters, or null when `pixelHeight` is below `MIN_PIXEL_HEIGHT`. */
export function estimateDistance(
  heightMeters: number,
  focalPixels: number,
  pixelHeight: number,
): number | null {
  return pixelHeight < MIN_PIXEL_HEIGHT ? null : (heightMeters * focalPixels) / pixelHeight;
}

/** True when the phone's long edge is over `MAX_TILT_DEGREES` from vertical, in any direction. */
export function isPhoneTilted({ x, y, z }: Gravity): boolean {
  const tiltDegrees = (Math.atan2(Math.hypot(x, z), -y) * 180) / Math.PI;
  return tiltDegrees > MAX_TILT_DEGREES;
}
