import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { FrameExposure } from '../../domain/frames/frame';
import { deleteFrame, logFrame } from '../../store/frameThunks';
import { useAppStore } from '../../store/hooks';
import { selectRollById } from '../../store/selectors';
import { useActionRunner } from '../useActionRunner';
import { DOUBLE_TAP_INTERVAL_MS } from '../useIsSettled';
import { useShowUndo } from '../useShowUndo';
import { useFinishRoll } from './useFinishRoll';

/** Returns a function that logs the next frame, with Undo. The last frame offers Mark finished. */
export function useLogFrame(): (rollId: string, exposure?: FrameExposure) => Promise<void> {
  const { t } = useTranslation();
  const { dispatch, getState } = useAppStore();
  const { runAction } = useActionRunner();
  const showUndo = useShowUndo();
  const finishRoll = useFinishRoll();
  const lastTapTime = useRef(-Infinity);

  return (rollId, exposure) =>
    runAction(async () => {
      if (performance.now() - lastTapTime.current < DOUBLE_TAP_INTERVAL_MS) return;
      lastTapTime.current = performance.now();

      const frameNumber = (await dispatch(logFrame(rollId, exposure))).length;
      const roll = selectRollById(getState(), rollId);
      showUndo(
        t('frames.logged', { frameNumber }),
        () => dispatch(deleteFrame(rollId, frameNumber)),
        roll?.exposures === frameNumber
          ? { label: t('film.stepActions.finished'), onPress: () => finishRoll(roll) }
          : undefined,
      );
    });
}
