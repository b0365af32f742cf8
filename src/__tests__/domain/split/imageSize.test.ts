import { findDecodeError, reduceImageSize } from '../../../domain/split/imageSize';

describe('findDecodeError', () => {
  it.each([
    { width: 5000, height: 20_000, expected: null },
    { width: 5000, height: 20_001, expected: 'tooLarge' },
    { width: 0, height: 0, expected: 'unreadable' },
    { width: -1, height: -1, expected: 'unreadable' },
  ])('returns $expected for $width × $height', ({ expected, ...size }) => {
    expect(findDecodeError(size)).toBe(expected);
  });
});

describe('reduceImageSize', () => {
  it('limits the long side', () => {
    expect(reduceImageSize({ width: 400, height: 300 }, 200)).toEqual({ width: 200, height: 150 });
  });

  it('limits the short side', () => {
    expect(reduceImageSize({ width: 10, height: 50 }, 200, 4)).toEqual({ width: 4, height: 20 });
  });

  it('does not enlarge a small image', () => {
    expect(reduceImageSize({ width: 40, height: 30 }, 200)).toEqual({ width: 40, height: 30 });
  });

  it('keeps at least one pixel on each side', () => {
    expect(reduceImageSize({ width: 1, height: 9000 }, 200)).toEqual({ width: 1, height: 200 });
  });
});
