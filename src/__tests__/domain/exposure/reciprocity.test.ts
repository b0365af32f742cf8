import fc from 'fast-check';

import { filmStocks, findFilmStock } from '../../../catalog/filmCatalog';
import { solveExposure } from '../../../domain/exposure/equivalentExposures';
import { getApertureStop } from '../../../domain/exposure/exposureScales';
import { computeReciprocityCorrection } from '../../../domain/exposure/reciprocity';
import { recommendExposure } from '../../../domain/exposure/recommendExposure';

function correctStock(stockId: string, seconds: number) {
  return computeReciprocityCorrection(findFilmStock(stockId)!.reciprocity, seconds);
}

/** At f/8, EV 6 is 1 s. */
function recommendAtF8(stockId: string, filmEv: number) {
  const stop = getApertureStop(8);
  const solution = solveExposure(filmEv, stop, { priority: 'aperture', usesFullStops: false });
  return recommendExposure(
    solution,
    { priority: 'aperture', stop },
    findFilmStock(stockId)!.reciprocity,
  );
}

describe('computeReciprocityCorrection', () => {
  it.each([
    ['ilford-hp5-plus', 10, 20.4],
    ['kodak-tri-x-400', 100, 1200],
    ['kodak-t-max-400', 100, 300],
    ['kodak-tri-x-400', Math.sqrt(10), 10],
  ])('lengthens %s from %d s to %d s', (stockId, seconds, expectedSeconds) => {
    expect(correctStock(stockId, seconds)).toEqual({
      kind: 'time',
      correctedSeconds: expect.closeTo(expectedSeconds, 1),
    });
  });

  it.each([
    ['fujifilm-velvia-50', 32, 1],
    ['kodak-t-max-400', 10, 0.33],
    ['fujifilm-neopan-acros-100-ii', 121, 0.5],
    ['bergger-pancro-400', 1, 0.5],
  ])('opens the aperture for %s at %d s by %d stops', (stockId, seconds, stops) => {
    expect(correctStock(stockId, seconds)).toEqual({ kind: 'aperture', stops });
  });

  it.each([
    ['none', 'ilford-hp5-plus', 0.8],
    ['none', 'kodak-ektachrome-e100', 10],
    ['none', 'bergger-pancro-400', 0.01],
    ['noFigure', 'kodak-ektachrome-e100', 13],
    ['noFigure', 'kodak-tri-x-400', 128],
    ['notRecommended', 'fujifilm-velvia-50', 64],
  ])('returns "%s" for %s at %d s', (kind, stockId, seconds) => {
    expect(correctStock(stockId, seconds)).toEqual({ kind });
  });

  it('reports missing data only above 1 s', () => {
    expect([1, 2].map((seconds) => computeReciprocityCorrection(null, seconds).kind)).toEqual([
      'none',
      'noData',
    ]);
  });

  it('never reduces the exposure of a catalog stock', () => {
    const times = fc.integer({ min: -40, max: 120 }).map((tenths) => 2 ** (tenths / 10));
    const property = fc.property(fc.constantFrom(...filmStocks), times, (stock, seconds) => {
      const correction = correctStock(stock.id, seconds);
      if (correction.kind === 'time') return correction.correctedSeconds >= seconds;
      return correction.kind !== 'aperture' || correction.stops > 0;
    });
    fc.assert(property, { seed: 4, numRuns: 1000 });
  });
});

describe('recommendExposure', () => {
  it('looks up the marked 30 s, not the exact 32 s', () => {
    expect(recommendAtF8('rollei-rpx-100', 1)?.exposureSeconds).toBeCloseTo(150);
  });

  it('opens the aperture and keeps the time for an aperture table', () => {
    expect(recommendAtF8('fujifilm-velvia-50', 1)).toMatchObject({
      fNumber: getApertureStop(5.6).value,
      exposureSeconds: 32,
    });
  });

  it('omits a correction that changes no setting', () => {
    expect(recommendAtF8('kodak-tri-x-400', 9)?.correctionKind).toBe('none');
  });

  it('gives a Bulb time beyond 30 s', () => {
    expect(recommendAtF8('fujifilm-provia-100f', 0)?.exposureSeconds).toBe(64);
  });

  it('returns null beyond an hour', () => {
    expect(recommendAtF8('fujifilm-provia-100f', -6)).toBeNull();
  });
});
