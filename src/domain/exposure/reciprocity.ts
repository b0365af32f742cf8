import type { Reciprocity } from '../../catalog/types';

export type ReciprocityCorrection =
  | { kind: 'time'; correctedSeconds: number }
  | { kind: 'aperture'; stops: number }
  /** `noData`: the film is unknown or has no data. `noFigure`: the time is beyond its data. */
  | { kind: 'none' | 'noData' | 'noFigure' | 'notRecommended' };

/** A film without data is assumed to need no correction up to this time. */
const DEFAULT_THRESHOLD_SECONDS = 1;

interface TablePoint {
  meteredSeconds: number;
  stops: number;
}

/** Interpolates `stops` over the logarithm of time. Returns null beyond the last of `points`. */
function interpolateStops(
  points: readonly TablePoint[],
  thresholdSeconds: number | undefined,
  seconds: number,
): number | null {
  const table = thresholdSeconds
    ? [{ meteredSeconds: thresholdSeconds, stops: 0 }, ...points]
    : points;
  const upperIndex = table.findIndex((point) => point.meteredSeconds >= seconds);
  const upper = table[upperIndex];
  const lower = table[upperIndex - 1];
  if (!upper) return null;
  if (upper.meteredSeconds === seconds) return upper.stops;
  if (!lower) return 0;

  const fraction =
    Math.log(seconds / lower.meteredSeconds) /
    Math.log(upper.meteredSeconds / lower.meteredSeconds);
  return lower.stops + fraction * (upper.stops - lower.stops);
}

function lookUpCorrection(data: Reciprocity, seconds: number): ReciprocityCorrection {
  const { thresholdSeconds, apertureCorrections, timeCorrections = [] } = data;
  const hasReachedTimeTable = timeCorrections.some((point) => point.meteredSeconds <= seconds);

  if (apertureCorrections && !hasReachedTimeTable) {
    const stops = interpolateStops(apertureCorrections, thresholdSeconds, seconds);
    if (stops === null) return { kind: 'noFigure' };
    return stops === 0 ? { kind: 'none' } : { kind: 'aperture', stops };
  }

  const timePoints = timeCorrections.map(({ meteredSeconds, correctedSeconds }) => ({
    meteredSeconds,
    stops: Math.log2(correctedSeconds / meteredSeconds),
  }));
  const stops = interpolateStops(timePoints, thresholdSeconds, seconds);
  if (stops === null) return { kind: 'noFigure' };
  return { kind: 'time', correctedSeconds: seconds * 2 ** stops };
}

/** Applies the maker's `data` to `meteredSeconds`. A table is interpolated, never extrapolated. */
export function computeReciprocityCorrection(
  data: Reciprocity | null,
  meteredSeconds: number,
): ReciprocityCorrection {
  if (!data) return { kind: meteredSeconds > DEFAULT_THRESHOLD_SECONDS ? 'noData' : 'none' };
  if (meteredSeconds <= (data.thresholdSeconds ?? 0)) return { kind: 'none' };
  if (meteredSeconds > (data.maxSeconds ?? Infinity)) return { kind: 'notRecommended' };
  if (data.exponent === undefined) return lookUpCorrection(data, meteredSeconds);

  // Below 1 s the exponent would shorten the exposure.
  if (meteredSeconds <= 1) return { kind: 'none' };
  return { kind: 'time', correctedSeconds: meteredSeconds ** data.exponent };
}
