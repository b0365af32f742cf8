import { useNavigation } from '@react-navigation/native';

import type { Roll } from '../../domain/rolls/roll';
import type { RollStep } from '../../domain/rolls/stageFields';
import { useFinishRoll } from './useFinishRoll';

/** Returns the next step of `roll` and the action that starts it; null for a developed roll. */
export function useNextStep(roll: Roll): { step: RollStep; startStep: () => void } | null {
  const navigation = useNavigation();
  const finishRoll = useFinishRoll();

  switch (roll.stage) {
    case 'in_stock':
      return {
        step: 'loaded',
        startStep: () => navigation.navigate('LoadRoll', { rollId: roll.id }),
      };
    case 'loaded':
      return { step: 'finished', startStep: () => finishRoll(roll) };
    case 'finished':
      return {
        step: 'developed',
        startStep: () => navigation.navigate('DevelopRolls', { rollIds: [roll.id] }),
      };
    case 'developed':
      return null;
  }
}
