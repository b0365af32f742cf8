import { APERTURE_STOPS, SHUTTER_STOPS, STEPS_PER_STOP, type ExposureStop } from './exposureScales';

/** The setting that the user fixes. The meter computes the other one. */
export type Priority = 'aperture' | 'shutter';

export interface ScaleOptions {
  priority: Priority;
  usesFullStops: boolean;
}

export interface FilmSettings {
  iso: number;
  /** A positive value gives the film more light. */
  compensationEv: number;
  filterStops: number;
}

interface ExposurePair {
  status: 'inRange';
  aperture: ExposureStop;
  shutter: ExposureStop;
  /** The overexposure that rounding causes; negative for underexposure. */
  roundingErrorEv: number;
}

export type ExposureSolution =
  | ExposurePair
  /** `computedIndex` is outside the scale of the computed setting. */
  | { status: 'tooDark' | 'tooBright'; computedIndex: number };

/** Returns the exposure value to set on the film camera. */
export function computeFilmEv(ev100: number, settings: FilmSettings): number {
  return ev100 + Math.log2(settings.iso / 100) - settings.compensationEv - settings.filterStops;
}

/** Returns the stops from which the user chooses. */
export function listFixedStops({ priority, usesFullStops }: ScaleOptions): readonly ExposureStop[] {
  const stops = priority === 'aperture' ? APERTURE_STOPS : SHUTTER_STOPS;
  return usesFullStops ? stops.filter(({ index }) => index % STEPS_PER_STOP === 0) : stops;
}

/** Finds the other setting for `fixedStop`: aperture index + shutter index = 3 × `filmEv`. */
export function solveExposure(
  filmEv: number,
  fixedStop: ExposureStop,
  { priority, usesFullStops }: ScaleOptions,
): ExposureSolution {
  const stepSize = usesFullStops ? STEPS_PER_STOP : 1;
  const exactIndex = STEPS_PER_STOP * filmEv - fixedStop.index;
  const computedIndex = Math.round(exactIndex / stepSize) * stepSize;

  const isApertureFixed = priority === 'aperture';
  const computedScale = isApertureFixed ? SHUTTER_STOPS : APERTURE_STOPS;
  const computedStop = computedScale.find(({ index }) => index === computedIndex);
  // Both scales contain index 0, so the sign tells which end was passed.
  if (!computedStop) return { status: computedIndex < 0 ? 'tooDark' : 'tooBright', computedIndex };

  return {
    status: 'inRange',
    aperture: isApertureFixed ? fixedStop : computedStop,
    shutter: isApertureFixed ? computedStop : fixedStop,
    roundingErrorEv: (exactIndex - computedIndex) / STEPS_PER_STOP,
  };
}
