import { useEffect, useState } from 'react';

import type { Frame } from '../../domain/frames/frame';
import type { Roll } from '../../domain/rolls/roll';
import { fetchFrames } from '../../store/frameThunks';
import { useAppDispatch } from '../../store/hooks';

type FrameQuery =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; frames: Frame[] };

/** Loads the frames of `roll`, and again after each change; changing a frame replaces its roll. */
export function useFrames(roll: Roll): { frameQuery: FrameQuery; retryQuery: () => void } {
  const dispatch = useAppDispatch();
  const [frameQuery, setFrameQuery] = useState<FrameQuery>({ status: 'loading' });
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    // Transactions complete in order, so the latest request sets the final state.
    dispatch(fetchFrames(roll.id)).then(
      (frames) => setFrameQuery({ status: 'ready', frames }),
      () => setFrameQuery({ status: 'failed' }),
    );
  }, [attemptNumber, dispatch, roll]);

  return { frameQuery, retryQuery: () => setAttemptNumber(attemptNumber + 1) };
}
