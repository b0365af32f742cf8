import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Rangefinder } from '../../hooks/rangefinder/useRangefinder';
import { AppButton } from '../common/AppButton';

/** Freezes or resumes the image. After a failed first capture, it retries that instead. */
export function FreezeButton({ rangefinder }: { rangefinder: Rangefinder }): ReactNode {
  const { t } = useTranslation();
  const { camera, focalLength, frozenFrame } = rangefinder;

  if (focalLength.status === 'failed') {
    return (
      <AppButton icon="refresh" label={t('common.retry')} onPress={focalLength.retryCapture} />
    );
  }
  if (frozenFrame.photo) {
    return (
      <AppButton icon="play" label={t('rangefinder.resume')} onPress={frozenFrame.resumePreview} />
    );
  }
  return (
    <AppButton
      icon="pause"
      label={t('rangefinder.freeze')}
      isLoading={frozenFrame.isCapturing}
      isDisabled={!camera.isReady}
      onPress={frozenFrame.freezeFrame}
    />
  );
}
