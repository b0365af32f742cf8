import { useMemo } from 'react';

import { findGearModel } from '../../catalog/gearCatalog';
import type { GearModel } from '../../catalog/types';
import type { Gear } from '../../domain/gear/gear';
import { findGearWithSameMount, getGearRolls, type GearRolls } from '../../domain/gear/gearUsage';
import { computeTimeOwned, type TimeOwned } from '../../domain/gear/ownership';
import { useAppSelector } from '../../store/hooks';
import { selectGear, selectRolls, selectToday } from '../../store/selectors';

interface GearDetail extends GearRolls {
  model: GearModel | undefined;
  timeOwned: TimeOwned | null;
  gearWithSameMount: Gear[];
}

export function useGearDetail(item: Gear): GearDetail {
  const gear = useAppSelector(selectGear);
  const rolls = useAppSelector(selectRolls);
  const today = useAppSelector(selectToday);
  return useMemo(
    () => ({
      ...getGearRolls(rolls, item.id),
      model: item.modelId === null ? undefined : findGearModel(item.modelId),
      timeOwned: computeTimeOwned(item, today),
      gearWithSameMount: findGearWithSameMount(item, gear),
    }),
    [gear, item, rolls, today],
  );
}
