import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddFab } from '../../components/common/AddFab';
import { AppBar } from '../../components/common/AppBar';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { FilmListToolbar } from '../../components/film/FilmListToolbar';
import { NoRollResults } from '../../components/film/NoRollResults';
import { RollSectionList } from '../../components/film/RollSectionList';
import { SelectionAppBar } from '../../components/film/SelectionAppBar';
import { StockFigures } from '../../components/film/StockFigures';
import { useRollFilters } from '../../hooks/film/useRollFilters';
import { useRollSelection } from '../../hooks/film/useRollSelection';
import type { TabScreenProps } from '../../navigation/types';
import { selectStageCountKey } from '../../store/filmSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectRolls } from '../../store/selectors';

export function FilmListScreen(props: TabScreenProps<'Film'>): ReactNode {
  const { navigation } = props;
  const { t } = useTranslation();
  const isEmpty = useAppSelector((state) => selectRolls(state).length === 0);
  const filterState = useRollFilters(props);
  const selection = useRollSelection(filterState.filters);
  const isSelecting = selection.rolls.length > 0;
  const stageCountKey = useAppSelector(selectStageCountKey);

  const addAction = {
    label: t('film.add.title'),
    onPress: () => navigation.navigate('FilmPicker'),
  };
  const figures = <StockFigures onShowUseSoon={() => navigation.setParams({ show: 'useSoon' })} />;
  const header = isSelecting ? (
    <SelectionAppBar selection={selection}>{figures}</SelectionAppBar>
  ) : (
    <AppBar
      title={t('tabs.Film')}
      leading="none"
      actions={[
        {
          icon: 'line-scan',
          label: t('film.identify'),
          onPress: () => navigation.navigate('IdentifyFilm'),
        },
      ]}
    >
      {figures}
    </AppBar>
  );

  return (
    <Screen header={header}>
      {isEmpty ? (
        <EmptyState
          illustration="film"
          title={t('film.list.emptyTitle')}
          message={t('film.list.emptyMessage')}
          action={{ ...addAction, icon: 'plus' }}
          secondaryAction={{
            label: t('film.list.import'),
            onPress: () => navigation.navigate('SpreadsheetImport'),
          }}
        />
      ) : (
        <>
          <FilmListToolbar {...filterState} />
          <DoubleTapGuard content={stageCountKey} isInitiallySettled style={styles.list}>
            <RollSectionList
              filters={filterState.filters}
              selection={selection}
              noResults={<NoRollResults {...filterState} onAdd={addAction.onPress} />}
              floatingButton={!isSelecting && <AddFab {...addAction} />}
            />
          </DoubleTapGuard>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
