import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_ROLL_FILTERS } from '../../domain/rolls/filterRollGroups';
import type { RollFilterState } from '../../hooks/film/useRollFilters';
import { EmptyState } from '../common/EmptyState';

/** Explains an empty stage, or offers to clear the filters that hide every roll. */
export function NoRollResults({ filters, updateFilters }: RollFilterState): ReactNode {
  const { t } = useTranslation();
  const { stage, query, formats, types, isUseSoonOnly } = filters;
  const hasOtherFilters = query !== '' || formats.length > 0 || types.length > 0 || isUseSoonOnly;
  const cause = stage === 'all' || hasOtherFilters ? 'filtered' : stage;

  return (
    <EmptyState
      illustration={cause === 'filtered' ? 'search' : 'film'}
      title={t(`film.list.noResults.${cause}.title`)}
      message={t(`film.list.noResults.${cause}.message`)}
      secondaryAction={{
        label: t('film.list.showAll'),
        onPress: () => updateFilters(NO_ROLL_FILTERS),
      }}
    />
  );
}
