import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_ROLL_FILTERS } from '../../domain/rolls/filterRollGroups';
import type { RollFilterState } from '../../hooks/film/useRollFilters';
import { EmptyState } from '../common/EmptyState';

/** Explains an empty stage, or offers to clear the filters that hide every roll. */
export function NoRollResults({
  filters,
  updateFilters,
  onAdd,
}: RollFilterState & { onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const { stage, query, formats, types, isUseSoonOnly } = filters;
  const hasOtherFilters = query !== '' || formats.length > 0 || types.length > 0 || isUseSoonOnly;
  const cause = stage === 'all' || hasOtherFilters ? 'filtered' : stage;
  const addAction = { icon: 'plus', label: t('film.add.title'), onPress: onAdd };
  const showAllAction = {
    label: t('film.list.showAll'),
    onPress: () => updateFilters(NO_ROLL_FILTERS),
  };

  return (
    <EmptyState
      isBelowToolbar
      illustration={cause === 'filtered' ? 'search' : 'film'}
      title={t(`film.list.noResults.${cause}.title`)}
      message={t(`film.list.noResults.${cause}.message`)}
      action={cause === 'in_stock' ? addAction : showAllAction}
      secondaryAction={cause === 'in_stock' ? showAllAction : addAction}
    />
  );
}
