import { formatStopOffset, STEPS_PER_STOP } from '../exposure/exposureScales';

interface PushPull {
  direction: 'push' | 'pull';
  /** Signed stops, such as "+2" or "−⅔". */
  stops: string;
}

/** Compares the shot ISO with the box speed, to a third of a stop. Null when they agree. */
export function computePushPull(boxIso: number | null, shotIso: number | null): PushPull | null {
  if (!boxIso || !shotIso) return null;
  const stops = Math.log2(shotIso / boxIso);
  if (Math.round(Math.abs(stops) * STEPS_PER_STOP) === 0) return null;
  return { direction: stops > 0 ? 'push' : 'pull', stops: formatStopOffset(stops) };
}
