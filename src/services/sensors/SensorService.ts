import type { Gravity } from '../../domain/camera/captureGeometry';

/** Each `subscribe` function returns the function that ends its subscription. */
export interface SensorService {
  /** `listener` is never called on a device without an accelerometer. */
  subscribeToGravity: (listener: (gravity: Gravity) => void) => () => void;
  hasLightSensor: () => Promise<boolean>;
  subscribeToIlluminance: (listener: (lux: number) => void) => () => void;
}
