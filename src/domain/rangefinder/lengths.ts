import { z } from 'zod';

import type { Preferences } from '../settings/preferences';

export type DistanceUnit = Preferences['distanceUnit'];

export const DEFAULT_HEIGHT_METERS = 1.7;

export const HEIGHT_PRESETS = [
  { name: 'adult', meters: DEFAULT_HEIGHT_METERS },
  { name: 'child', meters: 1.2 },
  { name: 'head', meters: 0.23 },
  { name: 'door', meters: 2 },
  { name: 'car', meters: 1.5 },
] as const;

const METERS_PER_UNIT: Record<DistanceUnit, number> = { m: 1, ft: 0.3048 };
const MIN_HEIGHT = 0.02;
const MAX_HEIGHT = 999;

export function convertToMeters(length: number, unit: DistanceUnit): number {
  return length * METERS_PER_UNIT[unit];
}

/** Formats `meters` in `unit`, with up to two decimals and no symbol: "1.7", "5.58". */
export function formatHeight(meters: number, unit: DistanceUnit): string {
  return String(Number((meters / METERS_PER_UNIT[unit]).toFixed(2)));
}

/** Formats `meters` in `unit`, with fewer decimals as the estimate gets coarser: "0.85", "4.4", "33". */
export function formatDistance(meters: number, unit: DistanceUnit): string {
  const distance = meters / METERS_PER_UNIT[unit];
  if (distance < 2) return distance.toFixed(2);
  return distance.toFixed(distance < 20 ? 1 : 0);
}

/** Accepts a decimal point or comma, and full-width digits. Returns NaN for any other text. */
function parseDecimal(text: string): number {
  const decimal = text.normalize('NFKC').trim().replace(/[,。]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(decimal) ? Number(decimal) : NaN;
}

/** `height` is in the user's distance unit. */
export const heightFormSchema = z.object({
  height: z
    .string()
    .transform(parseDecimal)
    .refine((height) => height >= MIN_HEIGHT && height <= MAX_HEIGHT, 'rangefinder.heightInvalid'),
});
