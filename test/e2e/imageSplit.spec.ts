import type { Download } from '@playwright/test';
import sharp from 'sharp';

import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

/** In gray levels. JPEG compression causes less than 2, and an offset of one pixel over 20. */
const MAX_MEAN_ERROR = 3;

interface ExpectedPiece {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Adjacent pixels differ widely, and the pattern does not repeat within 5,000 pixels. */
function getGrayLevel(x: number, y: number): number {
  return (((x * x) % 5003) + ((y * y) % 5009)) % 256;
}

function createPatternImage(width: number, height: number): Promise<Buffer> {
  const pixels = new Uint8Array(width * height).map((_, index) =>
    getGrayLevel(index % width, Math.floor(index / width)),
  );
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}

async function expectPieces(downloads: Download[], expectedPieces: ExpectedPiece[]): Promise<void> {
  await expect.poll(() => downloads.length).toBe(expectedPieces.length);
  for (const [pieceIndex, { left, top, width, height }] of expectedPieces.entries()) {
    const { data, info } = await sharp(await downloads[pieceIndex]!.path())
      .extractChannel('green')
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width, height });

    const totalError = data.reduce((sum, grayLevel, index) => {
      const expectedLevel = getGrayLevel(left + (index % width), top + Math.floor(index / width));
      return sum + Math.abs(grayLevel - expectedLevel);
    }, 0);
    expect(totalError / data.length).toBeLessThan(MAX_MEAN_ERROR);
  }
}

/** Returns a list that receives each image that the preview saves or shares. */
async function openSplitter(app: AppDriver, image: Buffer, query = ''): Promise<Download[]> {
  const downloads: Download[] = [];
  app.page.on('download', (download) => downloads.push(download));
  await app.openApp(query);
  await app.openTab('Tools');
  await app.pressButton(/Long-image split/);
  await app.chooseFile('Choose image', 'image.png', image);
  return downloads;
}

test('saves a 1000×5000 image as three 1000×1333 pieces', async ({ app }) => {
  const downloads = await openSplitter(app, await createPatternImage(1000, 5000));

  await app.pressByRole('radio', '3');
  await app.pressByRole('radio', '3:4');
  await app.pressButton('Save 3 pieces');

  await expect(app.getByText('3 pieces saved to your photos, in order.')).toBeVisible();
  await expectPieces(
    downloads,
    [500, 1833, 3166].map((top) => ({ left: 0, top, width: 1000, height: 1333 })),
  );
});

test('shares a piece of a panorama when library access is denied', async ({ app }) => {
  const downloads = await openSplitter(app, await createPatternImage(3000, 1000), 'photos=denied');
  await app.pressByRole('radio', '2');
  await app.pressByRole('radio', '3:5');
  await app.pressButton('Save 2 pieces');
  await expect(app.getByRole('button', 'Open settings')).toBeVisible();

  await app.pressButton('Share piece 2');

  await expectPieces(downloads, [{ left: 1500, top: 0, width: 600, height: 1000 }]);
});

test('explains that a damaged file did not open', async ({ app }) => {
  await openSplitter(app, Buffer.from('not an image'));

  await expect(app.getByText('This image did not open')).toBeVisible();
});
