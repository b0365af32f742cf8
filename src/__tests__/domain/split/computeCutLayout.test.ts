import { computeCropRects } from '../../../domain/split/computeCropRects';
import { computeCutLayout, type CutLayout } from '../../../domain/split/computeCutLayout';

function computeTwoPieceLayout(width: number, height: number): CutLayout {
  const rects = computeCropRects({ width, height, pieceCount: 2, aspectRatio: '3:4' });
  return computeCutLayout({ width, height }, rects);
}

describe('computeCutLayout', () => {
  it('adds the odd pixel of the remainder to the end trim', () => {
    expect(computeTwoPieceLayout(300, 901)).toMatchObject({ startTrim: 50, endTrim: 51 });
  });

  it('measures the cuts of a wide image from its left edge', () => {
    expect(computeTwoPieceLayout(700, 400).cutOffsets).toEqual([50, 350, 650]);
  });

  it('shows only the adjacent part of long trimmed ends', () => {
    expect(computeTwoPieceLayout(300, 10_800)).toMatchObject({
      visibleRect: { originX: 0, originY: 4840, width: 300, height: 1120 },
      cutOffsets: [160, 560, 960],
    });
  });

  it('shows the whole image without cuts when no pieces fit', () => {
    expect(computeTwoPieceLayout(300, 500)).toMatchObject({
      visibleRect: { originX: 0, originY: 0, width: 300, height: 500 },
      cutOffsets: [],
    });
  });
});
