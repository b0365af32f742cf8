import { getDefaultSplitOptions } from '../../../domain/split/getDefaultSplitOptions';

describe('getDefaultSplitOptions', () => {
  it.each([
    { width: 1000, height: 5000, expected: { pieceCount: 3, aspectRatio: '3:4' } },
    { width: 1000, height: 30_000, expected: { pieceCount: 6, aspectRatio: '3:4' } },
    { width: 1300, height: 1000, expected: { pieceCount: 2, aspectRatio: '3:5' } },
    { width: 1000, height: 2000, expected: null },
  ])('returns $expected for $width × $height', ({ expected, ...size }) => {
    expect(getDefaultSplitOptions(size)).toEqual(expected);
  });
});
