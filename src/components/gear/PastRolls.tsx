import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Gear } from '../../domain/gear/gear';
import type { Roll } from '../../domain/rolls/roll';
import { AppButton } from '../common/AppButton';
import { RollCard } from '../film/RollCard';
import { CardSection } from './CardSection';

const PREVIEW_ROLL_COUNT = 3;

/** The latest of `rolls`. The others are on a screen with a virtualized list. */
export function PastRolls({ gear, rolls }: { gear: Gear; rolls: readonly Roll[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <CardSection label={t('gear.detail.pastRolls')}>
      {rolls.slice(0, PREVIEW_ROLL_COUNT).map((roll) => (
        <RollCard key={roll.id} roll={roll} isCameraHidden={gear.type === 'camera'} />
      ))}
      {rolls.length > PREVIEW_ROLL_COUNT && (
        <AppButton
          variant="text"
          label={t('gear.detail.showAllRolls', { rollCount: rolls.length })}
          onPress={() => navigation.navigate('GearRolls', { gearId: gear.id })}
        />
      )}
    </CardSection>
  );
}
