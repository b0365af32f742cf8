import fc from 'fast-check';

import {
  computeFilmEv,
  listFixedStops,
  solveExposure,
  type ScaleOptions,
} from '../../../domain/exposure/equivalentExposures';
import {
  getApertureStop,
  getNearestStop,
  SHUTTER_STOPS,
} from '../../../domain/exposure/exposureScales';

const APERTURE_PRIORITY: ScaleOptions = { priority: 'aperture', usesFullStops: false };
const SHUTTER_PRIORITY: ScaleOptions = { priority: 'shutter', usesFullStops: false };
const F16 = getApertureStop(16);
const SHUTTER_125 = getNearestStop(SHUTTER_STOPS, 21);

describe('computeFilmEv', () => {
  it.each([
    ['adds two stops for ISO 400', { iso: 400 }, 17],
    ['gives more light for positive compensation', { compensationEv: 1 }, 14],
    ['gives more light behind a filter', { filterStops: 3 }, 12],
  ])('%s', (_, changes, expectedEv) => {
    const settings = { iso: 100, compensationEv: 0, filterStops: 0, ...changes };
    expect(computeFilmEv(15, settings)).toBe(expectedEv);
  });
});

describe('solveExposure', () => {
  it('gives 1/500 at f/16 and EV 17', () => {
    expect(solveExposure(17, F16, APERTURE_PRIORITY)).toMatchObject({
      shutter: { label: '1/500' },
    });
  });

  it('gives f/18 at 1/125 and EV 15.3', () => {
    expect(solveExposure(15.3, SHUTTER_125, SHUTTER_PRIORITY)).toMatchObject({
      aperture: { label: '18' },
    });
  });

  it('reports the overexposure from rounding to a full stop', () => {
    expect(solveExposure(17.3, F16, { priority: 'aperture', usesFullStops: true })).toMatchObject({
      shutter: { label: '1/500' },
      roundingErrorEv: expect.closeTo(0.3),
    });
  });

  it.each([
    [2.7, 'tooDark'],
    [3, 'inRange'],
    [21, 'inRange'],
    [21.3, 'tooBright'],
  ])('finds EV %d %s at f/16', (filmEv, expectedStatus) => {
    expect(solveExposure(filmEv, F16, APERTURE_PRIORITY).status).toBe(expectedStatus);
  });

  it.each([
    [6.7, 'tooDark'],
    [6.9, 'inRange'],
    [19, 'inRange'],
    [19.3, 'tooBright'],
  ])('finds EV %d %s at 1/125', (filmEv, expectedStatus) => {
    expect(solveExposure(filmEv, SHUTTER_125, SHUTTER_PRIORITY).status).toBe(expectedStatus);
  });

  it('keeps every pair within half a step of the EV', () => {
    const scaleOptions = fc.record({
      priority: fc.constantFrom('aperture', 'shutter'),
      usesFullStops: fc.boolean(),
    });
    const filmEvs = fc.integer({ min: -600, max: 2600 }).map((hundredths) => hundredths / 100);

    const property = fc.property(filmEvs, scaleOptions, (filmEv, options) =>
      listFixedStops(options)
        .map((stop) => solveExposure(filmEv, stop, options))
        .filter((solution) => solution.status === 'inRange')
        .map(({ aperture, shutter }) => Math.log2(aperture.value ** 2 / shutter.value))
        .every((ev) => Math.abs(ev - filmEv) < (options.usesFullStops ? 0.501 : 0.167)),
    );
    fc.assert(property, { seed: 3 });
  });
});
