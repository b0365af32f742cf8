import path from 'node:path';
import sharp from 'sharp';

const COLUMN_COUNT = 9;
const TILES_PER_SHEET = 45;
const TILE_SIZE = 156;
const GAP = 12;
const CELL_SIZE = TILE_SIZE + GAP;
const BACKGROUND = '#9AA3AE';

async function writeContactSheet(images: Buffer[], filePath: string): Promise<void> {
  const tiles = await Promise.all(
    images.map(async (image, index) => ({
      input: await sharp(image).resize(TILE_SIZE).png().toBuffer(),
      left: GAP + CELL_SIZE * (index % COLUMN_COUNT),
      top: GAP + CELL_SIZE * Math.floor(index / COLUMN_COUNT),
    })),
  );
  const width = GAP + CELL_SIZE * COLUMN_COUNT;
  const height = GAP + CELL_SIZE * Math.ceil(images.length / COLUMN_COUNT);
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND } })
    .composite(tiles)
    .toFile(filePath);
}

/** Writes `images` as grids named `<name>-1.png`, `<name>-2.png` and so on. */
export async function writeContactSheets(
  images: Buffer[],
  outputDirectory: string,
  name: string,
): Promise<void> {
  const sheetCount = Math.ceil(images.length / TILES_PER_SHEET);
  for (let index = 0; index < sheetCount; index += 1) {
    await writeContactSheet(
      images.slice(index * TILES_PER_SHEET, (index + 1) * TILES_PER_SHEET),
      path.join(outputDirectory, `${name}-${index + 1}.png`),
    );
  }
}
