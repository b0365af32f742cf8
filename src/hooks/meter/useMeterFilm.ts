import { useState } from 'react';

import type { FilmSettings } from '../../domain/exposure/equivalentExposures';
import { useAppSelector } from '../../store/hooks';
import { selectMeterRolls, type MeterRoll } from '../../store/meterSelectors';

const DEFAULT_ISO = 400;

export interface MeterFilm {
  loadedRolls: readonly MeterRoll[];
  roll: MeterRoll | undefined;
  /** Also takes the roll's ISO. */
  chooseRoll: (rollId: string | undefined) => void;
  settings: FilmSettings;
  updateSettings: (changes: Partial<FilmSettings>) => void;
}

/** The film that is metered for: the roll, its ISO, the compensation and the filter. */
export function useMeterFilm(initialRollId: string | undefined): MeterFilm {
  const loadedRolls = useAppSelector(selectMeterRolls);
  const findRoll = (id?: string): MeterRoll | undefined =>
    loadedRolls.find((roll) => roll.id === id);
  const [rollId, setRollId] = useState(initialRollId);
  const [settings, setSettings] = useState<FilmSettings>({
    iso: findRoll(initialRollId)?.iso ?? DEFAULT_ISO,
    compensationEv: 0,
    filterStops: 0,
  });

  function updateSettings(changes: Partial<FilmSettings>): void {
    setSettings((current) => ({ ...current, ...changes }));
  }

  function chooseRoll(nextRollId: string | undefined): void {
    setRollId(nextRollId);
    updateSettings({ iso: findRoll(nextRollId)?.iso ?? settings.iso });
  }

  return { loadedRolls, roll: findRoll(rollId), chooseRoll, settings, updateSettings };
}
