import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findFilmStock } from '../../catalog/filmCatalog';
import { AppBar } from '../../components/common/AppBar';
import { AppButton } from '../../components/common/AppButton';
import { Badge } from '../../components/common/Badge';
import { DetailRows } from '../../components/common/DetailRows';
import { Screen } from '../../components/common/Screen';
import { StockDescription } from '../../components/film/StockDescription';
import { StockHeader } from '../../components/film/StockHeader';
import { isShotRoll } from '../../domain/stats/shooting';
import { useChooseStock } from '../../hooks/film/useChooseStock';
import { useDeleteCustomStock } from '../../hooks/film/useDeleteCustomStock';
import {
  formatFilmCount,
  formatFilmFormats,
  formatFilmType,
  formatIso,
  formatProcess,
} from '../../i18n/filmText';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectRolls, selectStocksById } from '../../store/selectors';
import { joinFacts } from '../../utils/text';
import { MissingRecordScreen } from '../MissingRecordScreen';

export function CatalogEntryScreen({
  navigation,
  route,
}: StackScreenProps<'CatalogEntry'>): ReactNode {
  const { stockId, returnTo } = route.params;
  const { t } = useTranslation();
  const chooseStock = useChooseStock(returnTo);
  const deleteStock = useDeleteCustomStock();
  const stock = useAppSelector(selectStocksById).get(stockId);
  const stockRolls = useAppSelector(selectRolls).filter((roll) => roll.stockId === stockId);
  if (!stock) return <MissingRecordScreen />;

  const catalogEntry = findFilmStock(stockId);
  const rollsInStock = stockRolls.filter((roll) => roll.stage === 'in_stock');
  const shotRolls = stockRolls.filter(isShotRoll);
  const editAction = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('CustomStockForm', { stockId }),
  };
  const deleteAction = {
    icon: 'trash-can-outline',
    label: t('common.delete'),
    onPress: () => deleteStock(stock),
  };
  const customStockActions = stockRolls.length === 0 ? [editAction, deleteAction] : [editAction];

  return (
    <Screen
      isScrollable
      header={
        <AppBar actions={catalogEntry ? [] : customStockActions}>
          <StockHeader
            stock={stock}
            facts={joinFacts([formatIso(stock.iso), formatFilmType(t, stock)])}
            badges={
              catalogEntry ? (
                catalogEntry.discontinued && (
                  <Badge tone="warning" label={t('film.entry.discontinued')} />
                )
              ) : (
                <Badge tone="primary" label={t('film.custom.title')} />
              )
            }
          />
        </AppBar>
      }
      footer={
        <AppButton
          icon={returnTo ? 'check' : 'plus'}
          label={t(returnTo ? 'film.entry.choose' : 'film.entry.addToStock')}
          onPress={() => chooseStock(stockId)}
        />
      }
    >
      <DetailRows
        rows={[
          {
            label: t('film.entry.process'),
            value: stock.process && (formatProcess(t, stock) ?? formatFilmType(t, stock)),
          },
          {
            label: t('film.entry.formats'),
            value: catalogEntry ? formatFilmFormats(t, stock.formats) : null,
          },
          { label: t('film.entry.inStock'), value: formatFilmCount(t, rollsInStock) },
          { label: t('film.entry.shot'), value: formatFilmCount(t, shotRolls) },
        ]}
      />
      {catalogEntry && <StockDescription description={catalogEntry.description} />}
    </Screen>
  );
}
