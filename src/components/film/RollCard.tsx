import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Roll } from '../../domain/rolls/roll';
import { useNextStep } from '../../hooks/film/useNextStep';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatIso } from '../../i18n/filmText';
import { useAppSelector } from '../../store/hooks';
import { selectStock } from '../../store/selectors';
import { joinFacts } from '../../utils/text';
import { CardButton } from '../common/CardButton';
import { ItemCard } from '../common/ItemCard';
import { CountedCover } from './CountedCover';
import { RollBadges } from './RollBadges';

/** The characters that fit beside the button. Beyond that, the location gets its own line. */
const MAX_LINE_LENGTHS = { narrow: 22, regular: 25 };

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
  const isNarrow = useIsNarrowScreen();

  const location = roll.stage === 'in_stock' ? roll.note : !isCameraHidden && roll.cameraName;
  const filmFacts = joinFacts([formatIso(stock.iso), t(`filmFormats.${roll.format}`)]);
  const hasButton = !isStatic && nextStep !== null;
  const facts = joinFacts([filmFacts, location]);
  const maxLineLength = MAX_LINE_LENGTHS[isNarrow ? 'narrow' : 'regular'];
  const isLocationWrapped = hasButton && Boolean(location) && facts.length > maxLineLength;

  return (
    <ItemCard
      cover={<CountedCover stock={stock} size={isNarrow ? 48 : 64} count={count} />}
      title={stock.name}
      subtitle={isLocationWrapped ? `${filmFacts}\n${location}` : facts}
      badges={<RollBadges roll={roll} />}
      hasBadgeRow={isNarrow && hasButton}
      action={
        hasButton && (
          <CardButton
            label={t(`film.cardActions.${nextStep.step}`)}
            accessibilityLabel={`${t(`film.cardActions.${nextStep.step}`)} ${stock.name}`}
            onPress={nextStep.startStep}
          />
        )
      }
      onPress={isStatic ? undefined : () => navigation.navigate('RollDetail', { rollId: roll.id })}
      {...cardProps}
    />
  );
}
