import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { CardList } from '../../components/common/CardList';
import { DecorativeIcon } from '../../components/common/DecorativeIcon';
import { EmptyState } from '../../components/common/EmptyState';
import { ListToolbar } from '../../components/common/ListToolbar';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { RollCard } from '../../components/film/RollCard';
import { getGearName, type Gear } from '../../domain/gear/gear';
import { searchRollGroups } from '../../domain/rolls/filterRollGroups';
import type { RollGroup } from '../../domain/rolls/groupRolls';
import { isFormatMismatch } from '../../domain/rolls/rankCameras';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { StackScreenProps } from '../../navigation/types';
import { selectInStockGroupsByExpiry } from '../../store/filmSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectGearById, selectStocksById } from '../../store/selectors';
import { MissingRecordScreen } from '../MissingRecordScreen';

/** A section label, or a card. */
type ListItem = string | RollGroup;

function buildSection(label: string, groups: RollGroup[]): ListItem[] {
  return groups.length > 0 ? [label, ...groups] : [];
}

function InStockRollList({
  camera,
  groups,
}: {
  camera: Gear;
  groups: readonly RollGroup[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const stocksById = useAppSelector(selectStocksById);
  const [query, setQuery] = useState('');

  const items = useMemo(() => {
    const matchingGroups = searchRollGroups(groups, query, stocksById);
    const fittingGroups = matchingGroups.filter(
      (group) => !isFormatMismatch(camera, group[0].format),
    );
    const otherGroups = matchingGroups.filter((group) => isFormatMismatch(camera, group[0].format));
    return [
      ...buildSection(t('film.rollPicker.fits', { camera: getGearName(camera) }), fittingGroups),
      ...buildSection(t('film.rollPicker.otherFormats'), otherGroups),
    ];
  }, [camera, groups, query, stocksById, t]);

  function renderItem(item: ListItem): ReactNode {
    if (typeof item === 'string') return <SectionLabel label={item} />;
    return (
      <RollCard
        roll={item[0]}
        count={item.length}
        action={null}
        trailing={<DecorativeIcon name="chevron-right" />}
        onPress={() => navigation.replace('LoadRoll', { rollId: item[0].id, cameraId: camera.id })}
      />
    );
  }

  return (
    <>
      <ListToolbar placeholder={t('film.list.search')} query={query} onQueryChange={setQuery} />
      <CardList
        items={items}
        filterKey={query}
        getKey={(item) => (typeof item === 'string' ? item : item[0].id)}
        getItemType={(item) => typeof item}
        renderItem={renderItem}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('film.list.noResults.filtered.title')}
            message={t('film.rollPicker.noResults')}
          />
        }
      />
    </>
  );
}

export function RollPickerScreen({ navigation, route }: StackScreenProps<'RollPicker'>): ReactNode {
  const { t } = useTranslation();
  const camera = useAppSelector((state) => selectGearById(state, route.params.cameraId));
  const groups = useAppSelector(selectInStockGroupsByExpiry);
  if (!camera) return <MissingRecordScreen />;

  return (
    <Screen header={<AppBar title={t('film.rollPicker.title')} leading="close" />}>
      {groups.length > 0 ? (
        <InStockRollList camera={camera} groups={groups} />
      ) : (
        <EmptyState
          illustration="film"
          title={t('film.list.noResults.in_stock.title')}
          message={t('film.list.noResults.in_stock.message')}
          action={{
            icon: 'plus',
            label: t('film.add.title'),
            onPress: () => navigation.replace('FilmPicker'),
          }}
        />
      )}
    </Screen>
  );
}
