import type { Reciprocity } from '../../catalog/types';
import type { ExposureSolution, Priority } from './equivalentExposures';
import {
  computeShutterSeconds,
  formatShutter,
  getApertureStop,
  getNominalSeconds,
  type ExposureStop,
} from './exposureScales';
import { computeReciprocityCorrection, type ReciprocityCorrection } from './reciprocity';

const MAX_BULB_SECONDS = 3600;

/** The settings to use on the camera, after any reciprocity correction. */
export interface Recommendation {
  fNumber: number;
  exposureSeconds: number;
  /** The time before the correction. */
  meteredSeconds: number;
  /** `none` also when the correction is too small to change a setting. */
  correctionKind: ReciprocityCorrection['kind'];
}

function applyCorrection(
  fNumber: number,
  meteredSeconds: number,
  correction: ReciprocityCorrection,
): Recommendation {
  const metered = { fNumber, exposureSeconds: meteredSeconds, meteredSeconds };
  switch (correction.kind) {
    case 'time':
      return formatShutter(correction.correctedSeconds) === formatShutter(meteredSeconds)
        ? { ...metered, correctionKind: 'none' }
        : { ...metered, correctionKind: 'time', exposureSeconds: correction.correctedSeconds };
    case 'aperture': {
      const correctedFNumber = getApertureStop(fNumber / Math.SQRT2 ** correction.stops).value;
      const correctionKind = correctedFNumber === fNumber ? 'none' : 'aperture';
      return { ...metered, correctionKind, fNumber: correctedFNumber };
    }
    default:
      return { ...metered, correctionKind: correction.kind };
  }
}

/** Returns null when `solution` is out of range, unless a Bulb time of up to an hour covers it. */
export function recommendExposure(
  solution: ExposureSolution,
  fixed: { priority: Priority; stop: ExposureStop },
  reciprocity: Reciprocity | null,
): Recommendation | null {
  if (solution.status === 'inRange') {
    const { aperture, shutter } = solution;
    const correction = computeReciprocityCorrection(reciprocity, getNominalSeconds(shutter));
    return applyCorrection(aperture.value, shutter.value, correction);
  }
  if (solution.status === 'tooBright' || fixed.priority === 'shutter') return null;

  const bulbSeconds = computeShutterSeconds(solution.computedIndex);
  if (bulbSeconds > MAX_BULB_SECONDS) return null;
  const correction = computeReciprocityCorrection(reciprocity, bulbSeconds);
  return applyCorrection(fixed.stop.value, bulbSeconds, correction);
}
