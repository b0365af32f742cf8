/** A third stop. `value` is exact, `label` is the nominal marking, and `index % 3 === 0` is a full stop. */
export interface ExposureStop {
  index: number;
  value: number;
  label: string;
}

export const STEPS_PER_STOP = 3;

/** The exact value of the marking "30". */
const MAX_SHUTTER_SECONDS = 32;
const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

function defineScale(
  firstIndex: number,
  computeValue: (index: number) => number,
  labels: string,
): readonly ExposureStop[] {
  return labels.split(/\s+/).map((label, offset) => {
    const index = firstIndex + offset;
    return { index, value: computeValue(index), label };
  });
}

/** f/1 (index 0) to f/64 (index 36). A label has no "f/". */
export const APERTURE_STOPS = defineScale(
  0,
  (index) => 2 ** (index / 6),
  `1 1.1 1.2 1.4 1.6 1.8 2 2.2 2.5 2.8 3.2 3.5 4 4.5 5 5.6 6.3 7.1 8 9 10 11 13 14 16 18 20
   22 25 29 32 36 40 45 51 57 64`,
);

export function computeShutterSeconds(index: number): number {
  return 2 ** (-index / STEPS_PER_STOP);
}

/** 30 s (index -15) to 1/8000 s (index 39). A label has no unit. */
export const SHUTTER_STOPS = defineScale(
  -15,
  computeShutterSeconds,
  `30 25 20 15 13 10 8 6 5 4 3.2 2.5 2 1.6 1.3 1 0.8 0.6 1/2 0.4 0.3 1/4 1/5 1/6 1/8 1/10 1/13
   1/15 1/20 1/25 1/30 1/40 1/50 1/60 1/80 1/100 1/125 1/160 1/200 1/250 1/320 1/400 1/500 1/640
   1/800 1/1000 1/1250 1/1600 1/2000 1/2500 1/3200 1/4000 1/5000 1/6400 1/8000`,
);

/** ISO 3 (index -15) to ISO 25600 (index 24). */
export const ISO_STOPS = defineScale(
  -15,
  (index) => 100 * 2 ** (index / STEPS_PER_STOP),
  `3 4 5 6 8 10 12 16 20 25 32 40 50 64 80 100 125 160 200 250 320 400 500 640 800 1000 1250 1600
   2000 2500 3200 4000 5000 6400 8000 10000 12800 16000 20000 25600`,
);

export function getNearestStop(stops: readonly ExposureStop[], exactIndex: number): ExposureStop {
  return stops.reduce((nearest, stop) =>
    Math.abs(stop.index - exactIndex) < Math.abs(nearest.index - exactIndex) ? stop : nearest,
  );
}

export function getApertureStop(fNumber: number): ExposureStop {
  return getNearestStop(APERTURE_STOPS, 6 * Math.log2(fNumber));
}

/** Returns the marked time of a shutter stop, which datasheets use: 30 where `value` is 32. */
export function getNominalSeconds({ label }: ExposureStop): number {
  return label.startsWith('1/') ? 1 / Number(label.slice(2)) : Number(label);
}

/** Formats the nearest third stop: "f/5.6". */
export function formatAperture(fNumber: number): string {
  return `f/${getApertureStop(fNumber).label}`;
}

/** Formats a timed exposure: "45 s", "2 min 8 s", "1 h 20 min". */
function formatLongTime(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  if (wholeSeconds < 100) return `${wholeSeconds} s`;

  const precision = wholeSeconds < 10 * SECONDS_PER_MINUTE ? 1 : SECONDS_PER_MINUTE;
  const total = Math.round(wholeSeconds / precision) * precision;
  const parts = [
    { count: Math.floor(total / SECONDS_PER_HOUR), unit: 'h' },
    { count: Math.floor((total % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE), unit: 'min' },
    { count: total % SECONDS_PER_MINUTE, unit: 's' },
  ];
  return parts
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count} ${unit}`)
    .join(' ');
}

/** Formats the nearest third stop ("1/500", "2 s"), or the time itself beyond the scale ("4 min 16 s"). */
export function formatShutter(seconds: number): string {
  if (Math.round(seconds) > MAX_SHUTTER_SECONDS) return formatLongTime(seconds);
  const { label } = getNearestStop(SHUTTER_STOPS, -STEPS_PER_STOP * Math.log2(seconds));
  return label.includes('/') ? label : `${label} s`;
}

/** Formats `stops` to the nearest third, with a sign: "+1⅓", "−⅔", "±0". */
export function formatStopOffset(stops: number): string {
  const stepCount = Math.round(Math.abs(stops) * STEPS_PER_STOP);
  if (stepCount === 0) return '±0';
  const wholeStops = Math.floor(stepCount / STEPS_PER_STOP);
  const fraction = ['', '⅓', '⅔'][stepCount % STEPS_PER_STOP];
  return `${stops > 0 ? '+' : '−'}${wholeStops || ''}${fraction}`;
}

/** Adds `stepCount` third stops to `stops`, without accumulating floating-point error. */
export function addSteps(stops: number, stepCount: number): number {
  return (Math.round(stops * STEPS_PER_STOP) + stepCount) / STEPS_PER_STOP;
}
