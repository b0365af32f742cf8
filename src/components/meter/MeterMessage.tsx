import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Exposure } from '../../hooks/meter/useExposure';
import type { Metering } from '../../hooks/meter/useMetering';
import { ViewfinderHint } from '../camera/ViewfinderHint';
import { Notice } from '../common/Notice';
import { describeExposure } from './describeExposure';

interface MeterMessageProps {
  metering: Metering;
  exposure: Exposure;
}

/** Shows why there is no reading, else advice on the exposure, else how to meter a spot. */
export function MeterMessage({ metering, exposure }: MeterMessageProps): ReactNode {
  const { t } = useTranslation();
  const { reading, camera, reflected } = metering;

  if (reading && reading.status !== 'measured') {
    return <Notice tone="warning" message={t(`meter.problems.${reading.status}`)} />;
  }
  const advice = describeExposure(t, exposure);
  if (advice) return <Notice message={advice} />;
  return camera.isReady && !reflected.spot && <ViewfinderHint message={t('meter.tapHint')} />;
}
