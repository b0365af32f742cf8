import { mapViewPointToRegion, type RelativePoint } from '../../domain/camera/captureGeometry';
import { computeEv100 } from '../../domain/exposure/computeEv100';
import {
  computeSpotReading,
  SPOT_RELATIVE_SIZE,
  type MeterReading,
} from '../../domain/exposure/meterReading';
import type { CameraService, CapturedPhoto } from './CameraService';

/** Meters `spot` of `photo`, or the whole frame when it is null, and then deletes `photo`. */
export async function meterCapture(
  camera: Pick<CameraService, 'readPixels' | 'deleteCapture'>,
  photo: CapturedPhoto,
  spot: RelativePoint | null,
): Promise<MeterReading> {
  try {
    if (!photo.exif.exposure) return { status: 'noExposureData' };
    const frameEv100 = computeEv100(photo.exif.exposure);
    if (!spot) return { status: 'measured', ev100: frameEv100 };

    const region = mapViewPointToRegion(spot, SPOT_RELATIVE_SIZE, photo);
    return computeSpotReading(frameEv100, await camera.readPixels(photo.uri, region));
  } finally {
    await camera.deleteCapture(photo.uri);
  }
}
