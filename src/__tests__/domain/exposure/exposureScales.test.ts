import {
  addSteps,
  APERTURE_STOPS,
  formatAperture,
  formatShutter,
  formatStopOffset,
  getNominalSeconds,
  ISO_STOPS,
  SHUTTER_STOPS,
} from '../../../domain/exposure/exposureScales';

describe('the scales', () => {
  it('marks the full apertures', () => {
    const labels = APERTURE_STOPS.filter(({ index }) => index % 3 === 0).map(({ label }) => label);
    expect(labels.join(' ')).toBe('1 1.4 2 2.8 4 5.6 8 11 16 22 32 45 64');
  });

  it('labels each shutter stop within a sixth of a stop', () => {
    const errors = SHUTTER_STOPS.map((stop) => Math.log2(getNominalSeconds(stop) / stop.value));
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1 / 6);
  });

  it('labels each aperture and ISO within 6% of its exact value', () => {
    const errors = [...APERTURE_STOPS, ...ISO_STOPS].map(
      ({ label, value }) => Number(label) / value - 1,
    );
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.06);
  });
});

it.each([
  [8, 'f/8'],
  [Math.SQRT2 * 4, 'f/5.6'],
  [1.8, 'f/1.8'],
])('formats aperture %d as %s', (fNumber, expectedText) => {
  expect(formatAperture(fNumber)).toBe(expectedText);
});

it.each([
  [1 / 8192, '1/8000'],
  [1 / 512, '1/500'],
  [0.4, '0.4 s'],
  [2, '2 s'],
  [32, '30 s'],
  [50, '50 s'],
  [119.8, '2 min'],
  [256, '4 min 16 s'],
  [1210, '20 min'],
  [4800, '1 h 20 min'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatShutter(seconds)).toBe(expectedText);
});

it.each([
  [0, '±0'],
  [2, '+2'],
  [4 / 3, '+1⅓'],
  [-2 / 3, '−⅔'],
])('formats an offset of %d stops as %s', (stops, expectedText) => {
  expect(formatStopOffset(stops)).toBe(expectedText);
});

it('returns to exactly 0 after equal steps up and down', () => {
  expect([1, 1, 1, 1, -1, -1, -1, -1].reduce(addSteps, 0)).toBe(0);
});
