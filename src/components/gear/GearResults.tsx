import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GEAR_TYPES } from '../../domain/gear/gearType';
import type { GearList } from '../../hooks/gear/useGearList';
import { usePreference } from '../../hooks/usePreference';
import { AddFab } from '../common/AddFab';
import { CardList } from '../common/CardList';
import { EmptyState } from '../common/EmptyState';
import { GearCard } from './GearCard';

function NoMatches({ list }: { list: GearList }): ReactNode {
  const { t } = useTranslation();
  const typeWithMatches = GEAR_TYPES.find((type) => list.getMatches(type).length > 0);
  const clearAction = { label: t('common.clearFilters'), onPress: list.clearFilter };
  const switchAction = typeWithMatches && {
    label: t('gear.list.showMatches', {
      matchCount: list.getMatches(typeWithMatches).length,
      group: t(`gear.typeGroups.${typeWithMatches}`),
    }),
    onPress: () => list.setType(typeWithMatches),
  };

  return (
    <EmptyState
      isBelowToolbar
      illustration="search"
      title={t('gear.list.noResultsTitle')}
      message={t('gear.list.noResultsMessage')}
      action={switchAction ?? clearAction}
      secondaryAction={switchAction && clearAction}
    />
  );
}

/** The cards of the selected type, or the reason why there are none. */
export function GearResults({ list, onAdd }: { list: GearList; onAdd: () => void }): ReactNode {
  const { t } = useTranslation();
  const [sortOrder] = usePreference('gearSortOrder');
  const { type, filter } = list;
  const items = list.getMatches(type);

  if (items.length === 0 && list.isFiltered) return <NoMatches list={list} />;
  if (items.length === 0) {
    return (
      <EmptyState
        isBelowToolbar
        illustration="gear"
        title={t(`gear.list.emptyTypes.${type}.title`)}
        message={t(`gear.list.emptyTypes.${type}.message`)}
        action={{ icon: 'plus', label: t(`gear.list.emptyTypes.${type}.action`), onPress: onAdd }}
      />
    );
  }

  return (
    <>
      <CardList
        filterKey={JSON.stringify([type, filter, sortOrder])}
        items={items}
        getKey={(gear) => gear.id}
        renderItem={(gear) => <GearCard gear={gear} />}
      />
      <AddFab label={t('gear.add')} onPress={onAdd} />
    </>
  );
}
