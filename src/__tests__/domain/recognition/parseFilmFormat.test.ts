import fc from 'fast-check';

import { parseFilmFormat } from '../../../domain/recognition/parseFilmFormat';

describe('parseFilmFormat', () => {
  it.each([
    ['135', '135'],
    ['35mm', '135'],
    ['135-36', '135'],
    ['DX135x24EXP', '135'],
    ['24 × 36 mm', '135'],
    ['120', '120'],
    ['Portra 400 120', '120'],
    ['120 Format', '120'],
    ['110 Pocket', '110'],
    ['instax mini', 'instax'],
    ['4x5', 'sheet'],
    ['8" x 10"', 'sheet'],
    ['SX-70', 'other'],
    ['127 roll film', 'other'],
  ])('reads "%s" as %s', (line, expected) => {
    expect(parseFilmFormat([line])).toBe(expected);
  });

  it.each(['Portra 400', 'CAT 120 4455', '731 120 66', '120 ml', '1/120', '1350', '6x4,5'])(
    'finds no format in "%s"',
    (line) => {
      expect(parseFilmFormat([line])).toBeNull();
    },
  );

  it('accepts several mentions of one format', () => {
    expect(parseFilmFormat(['135-36', '35 mm'])).toBe('135');
  });

  it('returns null when the formats conflict', () => {
    expect(parseFilmFormat(['35mm', '120'])).toBeNull();
  });

  it('finds no format inside a longer number', () => {
    const size = fc.constantFrom('110', '120', '135');
    const property = fc.property(fc.nat(), size, fc.nat(), (prefix, digits, suffix) => {
      expect(parseFilmFormat([`${prefix}${digits}${suffix}`])).toBeNull();
    });

    fc.assert(property, { seed: 1 });
  });
});
