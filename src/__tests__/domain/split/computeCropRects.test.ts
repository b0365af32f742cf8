import fc from 'fast-check';

import {
  ASPECT_RATIOS,
  computeCropRects,
  PIECE_COUNTS,
} from '../../../domain/split/computeCropRects';

const requestArbitrary = fc.record({
  width: fc.integer({ min: 1, max: 20_000 }),
  height: fc.integer({ min: 1, max: 20_000 }),
  pieceCount: fc.constantFrom(...PIECE_COUNTS),
  aspectRatio: fc.constantFrom(...ASPECT_RATIOS),
});
const PROPERTY_OPTIONS = { seed: 9, numRuns: 500 };

describe('computeCropRects', () => {
  it('centers three 3:4 pieces in a 1000×5000 image', () => {
    const rects = computeCropRects({
      width: 1000,
      height: 5000,
      pieceCount: 3,
      aspectRatio: '3:4',
    });

    expect(rects).toEqual([
      { originX: 0, originY: 500, width: 1000, height: 1333 },
      { originX: 0, originY: 1833, width: 1000, height: 1333 },
      { originX: 0, originY: 3166, width: 1000, height: 1333 },
    ]);
  });

  it('rounds the height of a 3:5 piece down', () => {
    const rects = computeCropRects({
      width: 1000,
      height: 5000,
      pieceCount: 2,
      aspectRatio: '3:5',
    });

    expect(rects.map((rect) => rect.height)).toEqual([1666, 1666]);
  });

  it('splits a wide image left to right into portrait pieces', () => {
    const rects = computeCropRects({
      width: 2000,
      height: 1000,
      pieceCount: 2,
      aspectRatio: '3:4',
    });

    expect(rects).toEqual([
      { originX: 250, originY: 0, width: 750, height: 1000 },
      { originX: 1000, originY: 0, width: 750, height: 1000 },
    ]);
  });

  it.each([
    { width: 1000, height: 5000, expectedCount: 3 },
    { width: 1000, height: 2666, expectedCount: 2 },
    { width: 1000, height: 2665, expectedCount: 0 },
    { width: 1500, height: 1000, expectedCount: 2 },
    { width: 1499, height: 1000, expectedCount: 0 },
    { width: 1000, height: 1000, expectedCount: 0 },
    { width: 1000, height: 1, expectedCount: 0 },
    { width: 0, height: 0, expectedCount: 0 },
    { width: -1, height: -1, expectedCount: 0 },
  ])('fits $expectedCount of six pieces in $width × $height', ({ expectedCount, ...size }) => {
    const rects = computeCropRects({ ...size, pieceCount: 6, aspectRatio: '3:4' });

    expect(rects).toHaveLength(expectedCount);
  });

  it('returns only whole pixels inside the image', () => {
    const property = fc.property(requestArbitrary, (request) => {
      for (const rect of computeCropRects(request)) {
        expect(Object.values(rect).every(Number.isInteger)).toBe(true);
        expect(Math.min(rect.originX, rect.originY)).toBeGreaterThanOrEqual(0);
        expect(rect.originX + rect.width).toBeLessThanOrEqual(request.width);
        expect(rect.originY + rect.height).toBeLessThanOrEqual(request.height);
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('leaves no gap and no overlap between pieces', () => {
    const property = fc.property(requestArbitrary, (request) => {
      const rects = computeCropRects(request);
      rects.slice(0, -1).forEach((rect, index) => {
        const expectedOrigin =
          request.width > request.height
            ? { originX: rect.originX + rect.width }
            : { originY: rect.originY + rect.height };
        expect(rects[index + 1]).toEqual({ ...rect, ...expectedOrigin });
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
