import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SceneName } from '../../domain/exposure/meterReading';
import type { Metering } from '../../hooks/meter/useMetering';
import { MIN_TOUCH_SIZE } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Viewfinder } from '../camera/Viewfinder';
import { ViewfinderMessage } from '../camera/ViewfinderMessage';
import { SpotOverlay } from './SpotOverlay';

const ICON_BY_SCENE: Record<SceneName, string> = {
  snow: 'snowflake',
  sun: 'weather-sunny',
  haze: 'weather-hazy',
  brightCloud: 'weather-partly-cloudy',
  shade: 'weather-cloudy',
  dusk: 'weather-sunset',
  street: 'office-building-outline',
  home: 'lamp-outline',
  floodlit: 'light-flood-up',
  skyline: 'city-variant-outline',
  moonlight: 'weather-night',
};

/** The source of the reading: the camera image, the light sensor's value, or the chosen scene. */
export function MeterView({ metering }: { metering: Metering }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { source, camera, reflected, incident, scene } = metering;

  if (source === 'reflected') {
    const overlay = <SpotOverlay spot={reflected.spot} onSelect={reflected.measureLight} />;
    return <Viewfinder camera={camera} imageOverlay={camera.isReady && overlay} />;
  }

  const headingBySource = {
    incident: {
      icon: incident.isHeld ? 'lock-outline' : 'brightness-6',
      title:
        incident.lux === null
          ? t('meter.waitingForSensor')
          : t('meter.lux', { lux: Math.round(incident.lux) }),
    },
    scene: {
      icon: ICON_BY_SCENE[scene ?? 'brightCloud'],
      title: scene ? t(`meter.scenes.${scene}`) : t('meter.noScene'),
    },
  };

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface }]}>
      <ViewfinderMessage {...headingBySource[source]} message={t(`meter.sourceHints.${source}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding clears the roll selector.
  panel: { flex: 1, paddingTop: MIN_TOUCH_SIZE },
});
