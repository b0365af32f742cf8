import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { isNameAssumption, type ReviewRow } from '../../domain/spreadsheet/importReview';
import { formatFilmName } from '../../domain/spreadsheet/stocks/customStockNames';
import { useFormatters } from '../../hooks/useFormatters';
import { formatIso } from '../../i18n/filmText';
import { COMPACT_FONT_SCALE, spacing } from '../../styles/metrics';
import { getMonthOfDate } from '../../utils/dates';
import { joinFacts } from '../../utils/text';
import { Badge } from '../common/Badge';
import { ItemCard } from '../common/ItemCard';
import { FilmCover } from '../covers/FilmCover';

export function ReviewRowCard({
  row,
  onPress,
}: {
  row: ReviewRow;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const { source, stock, customFilm, assumptions } = row;
  const { quantity, unitPriceCents, purchasedAt, expiry, note } = row.purchase;
  const film = stock ?? { ...customFilm, coverAsset: null };
  const format = t(`filmFormats.${row.purchase.format}`);

  const badges = (
    <>
      {expiry && <Badge label={t('film.expiry.fresh', { month: getMonthOfDate(expiry) })} />}
      {purchasedAt && (
        <Badge label={t('spreadsheet.review.bought', { date: formatDate(purchasedAt) })} />
      )}
      {!stock && <Badge tone="primary" label={t('spreadsheet.review.newStock')} />}
      {assumptions.map((assumption) => (
        <Badge
          key={assumption}
          tone={isNameAssumption(assumption) ? 'warning' : 'primary'}
          label={t(`spreadsheet.assumptions.${assumption}`, {
            name: formatFilmName(source.film),
            iso: source.film.iso,
            filmFormat: format,
          })}
        />
      ))}
      {source.omittedCells.map(({ column, text }) => (
        <Badge
          key={column}
          tone="error"
          label={t('spreadsheet.review.omittedCell', { column, text })}
        />
      ))}
    </>
  );

  return (
    <ItemCard
      cover={<FilmCover stock={film} />}
      title={formatFilmName(film)}
      subtitle={joinFacts([
        t('spreadsheet.review.row', { rowNumber: source.rowNumber }),
        !stock && formatIso(film.iso),
        format,
        unitPriceCents !== null && formatPrice(unitPriceCents),
        note,
      ])}
      badges={badges}
      trailing={
        <Text
          variant="headlineMedium"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.quantity}
        >{`×${quantity}`}</Text>
      }
      accessibilityHint={t('spreadsheet.review.changeMatch')}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  quantity: { marginRight: spacing.xs },
});
