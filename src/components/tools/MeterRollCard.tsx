import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { MeterRoll } from '../../store/meterSelectors';
import { Badge } from '../common/Badge';
import { CardButton } from '../common/CardButton';
import { ItemCard } from '../common/ItemCard';
import { FilmCover } from '../covers/FilmCover';

export function MeterRollCard({ roll }: { roll: MeterRoll }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { id: rollId, stock, cameraName, iso } = roll;

  return (
    <ItemCard
      cover={<FilmCover stock={stock} size={isNarrow ? 48 : 64} />}
      title={stock.name}
      subtitle={cameraName ?? undefined}
      badges={iso !== null && <Badge tone="primary" label={t('meter.iso', { iso })} />}
      onPress={() => navigation.navigate('RollDetail', { rollId })}
      action={
        <CardButton
          label={t('tools.meter')}
          accessibilityLabel={t('tools.meterRoll', { name: stock.name })}
          onPress={() => navigation.navigate('LightMeter', { rollId })}
        />
      }
    />
  );
}
