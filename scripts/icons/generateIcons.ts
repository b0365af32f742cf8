import path from 'node:path';
import type { Sharp } from 'sharp';

import { WHITE } from '../../src/styles/artwork/colors';
import type { Shape } from '../../src/styles/artwork/shapes';
import { lightPalette } from '../../src/styles/palettes';
import { rasterizeArtwork } from '../covers/rasterizeArtwork';
import { drawMark } from './drawMark';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');

/** Keeps the mark inside Android's safe zone, a circle of 66 dp on a 108 dp layer. */
const SAFE_ZONE_SCALE = 0.58;

function renderIcon(shapes: Shape[], pixelSize: number): Sharp {
  return rasterizeArtwork({ width: 100, height: 100, shapes, labels: [] }, pixelSize);
}

function drawSilhouette(scale: number): Shape[] {
  return drawMark(scale).map((shape) => ({ ...shape, fill: WHITE }));
}

async function generateIcons(): Promise<void> {
  const imagesByFileName = {
    // The App Store rejects an icon that has an alpha channel.
    'icon.png': renderIcon(drawMark(0.86), 1024).flatten({ background: lightPalette.appBar }),
    'adaptive-icon.png': renderIcon(drawMark(SAFE_ZONE_SCALE), 1024),
    'monochrome-icon.png': renderIcon(drawSilhouette(SAFE_ZONE_SCALE), 1024),
    'splash-icon.png': renderIcon(drawMark(0.86), 1024),
    'notification-icon.png': renderIcon(drawSilhouette(1.05), 96),
  };
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(ASSET_DIRECTORY, fileName));
    console.log(`Wrote assets/${fileName}`);
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
