import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stock } from '../../domain/stocks/stock';
import { formatFilmFormats, formatFilmType, formatIso, formatProcess } from '../../i18n/filmText';
import { joinFacts } from '../../utils/text';
import { ItemCard } from '../common/ItemCard';
import { FilmCover } from '../covers/FilmCover';

type StockCardProps = { stock: Stock } & Partial<ComponentProps<typeof ItemCard>>;

export function StockCard({ stock, ...cardProps }: StockCardProps): ReactNode {
  const { t } = useTranslation();
  const subtitle = joinFacts([
    formatFilmType(t, stock),
    formatProcess(t, stock),
    stock.source === 'catalog' ? formatFilmFormats(t, stock.formats) : formatIso(stock.iso),
  ]);
  return (
    <ItemCard
      cover={<FilmCover stock={stock} size={52} />}
      title={stock.name}
      subtitle={subtitle}
      {...cardProps}
    />
  );
}
