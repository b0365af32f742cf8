import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gear } from '../../domain/gear/gear';
import { AppButton } from '../common/AppButton';
import { Columns } from '../common/Columns';

interface GearDetailFooterProps {
  gear: Gear;
  onSell: () => void;
  onRevertSale: () => void;
}

export function GearDetailFooter({ gear, onSell, onRevertSale }: GearDetailFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (gear.status === 'sold') {
    return (
      <AppButton
        variant="outlined"
        icon="undo"
        label={t('gear.sale.markOwned')}
        onPress={onRevertSale}
      />
    );
  }

  return (
    <Columns>
      <AppButton variant="outlined" label={t('gear.sale.markSold')} onPress={onSell} />
      {gear.type === 'camera' && (
        <AppButton
          label={t('gear.detail.loadFilm')}
          onPress={() => navigation.navigate('RollPicker', { cameraId: gear.id })}
        />
      )}
    </Columns>
  );
}
