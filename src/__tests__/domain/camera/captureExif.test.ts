import fc from 'fast-check';

import { normalizeExif } from '../../../domain/camera/captureExif';
import { computeEv100 } from '../../../domain/exposure/computeEv100';

function readEv100(tags: Record<string, unknown>): number {
  return computeEv100(normalizeExif(tags).exposure!);
}

describe.each([
  { fNumber: 1, seconds: 1, iso: 100, expectedEv: 0 },
  { fNumber: 16, seconds: 1 / 125, iso: 100, expectedEv: 14.97 },
  { fNumber: 8, seconds: 1 / 250, iso: 100, expectedEv: 13.97 },
  { fNumber: 5.6, seconds: 1, iso: 100, expectedEv: 4.97 },
  { fNumber: 1.8, seconds: 1 / 50, iso: 400, expectedEv: 5.34 },
  { fNumber: 1.8, seconds: 1 / 4000, iso: 50, expectedEv: 14.66 },
  { fNumber: 1.6, seconds: 1 / 15, iso: 3200, expectedEv: 0.26 },
])(
  'f/$fNumber, $seconds s, ISO $iso is EV $expectedEv',
  ({ fNumber, seconds, iso, expectedEv }) => {
    it('from the iOS tags', () => {
      const tags = { FNumber: fNumber, ExposureTime: seconds, ISOSpeedRatings: [iso] };
      expect(readEv100(tags)).toBeCloseTo(expectedEv, 2);
    });

    it('from the Android tags', () => {
      const tags = { FNumber: fNumber, ExposureTime: seconds, ISOSpeedRatings: iso };
      expect(readEv100(tags)).toBeCloseTo(expectedEv, 2);
    });
  },
);

describe('normalizeExif', () => {
  it('falls back to the APEX tags', () => {
    const tags = { ExposureTime: 0, ShutterSpeedValue: 7, ApertureValue: 2, ISOSpeedRatings: 50 };
    expect(normalizeExif(tags).exposure).toEqual({ fNumber: 2, exposureSeconds: 1 / 128, iso: 50 });
  });

  it.each(['FNumber', 'ExposureTime', 'ISOSpeedRatings'])('has no exposure when %s is 0', (tag) => {
    const tags = { FNumber: 2, ExposureTime: 1, ISOSpeedRatings: 100, [tag]: 0 };
    expect(normalizeExif({ ...tags, ShutterSpeedValue: 0, ApertureValue: 0 }).exposure).toBeNull();
  });

  it.each(['FocalLenIn35mmFilm', 'FocalLengthIn35mmFilm'])(
    'reads the focal length from %s',
    (tag) => {
      expect(normalizeExif({ [tag]: 26 }).focalLength35mm).toBe(26);
    },
  );

  it('has no values for a capture without EXIF', () => {
    expect(normalizeExif(undefined)).toEqual({ exposure: null, focalLength35mm: null });
  });

  it('returns only positive finite values, whatever the tags hold', () => {
    const tag = fc.oneof(fc.double(), fc.anything());
    const tags = fc.record({
      FNumber: tag,
      ExposureTime: tag,
      ShutterSpeedValue: tag,
      ISOSpeedRatings: tag,
    });
    const property = fc.property(tags, (exif) =>
      Object.values<number>({ ...normalizeExif(exif).exposure }).every(
        (value) => value > 0 && value < Infinity,
      ),
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
