import { compareAscending } from '../../utils/collections';
import { getFilmFormatOfCamera, type FilmFormat } from '../formats';
import { isOwnedCamera, type Gear } from '../gear/gear';
import type { Roll } from './roll';

export interface CameraChoice {
  camera: Gear;
  isFormatMismatch: boolean;
  /** A roll that the camera holds already. */
  loadedRoll: Roll | undefined;
}

/** A camera of unknown or "other" format matches any film. */
export function isFormatMismatch(camera: Gear, filmFormat: FilmFormat): boolean {
  if (camera.format === null || camera.format === 'other') return false;
  return getFilmFormatOfCamera(camera.format) !== filmFormat;
}

/** Lists the owned cameras for a roll: those that fit, then empty ones, then the last used first. */
export function rankCameras(
  filmFormat: FilmFormat,
  gear: readonly Gear[],
  rolls: readonly Roll[],
): CameraChoice[] {
  const loadedRolls = new Map<string, Roll>();
  const lastLoadInstants = new Map<string, string>();
  for (const roll of rolls) {
    const { cameraId, loadedAt } = roll;
    if (cameraId === null || loadedAt === null) continue;
    if (roll.stage === 'loaded') loadedRolls.set(cameraId, roll);
    if (loadedAt > (lastLoadInstants.get(cameraId) ?? '')) lastLoadInstants.set(cameraId, loadedAt);
  }

  const isKnownToFit = ({ camera }: CameraChoice): boolean =>
    camera.format !== null && getFilmFormatOfCamera(camera.format) === filmFormat;
  const getLastLoad = ({ camera }: CameraChoice): string => lastLoadInstants.get(camera.id) ?? '';

  return gear
    .filter(isOwnedCamera)
    .map((camera) => ({
      camera,
      isFormatMismatch: isFormatMismatch(camera, filmFormat),
      loadedRoll: loadedRolls.get(camera.id),
    }))
    .sort(
      (left, right) =>
        Number(left.isFormatMismatch) - Number(right.isFormatMismatch) ||
        Number(left.loadedRoll !== undefined) - Number(right.loadedRoll !== undefined) ||
        Number(isKnownToFit(right)) - Number(isKnownToFit(left)) ||
        compareAscending(getLastLoad(right), getLastLoad(left)),
    );
}
