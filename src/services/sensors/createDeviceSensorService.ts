import { Accelerometer, LightSensor } from 'expo-sensors';
import { Platform } from 'react-native';

import type { SensorService } from './SensorService';

const GRAVITY_INTERVAL_MS = 200;

export function createDeviceSensorService(): SensorService {
  return {
    subscribeToGravity(listener) {
      // At rest, iOS reports gravity and Android reports the opposite, supporting force.
      const sign = Platform.OS === 'android' ? -1 : 1;
      Accelerometer.setUpdateInterval(GRAVITY_INTERVAL_MS);
      const subscription = Accelerometer.addListener(({ x, y, z }) =>
        listener({ x: sign * x, y: sign * y, z: sign * z }),
      );
      return () => subscription.remove();
    },

    hasLightSensor: () => LightSensor.isAvailableAsync(),

    subscribeToIlluminance(listener) {
      // The sensor reports only changes, so throttling could drop the final value.
      LightSensor.setUpdateInterval(0);
      const subscription = LightSensor.addListener(({ illuminance }) => listener(illuminance));
      return () => subscription.remove();
    },
  };
}
