import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraScreen } from '../../components/camera/CameraScreen';
import { MeasurementLayout } from '../../components/camera/MeasurementLayout';
import { Columns } from '../../components/common/Columns';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ExposureReadout } from '../../components/meter/ExposureReadout';
import { ExposureScale } from '../../components/meter/ExposureScale';
import { FilmSettingsBar } from '../../components/meter/FilmSettingsBar';
import { LogExposureButton } from '../../components/meter/LogExposureButton';
import { MeasureButton } from '../../components/meter/MeasureButton';
import { MeterMessage } from '../../components/meter/MeterMessage';
import { MeterSettingsSheet } from '../../components/meter/MeterSettingsSheet';
import { MeterView } from '../../components/meter/MeterView';
import { RollSelector } from '../../components/meter/RollSelector';
import { SceneSheet } from '../../components/meter/SceneSheet';
import { useExposure } from '../../hooks/meter/useExposure';
import { useMeterFilm } from '../../hooks/meter/useMeterFilm';
import { useMetering } from '../../hooks/meter/useMetering';
import type { StackScreenProps } from '../../navigation/types';

export function LightMeterScreen({ route }: StackScreenProps<'LightMeter'>): ReactNode {
  const { t } = useTranslation();
  const metering = useMetering();
  const film = useMeterFilm(route.params?.rollId);
  const exposure = useExposure(metering.reading, film);
  const [openSheet, setOpenSheet] = useState<'settings' | 'scene' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const usesCamera = metering.source === 'reflected';
  const isCameraUnavailable = usesCamera && metering.camera.status === 'unavailable';
  const message = <MeterMessage metering={metering} exposure={exposure} />;

  function switchToScenes(): void {
    metering.setSource('scene');
    setOpenSheet('scene');
  }

  return (
    <CameraScreen
      title={t('tools.hub.LightMeter.title')}
      actions={[
        {
          icon: 'tune-variant',
          label: t('meter.settings'),
          onPress: () => setOpenSheet('settings'),
        },
      ]}
      isCameraRequired={usesCamera}
      deniedAction={{ label: t('meter.useScenes'), onPress: switchToScenes }}
      footer={
        <Columns>
          {film.roll && <LogExposureButton roll={film.roll} exposure={exposure.recommendation} />}
          <MeasureButton metering={metering} onChooseScene={() => setOpenSheet('scene')} />
        </Columns>
      }
    >
      <MeasurementLayout
        viewfinder={<MeterView metering={metering} />}
        topOverlay={!isCameraUnavailable && <RollSelector film={film} />}
        bottomOverlay={usesCamera && !isCameraUnavailable && message}
      >
        {!usesCamera && message}
        <ExposureReadout exposure={exposure} />
        <SegmentedControl
          label={t('meter.priorityLabel')}
          options={[
            { value: 'aperture', label: t('meter.priority.aperture') },
            { value: 'shutter', label: t('meter.priority.shutter') },
          ]}
          value={exposure.priority}
          onChange={exposure.changePriority}
        />
        <ExposureScale exposure={exposure} />
        <FilmSettingsBar film={film} />
      </MeasurementLayout>
      {openSheet === 'settings' && (
        <MeterSettingsSheet metering={metering} onDismiss={closeSheet} />
      )}
      {openSheet === 'scene' && <SceneSheet metering={metering} onDismiss={closeSheet} />}
    </CameraScreen>
  );
}
