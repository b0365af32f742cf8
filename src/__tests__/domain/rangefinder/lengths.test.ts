import fc from 'fast-check';

import {
  convertToMeters,
  formatDistance,
  formatHeight,
  heightFormSchema,
} from '../../../domain/rangefinder/lengths';

it.each([
  [0.853, 'm', '0.85'],
  [4.43, 'm', '4.4'],
  [33.2, 'm', '33'],
  [3.048, 'ft', '10.0'],
] as const)('formats %d meters in %s as %s', (meters, unit, expectedText) => {
  expect(formatDistance(meters, unit)).toBe(expectedText);
});

describe('heightFormSchema', () => {
  it.each(['1.85', '1,85', ' １．８５ '])('accepts "%s"', (height) => {
    expect(heightFormSchema.parse({ height })).toEqual({ height: 1.85 });
  });

  it.each(['', '0', '-1', '1e2', '1.2.3', '1000'])('rejects "%s" with its message', (height) => {
    expect(heightFormSchema.safeParse({ height }).error?.issues).toMatchObject([
      { message: 'rangefinder.heightInvalid' },
    ]);
  });

  it('shows an entered height unchanged, in either unit', () => {
    const heights = fc
      .integer({ min: 2, max: 99_900 })
      .map((hundredths) => String(hundredths / 100));
    const property = fc.property(heights, fc.constantFrom('m', 'ft'), (text, unit) => {
      const { height } = heightFormSchema.parse({ height: text });
      expect(formatHeight(convertToMeters(height, unit), unit)).toBe(text);
    });
    fc.assert(property, { seed: 5 });
  });
});
