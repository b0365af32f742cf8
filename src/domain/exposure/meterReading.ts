import { computeLuminance, linearizeLevel } from '../../utils/luminance';
import { computeIncidentEv100 } from './computeEv100';

export type MeterSource = 'reflected' | 'incident' | 'scene';

export type MeterReading =
  | { status: 'measured'; ev100: number }
  | { status: 'captureFailed' | 'noExposureData' | 'spotClipped' | 'spotBlack' | 'noIlluminance' };

/** The width of the metered spot, as a fraction of the image's short side. */
export const SPOT_RELATIVE_SIZE = 0.1;

/** Typical EV100 values, for estimating without a measurement. */
export const SCENE_EV100 = {
  snow: 16,
  sun: 15,
  haze: 14,
  brightCloud: 13,
  shade: 12,
  dusk: 10,
  street: 7.5,
  home: 6,
  floodlit: 4,
  skyline: 2,
  moonlight: -2.5,
};
export type SceneName = keyof typeof SCENE_EV100;

const MIDDLE_GRAY_LUMINANCE = 0.18;
const CHANNEL_COUNT = 4;
const MIN_CLIPPED_LEVEL = 250;
/** Up to this sRGB level, one level of JPEG error is a sixth of a stop or more. */
const MAX_BLACK_LEVEL = 8;
const MAX_CLIPPED_SHARE = 0.25;

function listLuminances(rgbaPixels: Uint8Array): number[] {
  return Array.from({ length: rgbaPixels.length / CHANNEL_COUNT }, (_, pixelIndex) => {
    const readChannel = (channel: number): number =>
      rgbaPixels[pixelIndex * CHANNEL_COUNT + channel] ?? 0;
    return computeLuminance(readChannel(0), readChannel(1), readChannel(2));
  });
}

/** Meters the spot `rgbaPixels` of a capture whose exposure was `frameEv100`. */
export function computeSpotReading(frameEv100: number, rgbaPixels: Uint8Array): MeterReading {
  const luminances = listLuminances(rgbaPixels);
  const clippedLuminance = linearizeLevel(MIN_CLIPPED_LEVEL);
  const clippedCount = luminances.filter((luminance) => luminance >= clippedLuminance).length;
  if (clippedCount > MAX_CLIPPED_SHARE * luminances.length) return { status: 'spotClipped' };

  const meanLuminance = luminances.reduce((sum, value) => sum + value) / luminances.length;
  if (meanLuminance <= linearizeLevel(MAX_BLACK_LEVEL)) return { status: 'spotBlack' };
  return {
    status: 'measured',
    ev100: frameEv100 + Math.log2(meanLuminance / MIDDLE_GRAY_LUMINANCE),
  };
}

export function computeIncidentReading(lux: number): MeterReading {
  if (lux <= 0) return { status: 'noIlluminance' };
  return { status: 'measured', ev100: computeIncidentEv100(lux) };
}

export function applyCalibration(
  reading: MeterReading | null,
  offsetEv: number,
): MeterReading | null {
  return reading?.status === 'measured' ? { ...reading, ev100: reading.ev100 + offsetEv } : reading;
}

/** Formats to one decimal, without a negative zero. */
export function formatEv(ev: number): string {
  return (Math.round(ev * 10) / 10).toFixed(1).replace('-', '−');
}
