import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { selectRollsInCamera } from '../../store/gearSelectors';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../common/Notice';

/** Explains why an edit will be refused, for as long as the camera holds a roll. */
export function LoadedRollNotice({ cameraId }: { cameraId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [roll] = useAppSelector((state) => selectRollsInCamera(state, cameraId));
  if (!roll) return null;

  return (
    <Notice
      tone="warning"
      message={t('errors.cameraHoldsRoll')}
      action={{
        label: t('gear.holdsRoll.moveRoll'),
        onPress: () => navigation.navigate('MoveRoll', { rollId: roll.id }),
      }}
    />
  );
}
