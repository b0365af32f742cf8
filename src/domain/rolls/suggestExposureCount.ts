import type { CameraFormat, FilmFormat } from '../formats';
import type { FilmType } from '../stocks/filmType';

const EXPOSURES_BY_FORMAT: Record<CameraFormat | FilmFormat, number> = {
  '135': 36,
  half_frame: 72,
  '6x4.5': 16,
  '6x6': 12,
  '6x7': 10,
  '6x9': 8,
  '120': 12,
  '110': 24,
  instax: 10,
  sheet: 1,
  other: 36,
};

/** Polaroid film has the format "other". */
const POLAROID_EXPOSURE_COUNT = 8;

/** Suggests by the camera's format, or by the roll's when the camera's gives no count. */
export function suggestExposureCount(
  cameraFormat: CameraFormat | null,
  rollFormat: FilmFormat,
  filmType: FilmType | null,
): number {
  const isCameraFormatKnown = cameraFormat !== null && cameraFormat !== 'other';
  const format = isCameraFormatKnown ? cameraFormat : rollFormat;
  if (format === 'other' && filmType === 'instant') return POLAROID_EXPOSURE_COUNT;
  return EXPOSURES_BY_FORMAT[format];
}

/** Lists what the two common 135 cassette lengths give in a camera; none for other formats. */
export function listCassetteExposureCounts(cameraFormat: CameraFormat | null): number[] {
  if (cameraFormat === '135') return [24, 36];
  return cameraFormat === 'half_frame' ? [48, 72] : [];
}
