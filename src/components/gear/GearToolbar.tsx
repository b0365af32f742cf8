import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GEAR_STATUS_FILTERS } from '../../domain/gear/gearList';
import { GEAR_TYPES } from '../../domain/gear/gearType';
import { GEAR_SORT_ORDERS } from '../../domain/settings/preferences';
import type { GearList } from '../../hooks/gear/useGearList';
import { usePreference } from '../../hooks/usePreference';
import { ChoiceChips } from '../common/ChoiceChips';
import { ListToolbar } from '../common/ListToolbar';
import { SegmentedControl } from '../common/SegmentedControl';
import { ToolbarMenu } from '../common/ToolbarMenu';

export function GearToolbar({ list }: { list: GearList }): ReactNode {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = usePreference('gearSortOrder');
  const { filter, updateFilter } = list;

  const sortItems = GEAR_SORT_ORDERS.map((order) => ({
    label: t(`gear.list.sortOrders.${order}`),
    isChecked: order === sortOrder,
    onPress: () => setSortOrder(order),
  }));
  const statusItems = GEAR_STATUS_FILTERS.map((status) => ({
    label: t(`gear.statuses.${status}`),
    isChecked: status === filter.status,
    onPress: () => updateFilter({ status }),
  }));
  const typeOptions = GEAR_TYPES.map((type) => ({
    value: type,
    label: `${t(`gear.typeGroups.${type}`)} ${list.getMatches(type).length}`,
  }));

  return (
    <ListToolbar
      placeholder={t('gear.list.search')}
      query={filter.query}
      onQueryChange={(query) => updateFilter({ query })}
      menus={
        <>
          <ToolbarMenu
            icon="sort-variant"
            label={t('common.sort')}
            sections={[{ title: t('common.sortBy'), items: sortItems }]}
          />
          <ToolbarMenu
            icon="dots-vertical"
            label={t('common.more')}
            sections={[{ title: t('gear.list.show'), items: statusItems }]}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('gear.fields.type')}
        options={typeOptions}
        value={list.type}
        onChange={list.setType}
      />
      {filter.status !== 'all' && (
        <ChoiceChips
          options={[{ value: filter.status, label: t(`gear.list.activeFilters.${filter.status}`) }]}
          selectedValues={[filter.status]}
          trailingIcon="close"
          onPress={() => updateFilter({ status: 'all' })}
        />
      )}
    </ListToolbar>
  );
}
