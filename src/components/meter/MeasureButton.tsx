import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Metering } from '../../hooks/meter/useMetering';
import { AppButton } from '../common/AppButton';

interface MeasureButtonProps {
  metering: Metering;
  onChooseScene: () => void;
}

/** The action that gives the next reading. It offers the scenes when the camera cannot measure. */
export function MeasureButton({ metering, onChooseScene }: MeasureButtonProps): ReactNode {
  const { t } = useTranslation();
  const { source, camera, reading, reflected, incident } = metering;

  if (source === 'incident') {
    return (
      <AppButton
        icon={incident.isHeld ? 'play' : 'pause'}
        label={t(incident.isHeld ? 'meter.resume' : 'meter.hold')}
        isDisabled={incident.lux === null}
        onPress={incident.toggleHold}
      />
    );
  }
  if (
    source === 'scene' ||
    camera.status === 'unavailable' ||
    reading?.status === 'noExposureData'
  ) {
    return <AppButton label={t('meter.chooseScene')} onPress={onChooseScene} />;
  }
  return (
    <AppButton
      icon="camera-metering-matrix"
      label={t('meter.measure')}
      isLoading={reflected.isMeasuring}
      isDisabled={!camera.isReady}
      onPress={() => reflected.measureLight(null)}
    />
  );
}
