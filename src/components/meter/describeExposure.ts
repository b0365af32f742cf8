import type { TFunction } from 'i18next';

import {
  formatAperture,
  formatShutter,
  formatStopOffset,
} from '../../domain/exposure/exposureScales';
import type { Recommendation } from '../../domain/exposure/recommendExposure';
import type { Exposure } from '../../hooks/meter/useExposure';

/** Rounding to third stops is never off by more than a sixth of a stop. */
const MIN_REPORTED_ROUNDING_EV = 0.2;

function describeRange(
  t: TFunction,
  { solution, recommendation, priority }: Exposure,
): string | null {
  if (!solution) return null;
  if (solution.status === 'inRange') {
    if (Math.abs(solution.roundingErrorEv) < MIN_REPORTED_ROUNDING_EV) return null;
    return t('meter.advice.rounded', { offset: formatStopOffset(solution.roundingErrorEv) });
  }
  return recommendation
    ? t('meter.advice.bulb', { time: formatShutter(recommendation.meteredSeconds) })
    : t(`meter.advice.${solution.status}.${priority}`);
}

function describeReciprocity(t: TFunction, recommendation: Recommendation | null): string | null {
  if (!recommendation || recommendation.correctionKind === 'none') return null;
  return t(`meter.reciprocity.${recommendation.correctionKind}`, {
    time: formatShutter(recommendation.exposureSeconds),
    aperture: formatAperture(recommendation.fNumber),
  });
}

/** Returns the range and reciprocity advice, one sentence per line; "" when there is none. */
export function describeExposure(t: TFunction, exposure: Exposure): string {
  return [describeRange(t, exposure), describeReciprocity(t, exposure.recommendation)]
    .filter((sentence) => sentence !== null)
    .join('\n');
}
