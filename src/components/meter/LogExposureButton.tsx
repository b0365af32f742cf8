import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FrameExposure } from '../../domain/frames/frame';
import { isRollFull } from '../../domain/frames/frameLog';
import { useLogFrame } from '../../hooks/film/useLogFrame';
import { useAppSelector } from '../../store/hooks';
import type { MeterRoll } from '../../store/meterSelectors';
import { selectFrameCount } from '../../store/selectors';
import { AppButton } from '../common/AppButton';

interface LogExposureButtonProps {
  roll: MeterRoll;
  exposure: FrameExposure | null;
}

/** Logs the next frame of `roll` with the meter's settings. */
export function LogExposureButton({ roll, exposure }: LogExposureButtonProps): ReactNode {
  const { t } = useTranslation();
  const logFrame = useLogFrame();
  const frameCount = useAppSelector((state) => selectFrameCount(state, roll.id));
  const isFull = isRollFull(roll, frameCount);

  return (
    <AppButton
      variant="outlined"
      label={isFull ? t('meter.rollFull') : t('meter.logFrame', { number: frameCount + 1 })}
      isDisabled={isFull || !exposure}
      onPress={() => exposure && logFrame(roll.id, exposure)}
    />
  );
}
