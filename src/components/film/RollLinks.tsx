import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Roll } from '../../domain/rolls/roll';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function RollLinks({ roll }: { roll: Roll }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: rollId, stockId } = roll;

  return (
    <Card>
      {roll.stage === 'loaded' && (
        <>
          <ListRow
            icon="camera-metering-spot"
            title={t('film.detail.meter')}
            onPress={() => navigation.navigate('LightMeter', { rollId })}
          />
          <ListRow
            icon="camera-switch-outline"
            title={t('film.move.title')}
            onPress={() => navigation.navigate('MoveRoll', { rollId })}
          />
        </>
      )}
      <ListRow
        icon="information-outline"
        title={t('film.aboutThisFilm')}
        onPress={() => navigation.navigate('CatalogEntry', { stockId })}
      />
    </Card>
  );
}
