import type { CameraExposure } from '../camera/captureExif';

/** The illuminance of EV 0, for a flat sensor with the calibration constant C = 250. */
const LUX_AT_EV_ZERO = 2.5;

/** Returns the scene's exposure value at ISO 100. A higher camera `iso` means a darker scene. */
export function computeEv100({ fNumber, exposureSeconds, iso }: CameraExposure): number {
  return Math.log2(fNumber ** 2 / exposureSeconds) - Math.log2(iso / 100);
}

export function computeIncidentEv100(lux: number): number {
  return Math.log2(lux / LUX_AT_EV_ZERO);
}
