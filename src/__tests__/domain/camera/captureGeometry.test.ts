import fc from 'fast-check';

import {
  computeRotationDegrees,
  mapViewPointToRegion,
} from '../../../domain/camera/captureGeometry';

const PORTRAIT = { width: 300, height: 400 };
const LANDSCAPE = { width: 400, height: 300 };

describe('computeRotationDegrees', () => {
  it.each([
    ['upright', PORTRAIT, { x: 0, y: -1, z: 0 }, 0],
    ['flat', PORTRAIT, { x: 0, y: 0.1, z: -1 }, 0],
    ['on its left edge', LANDSCAPE, { x: -1, y: 0, z: 0 }, 90],
    ['upside down', PORTRAIT, { x: 0, y: 1, z: 0 }, 180],
    ['on its right edge', LANDSCAPE, { x: 1, y: 0, z: 0 }, 270],
  ])('handles a phone that is %s', (_, size, gravity, expectedDegrees) => {
    expect(computeRotationDegrees(size, gravity)).toBe(expectedDegrees);
  });
});

describe('mapViewPointToRegion', () => {
  it('returns an integer region inside the capture', () => {
    const fraction = fc.double({ min: -0.1, max: 1.1, noNaN: true });
    const side = fc.integer({ min: 1, max: 8000 });
    const captures = fc.record({
      width: side,
      height: side,
      rotationDegrees: fc.constantFrom(0, 90, 180, 270),
    });

    const property = fc.property(fraction, fraction, captures, (x, y, capture) => {
      const region = mapViewPointToRegion({ x, y }, 0.1, capture);
      expect(Object.values(region).every((value) => Number.isInteger(value) && value >= 0)).toBe(
        true,
      );
      expect(region.originX + region.width).toBeLessThanOrEqual(capture.width);
      expect(region.originY + region.height).toBeLessThanOrEqual(capture.height);
    });
    fc.assert(property, { seed: 2 });
  });
});
