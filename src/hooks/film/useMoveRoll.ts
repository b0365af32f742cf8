import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../../context/SnackbarContext';
import { getGearName, type Gear } from '../../domain/gear/gear';
import type { Roll } from '../../domain/rolls/roll';
import { useAppDispatch } from '../../store/hooks';
import { moveRoll, undoRollStep } from '../../store/rollThunks';
import { useActionRunner } from '../useActionRunner';
import { useShowUndo } from '../useShowUndo';

/** Returns a function that moves a loaded roll, or returns a finished one, to a camera. */
export function useMoveRoll({ id, stage, cameraId }: Roll): (camera: Gear) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showSnackbar = useShowSnackbar();
  const showUndo = useShowUndo();
  const { runAction } = useActionRunner();

  return (camera) =>
    runAction(async () => {
      const message = t('film.move.done', { camera: getGearName(camera) });
      if (stage === 'loaded' && cameraId !== null) {
        await dispatch(moveRoll(id, camera.id));
        showUndo(message, () => dispatch(moveRoll(id, cameraId)));
      } else {
        await dispatch(undoRollStep(id, 'finished', camera.id));
        showSnackbar(message);
      }
      navigation.goBack();
    });
}
