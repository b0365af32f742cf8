import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { selectRecentStocks } from '../../store/filmSelectors';
import { useAppSelector } from '../../store/hooks';
import { radius, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { SectionLabel } from '../common/SectionLabel';
import { FilmCover } from '../covers/FilmCover';

const COVER_COUNT = 4;
const MAX_COVER_SIZE = 96;

export function RecentStocks({ onSelect }: { onSelect: (stockId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const stocks = useAppSelector(selectRecentStocks);
  if (stocks.length === 0) return null;

  const rowWidth = width - 2 * SCREEN_MARGIN - (COVER_COUNT - 1) * spacing.sm;
  const coverSize = Math.min(rowWidth / COVER_COUNT, MAX_COVER_SIZE);
  return (
    <>
      <SectionLabel label={t('film.picker.buyAgain')} />
      <View style={styles.row}>
        {stocks.slice(0, COVER_COUNT).map((stock) => (
          <TouchableRipple
            key={stock.id}
            borderless
            role="button"
            aria-label={t('film.picker.buyStockAgain', { name: stock.name })}
            onPress={() => onSelect(stock.id)}
            style={styles.cover}
          >
            <FilmCover stock={stock} size={coverSize} />
          </TouchableRipple>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cover: { borderRadius: radius.control },
});
