import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import type { CapturedPhoto } from '../../services/camera/CameraService';
import type { Camera } from '../camera/useCamera';

export interface FrozenFrame {
  photo: CapturedPhoto | null;
  isCapturing: boolean;
  freezeFrame: () => void;
  resumePreview: () => void;
}

/** Holds one capture, and deletes it when the preview resumes or the screen closes. */
export function useFrozenFrame({ capturePhoto }: Camera): FrozenFrame {
  const { t } = useTranslation();
  const { deleteCapture } = useServices().camera;
  const showSnackbar = useShowSnackbar();
  const [capture, setCapture] = useState<Promise<CapturedPhoto> | null>(null);
  const [photo, setPhoto] = useState<CapturedPhoto | null>(null);

  const reportFailure = useEffectEvent(() => {
    setCapture(null);
    showSnackbar(t('rangefinder.freezeFailed'));
  });

  useEffect(() => {
    if (!capture) return undefined;
    let isCurrent = true;
    capture.then(setPhoto, () => {
      if (isCurrent) reportFailure();
    });
    return () => {
      isCurrent = false;
      // The capture may still be pending when the screen closes.
      capture.then(({ uri }) => deleteCapture(uri)).catch(() => undefined);
    };
  }, [capture, deleteCapture]);

  function resumePreview(): void {
    setCapture(null);
    setPhoto(null);
  }

  return {
    photo,
    isCapturing: capture !== null && photo === null,
    freezeFrame: () => setCapture(capture ?? capturePhoto()),
    resumePreview,
  };
}
