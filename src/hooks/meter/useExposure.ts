import { useCallback, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import {
  computeFilmEv,
  listFixedStops,
  solveExposure,
  type ExposureSolution,
  type Priority,
} from '../../domain/exposure/equivalentExposures';
import { getNearestStop, type ExposureStop } from '../../domain/exposure/exposureScales';
import type { MeterReading } from '../../domain/exposure/meterReading';
import { recommendExposure, type Recommendation } from '../../domain/exposure/recommendExposure';
import { usePreference } from '../usePreference';
import type { MeterFilm } from './useMeterFilm';

/** f/8 and 1/125 s. */
const DEFAULT_INDEX_BY_PRIORITY: Record<Priority, number> = { aperture: 18, shutter: 21 };

export interface Exposure {
  ev100: number | null;
  priority: Priority;
  /** Keeps the current aperture and shutter. */
  changePriority: (priority: Priority) => void;
  fixedStop: ExposureStop;
  selectStop: (index: number) => void;
  /** A solution is null without a reading. */
  solution: ExposureSolution | null;
  equivalents: { stop: ExposureStop; solution: ExposureSolution | null }[];
  recommendation: Recommendation | null;
}

/** Turns `reading` into camera settings for `film`. */
export function useExposure(reading: MeterReading | null, film: MeterFilm): Exposure {
  const { playHaptic } = useServices();
  const [usesFullStops] = usePreference('meterUsesFullStops');
  const [priority, setPriority] = useState<Priority>('aperture');
  const [selectedIndex, setSelectedIndex] = useState(DEFAULT_INDEX_BY_PRIORITY.aperture);

  const options = { priority, usesFullStops };
  const stops = listFixedStops(options);
  const fixedStop = getNearestStop(stops, selectedIndex);
  const ev100 = reading?.status === 'measured' ? reading.ev100 : null;
  const solveStop = (stop: ExposureStop): ExposureSolution | null =>
    ev100 === null ? null : solveExposure(computeFilmEv(ev100, film.settings), stop, options);
  const solution = solveStop(fixedStop);
  const reciprocity = film.roll?.reciprocity ?? null;

  function changePriority(nextPriority: Priority): void {
    if (nextPriority === priority) return;
    setPriority(nextPriority);
    setSelectedIndex(
      solution?.status === 'inRange'
        ? solution[nextPriority].index
        : DEFAULT_INDEX_BY_PRIORITY[nextPriority],
    );
  }

  const selectStop = useCallback(
    (index: number) => {
      playHaptic('selection');
      setSelectedIndex(index);
    },
    [playHaptic],
  );

  return {
    ev100,
    priority,
    changePriority,
    fixedStop,
    selectStop,
    solution,
    equivalents: stops.map((stop) => ({ stop, solution: solveStop(stop) })),
    recommendation:
      solution && recommendExposure(solution, { priority, stop: fixedStop }, reciprocity),
  };
}
