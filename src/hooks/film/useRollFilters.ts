import { useEffect, useState } from 'react';

import { NO_ROLL_FILTERS, type RollFilters } from '../../domain/rolls/filterRollGroups';
import type { TabScreenProps } from '../../navigation/types';

export interface RollFilterState {
  filters: RollFilters;
  updateFilters: (changes: Partial<RollFilters>) => void;
}

/** Holds the Film list's filters, and resets them each time the route's `show` parameter is set. */
export function useRollFilters({ navigation, route }: TabScreenProps<'Film'>): RollFilterState {
  const requestedView = route.params?.show;
  const [filters, setFilters] = useState(NO_ROLL_FILTERS);
  const [appliedView, setAppliedView] = useState<typeof requestedView>();

  if (requestedView !== appliedView) {
    setAppliedView(requestedView);
    if (requestedView)
      setFilters({ ...NO_ROLL_FILTERS, isUseSoonOnly: requestedView === 'useSoon' });
  }

  useEffect(() => {
    if (requestedView) navigation.setParams({ show: undefined });
  }, [navigation, requestedView]);

  return {
    filters,
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
  };
}
