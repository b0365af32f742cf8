import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getGearName } from '../../domain/gear/gear';
import { useFocusedSelector } from '../../hooks/stats/useFocusedSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTimeOwned } from '../../i18n/gearText';
import { selectGearRecords, selectMostShotStock } from '../../store/statsSelectors';
import { FilmCover } from '../covers/FilmCover';
import { GearCover } from '../covers/GearCover';
import { CardSection } from '../gear/CardSection';
import { RecordCard } from './RecordCard';

const COVER_SIZE = 52;

export function RecordCards(): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();
  const { mostExpensive, longestOwned } = useFocusedSelector(selectGearRecords);
  const mostShot = useFocusedSelector(selectMostShotStock);
  if (!mostExpensive && !longestOwned && !mostShot) return null;

  return (
    <CardSection label={t('stats.records.title')}>
      {mostExpensive && (
        <RecordCard
          cover={<GearCover gear={mostExpensive} size={COVER_SIZE} />}
          label={t('stats.records.mostExpensive')}
          name={getGearName(mostExpensive)}
          figure={formatPrice(mostExpensive.purchasePriceCents)}
          onPress={() => navigation.navigate('GearDetail', { gearId: mostExpensive.id })}
        />
      )}
      {longestOwned && (
        <RecordCard
          cover={<GearCover gear={longestOwned.gear} size={COVER_SIZE} />}
          label={t('stats.records.longestOwned')}
          name={getGearName(longestOwned.gear)}
          figure={formatTimeOwned(t, longestOwned.timeOwned)}
          onPress={() => navigation.navigate('GearDetail', { gearId: longestOwned.gear.id })}
        />
      )}
      {mostShot && (
        <RecordCard
          cover={<FilmCover stock={mostShot.stock} size={COVER_SIZE} />}
          label={t('stats.records.mostShot')}
          name={mostShot.stock.name}
          figure={`×${mostShot.shotCount}`}
          onPress={() => navigation.navigate('CatalogEntry', { stockId: mostShot.stock.id })}
        />
      )}
    </CardSection>
  );
}
