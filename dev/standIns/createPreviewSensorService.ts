import { UPRIGHT_GRAVITY, type Gravity } from '../../src/domain/camera/captureGeometry';
import type { SensorService } from '../../src/services/sensors/SensorService';

const UPDATE_INTERVAL_MS = 200;
const ILLUMINANCE_LUX = 2560;
const TILTED_GRAVITY: Gravity = { x: 0, y: -0.9, z: -0.42 };

function startUpdates(emitUpdate: () => void): () => void {
  const timer = setInterval(emitUpdate, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Reads `sensors=tilted|no-light`. */
export function createPreviewSensorService(parameters: URLSearchParams): SensorService {
  const mode = parameters.get('sensors');
  const gravity = mode === 'tilted' ? TILTED_GRAVITY : UPRIGHT_GRAVITY;
  return {
    subscribeToGravity: (listener) => startUpdates(() => listener(gravity)),
    hasLightSensor: async () => mode !== 'no-light',
    subscribeToIlluminance: (listener) => startUpdates(() => listener(ILLUMINANCE_LUX)),
  };
}
