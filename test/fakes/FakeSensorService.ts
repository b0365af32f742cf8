import type { Gravity } from '../../src/domain/camera/captureGeometry';
import type { SensorService } from '../../src/services/sensors/SensorService';

export class FakeSensorService implements SensorService {
  isLightSensorPresent = false;
  readonly gravityListeners = new Set<(gravity: Gravity) => void>();
  readonly illuminanceListeners = new Set<(lux: number) => void>();

  hasLightSensor = async (): Promise<boolean> => this.isLightSensorPresent;

  subscribeToGravity = (listener: (gravity: Gravity) => void): (() => void) => {
    this.gravityListeners.add(listener);
    return () => void this.gravityListeners.delete(listener);
  };

  subscribeToIlluminance = (listener: (lux: number) => void): (() => void) => {
    this.illuminanceListeners.add(listener);
    return () => void this.illuminanceListeners.delete(listener);
  };

  emitGravity(gravity: Gravity): void {
    this.gravityListeners.forEach((listener) => listener(gravity));
  }

  emitIlluminance(lux: number): void {
    this.illuminanceListeners.forEach((listener) => listener(lux));
  }
}
