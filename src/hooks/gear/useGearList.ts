import { useMemo, useState } from 'react';

import type { Gear } from '../../domain/gear/gear';
import { groupMatchingGear, type GearFilter } from '../../domain/gear/gearList';
import type { GearType } from '../../domain/gear/gearType';
import { selectSortedGear } from '../../store/gearSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectGear } from '../../store/selectors';

const NO_FILTER: GearFilter = { query: '', status: 'all' };

export interface GearList {
  hasGear: boolean;
  type: GearType;
  filter: GearFilter;
  isFiltered: boolean;
  getMatches: (type: GearType) => readonly Gear[];
  setType: (type: GearType) => void;
  updateFilter: (changes: Partial<GearFilter>) => void;
  clearFilter: () => void;
}

export function useGearList(): GearList {
  const gear = useAppSelector(selectGear);
  const sortedGear = useAppSelector(selectSortedGear);
  const [type, setType] = useState<GearType>('camera');
  const [filter, setFilter] = useState(NO_FILTER);
  const matchesByType = useMemo(() => groupMatchingGear(sortedGear, filter), [sortedGear, filter]);

  // An added item is the last of `gear`. The selected type and the filter must not hide it.
  const [previousCount, setPreviousCount] = useState(gear.length);
  if (gear.length !== previousCount) {
    setPreviousCount(gear.length);
    const addedItem = gear.length === previousCount + 1 ? gear.at(-1) : undefined;
    if (addedItem) {
      setType(addedItem.type);
      setFilter(NO_FILTER);
    }
  }

  return {
    hasGear: gear.length > 0,
    type,
    filter,
    isFiltered: filter.query.trim() !== '' || filter.status !== 'all',
    getMatches: (gearType) => matchesByType.get(gearType) ?? [],
    setType,
    updateFilter: (changes) => setFilter({ ...filter, ...changes }),
    clearFilter: () => setFilter(NO_FILTER),
  };
}
