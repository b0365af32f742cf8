import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEv, SCENE_EV100, type SceneName } from '../../domain/exposure/meterReading';
import type { Metering } from '../../hooks/meter/useMetering';
import { OptionSheet } from '../common/OptionSheet';

const SCENE_NAMES = Object.keys(SCENE_EV100) as SceneName[];

export function SceneSheet({
  metering,
  onDismiss,
}: {
  metering: Metering;
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const options = SCENE_NAMES.map((scene) => ({
    value: scene,
    label: t(`meter.scenes.${scene}`),
    description: t('meter.sceneEv', { ev: formatEv(SCENE_EV100[scene]) }),
  }));

  return (
    <OptionSheet
      title={t('meter.noScene')}
      options={options}
      value={metering.scene}
      onChange={metering.chooseScene}
      onDismiss={onDismiss}
    />
  );
}
