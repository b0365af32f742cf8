import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from 'react-native-paper';

import {
  listStocksByBrand,
  type StockCategory,
  type StockSection,
} from '../../domain/stocks/listStocksByBrand';
import { catalogStocks, type Stock } from '../../domain/stocks/stock';
import { useAppSelector } from '../../store/hooks';
import { selectCustomStocks, selectStocks } from '../../store/selectors';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { CardList } from '../common/CardList';
import { ChoiceChips } from '../common/ChoiceChips';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { ListToolbar } from '../common/ListToolbar';
import type { Option } from '../common/Option';
import { SectionLabel } from '../common/SectionLabel';
import { RecentStocks } from './RecentStocks';
import { StockCard } from './StockCard';

const BRAND_OPTIONS = [...new Set(catalogStocks.map((stock) => stock.brand))].map(
  (brand): Option<StockCategory> => ({ value: `brand:${brand}`, label: brand }),
);
/** The Motion picture chip follows this many brands, so that it shows without scrolling. */
const LEADING_BRAND_COUNT = 2;

interface StockPickerProps {
  initialQuery?: string;
  onSelect: (stockId: string) => void;
  onCreateCustom: (name: string) => void;
  onShowDetails?: (stockId: string) => void;
}

export function StockPicker({
  initialQuery = '',
  onSelect,
  onCreateCustom,
  onShowDetails,
}: StockPickerProps): ReactNode {
  const { t } = useTranslation();
  const stocks = useAppSelector(selectStocks);
  const hasCustomStocks = useAppSelector((state) => selectCustomStocks(state).length > 0);
  const [query, setQuery] = useState(initialQuery);
  const [category, setCategory] = useState<StockCategory>('all');

  const name = query.trim();
  const items = useMemo(
    () =>
      listStocksByBrand(stocks, name, category).flatMap((section) => [section, ...section.stocks]),
    [category, name, stocks],
  );
  const categoryOptions: Option<StockCategory>[] = [
    { value: 'all', label: t('common.all') },
    ...BRAND_OPTIONS.slice(0, LEADING_BRAND_COUNT),
    { value: 'cine', label: t('filmKinds.cine') },
    ...BRAND_OPTIONS.slice(LEADING_BRAND_COUNT),
  ];
  if (hasCustomStocks)
    categoryOptions.push({ value: 'custom', label: t('film.picker.yourStocks') });

  function searchAllStocks(nextQuery: string): void {
    setQuery(nextQuery);
    setCategory('all');
  }

  function renderItem(item: Stock | StockSection): ReactNode {
    if ('stocks' in item) return <SectionLabel label={item.brand ?? t('film.picker.yourStocks')} />;
    const detailsButton = onShowDetails && (
      <IconButton
        icon="information-outline"
        size={22}
        accessibilityLabel={t('film.about', { name: item.name })}
        onPress={() => onShowDetails(item.id)}
        style={styles.detailsButton}
      />
    );
    return <StockCard stock={item} action={detailsButton} onPress={() => onSelect(item.id)} />;
  }

  return (
    <>
      <ListToolbar
        placeholder={t('film.picker.search')}
        query={query}
        onQueryChange={searchAllStocks}
      >
        <ChoiceChips
          layout="scroll"
          options={categoryOptions}
          selectedValues={[category]}
          onPress={setCategory}
        />
      </ListToolbar>
      <CardList
        items={items}
        filterKey={`${category} ${name}`}
        getKey={(item) => ('stocks' in item ? `brand:${item.brand}` : item.id)}
        getItemType={(item) => ('stocks' in item ? 'header' : 'card')}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {name === '' && category === 'all' && <RecentStocks onSelect={onSelect} />}
            <Card>
              <ListRow
                icon="plus-box-outline"
                title={
                  items.length === 0
                    ? t('film.picker.addNamedCustom', { name })
                    : t('film.custom.title')
                }
                onPress={() => onCreateCustom(name)}
              />
            </Card>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('film.picker.noResultsTitle')}
            message={t('film.picker.noResultsMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  detailsButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    marginHorizontal: -spacing.xs,
  },
});
