import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Roll } from '../../domain/rolls/roll';
import { getShortStockName } from '../../domain/stocks/stock';
import { useAppStore } from '../../store/hooks';
import { finishRoll, undoRollStep } from '../../store/rollThunks';
import { selectStock } from '../../store/selectors';
import { useActionRunner } from '../useActionRunner';
import { useShowUndo } from '../useShowUndo';

/** Returns a function that marks a roll finished, then offers Undo and loading another roll. */
export function useFinishRoll(): (roll: Roll) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  const { runAction } = useActionRunner();
  const showUndo = useShowUndo();

  return ({ id, stockId, cameraId }) =>
    runAction(async () => {
      await dispatch(finishRoll(id));
      showUndo(
        t('film.finished', { name: getShortStockName(selectStock(getState(), stockId)) }),
        () => dispatch(undoRollStep(id, 'finished')),
        cameraId === null
          ? undefined
          : {
              label: t('film.loadAnother'),
              onPress: () => navigation.navigate('RollPicker', { cameraId }),
            },
      );
    });
}
