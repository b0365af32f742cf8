import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildRollSections, type RollSection } from '../../domain/rolls/buildRollSections';
import { filterRollGroups, type RollFilters } from '../../domain/rolls/filterRollGroups';
import type { RollGroup } from '../../domain/rolls/groupRolls';
import { useRollGroupActions } from '../../hooks/film/useRollGroupActions';
import type { RollSelection } from '../../hooks/film/useRollSelection';
import { selectSortedRollGroups } from '../../store/filmSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectExpiryWindow, selectPreferences, selectStocksById } from '../../store/selectors';
import { toggleItem } from '../../utils/collections';
import { CardList } from '../common/CardList';
import { CollapsibleHeader } from '../common/CollapsibleHeader';
import { RollListCard } from './RollListCard';

type ListItem = RollSection | RollGroup;

interface RollSectionListProps {
  filters: RollFilters;
  selection: RollSelection;
  /** Shown when no roll passes `filters`. */
  noResults: ReactNode;
  /** Floats above the cards. It is omitted with `noResults`, whose text it would cover. */
  floatingButton: ReactNode;
}

export function RollSectionList({
  filters,
  selection,
  noResults,
  floatingButton,
}: RollSectionListProps): ReactNode {
  const { t } = useTranslation();
  const { deleteRoll } = useRollGroupActions();
  const groups = useAppSelector(selectSortedRollGroups);
  const stocksById = useAppSelector(selectStocksById);
  const expiryWindow = useAppSelector(selectExpiryWindow);
  const { rollSectionMode, rollSortOrder } = useAppSelector(selectPreferences);
  const [collapsedKeys, setCollapsedKeys] = useState<string[]>([]);
  // The search field and the stage control respond first, and the cards follow.
  const listFilters = useDeferredValue(filters);

  const sections = useMemo(() => {
    const matchingGroups = filterRollGroups(groups, listFilters, stocksById, expiryWindow);
    return buildRollSections(matchingGroups, rollSectionMode, stocksById);
  }, [expiryWindow, groups, listFilters, rollSectionMode, stocksById]);

  const items = useMemo(
    () =>
      sections.flatMap<ListItem>((section) =>
        collapsedKeys.includes(section.key) ? [section] : [section, ...section.groups],
      ),
    [collapsedKeys, sections],
  );

  function getSectionLabel({ mode, key }: RollSection): string {
    if (mode === 'stage') return t(`stages.${key}`);
    return key || t(`film.list.emptySection.${mode}`);
  }

  function renderItem(item: ListItem): ReactNode {
    if ('groups' in item) {
      return (
        <CollapsibleHeader
          label={getSectionLabel(item)}
          count={item.rollCount}
          isCollapsed={collapsedKeys.includes(item.key)}
          onToggle={() => setCollapsedKeys(toggleItem(collapsedKeys, item.key))}
        />
      );
    }
    return (
      <RollListCard
        roll={item[0]}
        count={item.length}
        isSelecting={selection.rolls.length > 0}
        isSelected={selection.cardIds.includes(item[0].id)}
        onToggle={selection.toggleCard}
        onDelete={deleteRoll}
      />
    );
  }

  if (items.length === 0) return noResults;
  return (
    <>
      <CardList
        items={items}
        filterKey={JSON.stringify([listFilters, rollSectionMode, rollSortOrder])}
        getKey={(item) => ('groups' in item ? `section:${item.key}` : item[0].id)}
        getItemType={(item) => ('groups' in item ? 'header' : 'card')}
        renderItem={renderItem}
      />
      {floatingButton}
    </>
  );
}
