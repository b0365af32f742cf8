import fc from 'fast-check';

import { deriveColor, getContrastRatio, WHITE } from '../../../styles/artwork/colors';
import {
  drawCustomFilmCover,
  type CustomFilm,
} from '../../../styles/artwork/film/customFilmArtwork';
import { inferBodyStyle } from '../../../styles/artwork/gear/bodyStyles';
import { getBrandColor } from '../../../styles/artwork/gear/brandColors';

function getLabelTexts(film: CustomFilm): string[] {
  return drawCustomFilmCover(film).labels.map((label) => label.text);
}

describe('drawCustomFilmCover', () => {
  it('prints the speed once when the name contains it', () => {
    expect(getLabelTexts({ brand: 'Acme', model: 'Pan 400', iso: 400 })).toEqual([
      'ACME',
      'PAN',
      '400',
    ]);
  });

  it('wraps a long name at a space', () => {
    const texts = getLabelTexts({ brand: 'Acme', model: 'Aerial Survey Color', iso: 100 });

    expect(texts).toEqual(['ACME', 'AERIAL SURVEY', 'COLOR', '100']);
  });

  it('truncates a Chinese name that exceeds two lines', () => {
    const texts = getLabelTexts({ brand: '乐凯', model: '航空黑白全色胶片分装卷', iso: null });

    expect(texts).toEqual(['乐凯', '航空黑白', '全色胶…']);
  });
});

describe('deriveColor', () => {
  it('keeps white text readable for any name', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(getContrastRatio(deriveColor(name), WHITE)).toBeGreaterThanOrEqual(4.5);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getBrandColor', () => {
  it('recognizes a known brand in any letter case', () => {
    expect(getBrandColor(' NIKON ')).toBe('#F5C814');
  });

  it('derives the color of an unknown brand', () => {
    expect(getBrandColor('海鸥')).toBe(deriveColor('海鸥'));
  });
});

describe('inferBodyStyle', () => {
  it.each([
    ['camera', '6x6', 'tlr'],
    ['camera', null, 'slr'],
    ['lens', '6x6', 'lens'],
  ] as const)('draws a %s of format %s as %s', (type, format, expectedBodyStyle) => {
    expect(inferBodyStyle(type, format)).toBe(expectedBodyStyle);
  });
});
