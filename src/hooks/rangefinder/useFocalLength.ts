import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { Camera } from '../camera/useCamera';
import { usePreference } from '../usePreference';

type FocalLengthState =
  { status: 'pending' | 'failed' | 'unavailable' } | { status: 'known'; focalLength35mm: number };

export type FocalLength = FocalLengthState & { retryCapture: () => void };

/** Reads the lens's 35 mm equivalent from one capture, and records when the phone reports none. */
export function useFocalLength({ isReady, capturePhoto }: Camera): FocalLength {
  const { deleteCapture } = useServices().camera;
  const [, setIsFieldOfViewUnavailable] = usePreference('isFieldOfViewUnavailable');
  const [state, setState] = useState<FocalLengthState>({ status: 'pending' });

  const readFocalLength = useEffectEvent(async (): Promise<FocalLengthState> => {
    const { uri, exif } = await capturePhoto();
    await deleteCapture(uri);
    const { focalLength35mm } = exif;
    if (focalLength35mm !== null) return { status: 'known', focalLength35mm };
    setIsFieldOfViewUnavailable(true);
    return { status: 'unavailable' };
  });

  const needsCapture = isReady && state.status === 'pending';
  useEffect(() => {
    if (needsCapture) readFocalLength().then(setState, () => setState({ status: 'failed' }));
  }, [needsCapture]);

  return { ...state, retryCapture: () => setState({ status: 'pending' }) };
}
