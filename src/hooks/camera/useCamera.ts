import { useCallback, useRef, useState } from 'react';

import type { CameraSession, CapturedPhoto } from '../../services/camera/CameraService';

type CameraState =
  { status: 'starting' | 'unavailable' } | { status: 'ready'; session: CameraSession };

export interface Camera {
  status: CameraState['status'];
  isReady: boolean;
  /** Takes a silent photo, after any pending one. The caller deletes it with `deleteCapture`. */
  capturePhoto: () => Promise<CapturedPhoto>;
  /** For `Viewfinder`, which reports the state of its preview. */
  setState: (state: CameraState) => void;
}

/** The camera of the `Viewfinder` that receives the result. */
export function useCamera(): Camera {
  const [state, setState] = useState<CameraState>({ status: 'starting' });
  const captureQueue = useRef<Promise<unknown>>(Promise.resolve());

  const capturePhoto = useCallback(async () => {
    if (state.status !== 'ready') {
      throw new Error(`Cannot capture: camera status is "${state.status}", expected "ready"`);
    }
    const photo = captureQueue.current.then(state.session.takePhoto);
    captureQueue.current = photo.catch(() => undefined);
    return photo;
  }, [state]);

  return { status: state.status, isReady: state.status === 'ready', capturePhoto, setState };
}
