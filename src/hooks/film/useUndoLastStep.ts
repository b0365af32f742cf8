import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { isOwnedCamera } from '../../domain/gear/gear';
import type { Roll } from '../../domain/rolls/roll';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { undoRollStep } from '../../store/rollThunks';
import { selectFrameCount, selectGearById } from '../../store/selectors';
import { useActionRunner } from '../useActionRunner';

/** Returns a function that reverts the last step of `roll`, asking first when that loses input. */
export function useUndoLastStep(roll: Roll): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirmAction = useConfirm();
  const showSnackbar = useShowSnackbar();
  const { runAction } = useActionRunner();
  const frameCount = useAppSelector((state) => selectFrameCount(state, roll.id));
  const camera = useAppSelector((state) => selectGearById(state, roll.cameraId));

  function describeLoss(): string | null {
    if (roll.stage === 'loaded' && frameCount > 0)
      return t('film.undo.losesFrames', { count: frameCount });
    const hasLabDetails = roll.devCostCents !== null || roll.devNote !== null;
    return hasLabDetails ? t('film.undo.losesLabDetails') : null;
  }

  async function confirmLoss(): Promise<boolean> {
    const message = describeLoss();
    if (message === null) return true;
    return confirmAction({
      title: t('film.undo.title'),
      message,
      confirmLabel: t('film.undo.confirm'),
      isDestructive: true,
    });
  }

  return () =>
    runAction(async () => {
      if (roll.stage === 'in_stock') return;
      if (roll.stage === 'finished' && !(camera && isOwnedCamera(camera))) {
        navigation.navigate('MoveRoll', { rollId: roll.id });
      } else if (await confirmLoss()) {
        await dispatch(undoRollStep(roll.id, roll.stage));
        showSnackbar(t(`film.undo.done.${roll.stage}`));
      }
    });
}
