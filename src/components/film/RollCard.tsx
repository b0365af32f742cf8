import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Roll } from '../../domain/rolls/roll';
import { useNextStep } from '../../hooks/film/useNextStep';
import { formatIso } from '../../i18n/filmText';
import { useAppSelector } from '../../store/hooks';
import { selectStock } from '../../store/selectors';
import { joinFacts } from '../../utils/text';
import { CardButton } from '../common/CardButton';
import { ItemCard } from '../common/ItemCard';
import { CountedCover } from './CountedCover';
import { RollBadges } from './RollBadges';

interface RollCardProps extends Partial<ComponentProps<typeof ItemCard>> {
  roll: Roll;
  /** The number of identical rolls that the card stands for. */
  count?: number;
  isCameraHidden?: boolean;
  /** Shows the roll as the subject of a form, with no tap and no button. */
  isStatic?: boolean;
}

/** By default a tap opens the roll, and the card's button starts its next step. */
export function RollCard({
  roll,
  count = 1,
  isCameraHidden = false,
  isStatic = false,
  ...cardProps
}: RollCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stock = useAppSelector((state) => selectStock(state, roll.stockId));
  const nextStep = useNextStep(roll);

  const location = roll.stage === 'in_stock' ? roll.note : !isCameraHidden && roll.cameraName;
  return (
    <ItemCard
      cover={<CountedCover stock={stock} size={64} count={count} />}
      title={stock.name}
      subtitle={joinFacts([formatIso(stock.iso), t(`filmFormats.${roll.format}`), location])}
      badges={<RollBadges roll={roll} />}
      action={
        !isStatic &&
        nextStep && (
          <CardButton
            label={t(`film.cardActions.${nextStep.step}`)}
            itemName={stock.name}
            onPress={nextStep.startStep}
          />
        )
      }
      onPress={isStatic ? undefined : () => navigation.navigate('RollDetail', { rollId: roll.id })}
      {...cardProps}
    />
  );
}
