import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RollFilters } from '../../domain/rolls/filterRollGroups';
import { ROLL_STAGES } from '../../domain/rolls/roll';
import { ROLL_SECTION_MODES, ROLL_SORT_ORDERS } from '../../domain/settings/preferences';
import type { RollFilterState } from '../../hooks/film/useRollFilters';
import { usePreference } from '../../hooks/usePreference';
import { ListToolbar } from '../common/ListToolbar';
import { SegmentedControl } from '../common/SegmentedControl';
import { ToolbarMenu } from '../common/ToolbarMenu';
import { ExportCsvSheet } from '../spreadsheet/ExportCsvSheet';
import { ActiveFilterChips } from './ActiveFilterChips';
import { RollFilterSheet } from './RollFilterSheet';

function SortMenu(): ReactNode {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = usePreference('rollSortOrder');
  const [sectionMode, setSectionMode] = usePreference('rollSectionMode');

  const sortItems = ROLL_SORT_ORDERS.map((order) => ({
    label: t(`film.list.sortOrders.${order}`),
    isChecked: order === sortOrder,
    onPress: () => setSortOrder(order),
  }));
  const sectionItems = ROLL_SECTION_MODES.map((mode) => ({
    label: t(`film.list.sectionModes.${mode}`),
    isChecked: mode === sectionMode,
    onPress: () => setSectionMode(mode),
  }));

  return (
    <ToolbarMenu
      icon="sort-variant"
      label={t('common.sort')}
      sections={[
        { title: t('common.sortBy'), items: sortItems },
        { title: t('film.list.groupBy'), items: sectionItems },
      ]}
    />
  );
}

export function FilmListToolbar(filterState: RollFilterState): ReactNode {
  const { filters, updateFilters } = filterState;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'filter' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const overflowItems = [
    { icon: 'filter-outline', label: t('film.list.filter'), onPress: () => setOpenSheet('filter') },
    {
      icon: 'table-arrow-left',
      label: t('film.list.import'),
      onPress: () => navigation.navigate('SpreadsheetImport'),
    },
    {
      icon: 'table-arrow-right',
      label: t('film.list.export'),
      onPress: () => setOpenSheet('export'),
    },
  ];

  return (
    <ListToolbar
      placeholder={t('film.list.search')}
      query={filters.query}
      onQueryChange={(query) => updateFilters({ query })}
      menus={
        <>
          <SortMenu />
          <ToolbarMenu
            icon="dots-vertical"
            label={t('common.more')}
            sections={[{ items: overflowItems }]}
          />
        </>
      }
    >
      <SegmentedControl<RollFilters['stage']>
        label={t('film.list.sectionModes.stage')}
        options={[
          { value: 'all', label: t('common.all') },
          ...ROLL_STAGES.map((value) => ({ value, label: t(`stages.${value}`) })),
        ]}
        value={filters.stage}
        onChange={(stage) => updateFilters({ stage, isUseSoonOnly: false })}
      />
      <ActiveFilterChips {...filterState} />
      {openSheet === 'filter' && <RollFilterSheet {...filterState} onDismiss={closeSheet} />}
      {openSheet === 'export' && (
        <ExportCsvSheet csvExport={{ kind: 'rolls' }} onDismiss={closeSheet} />
      )}
    </ListToolbar>
  );
}
