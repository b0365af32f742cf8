import {
  computeFocalPixels,
  estimateDistance,
  isPhoneTilted,
} from '../../../domain/rangefinder/estimateDistance';

it('converts 26 mm to 390.6 points on a 390 × 520 image', () => {
  expect(computeFocalPixels(26, { width: 390, height: 520 })).toBeCloseTo(390.6, 1);
});

describe('estimateDistance', () => {
  it('measures a subject of exactly 20 pixels', () => {
    expect(estimateDistance(1.7, 400, 20)).toBeCloseTo(34);
  });

  it('gives no distance below 20 pixels', () => {
    expect(estimateDistance(1.7, 400, 19)).toBeNull();
  });
});

it.each([
  ['upright', { x: 0, y: -1, z: 0 }, false],
  ['pitched by 6°', { x: 0, y: -0.99, z: -0.1 }, false],
  ['pitched by 15°', { x: 0, y: -0.97, z: 0.26 }, true],
  ['in landscape', { x: -1, y: 0, z: 0 }, true],
])('detects the tilt of a phone that is %s', (_, gravity, isTilted) => {
  expect(isPhoneTilted(gravity)).toBe(isTilted);
});
