import { fillCircle, type Artwork } from '../shapes';
import { drawCamera, drawLockedPhoneCamera } from './cameraScenes';
import { drawCanister, drawCutStrip, drawScannedBox, drawTornFilm } from './filmScenes';
import { darkIllustrationColors, lightIllustrationColors } from './illustrationColors';
import {
  drawArchiveBox,
  drawChart,
  drawMagnifier,
  drawNotebook,
  drawSpreadsheet,
} from './recordScenes';

/** Each scene is drawn in a 170 × 170 box. */
const SCENE_BY_NAME = {
  film: drawCanister,
  gear: drawCamera,
  stats: drawChart,
  search: drawMagnifier,
  error: drawTornFilm,
  camera: drawLockedPhoneCamera,
  scan: drawScannedBox,
  split: drawCutStrip,
  spreadsheet: drawSpreadsheet,
  backup: drawArchiveBox,
  frames: drawNotebook,
};

export type IllustrationName = keyof typeof SCENE_BY_NAME;

export function drawIllustration(name: IllustrationName, isDarkTheme: boolean): Artwork {
  const colors = isDarkTheme ? darkIllustrationColors : lightIllustrationColors;
  return {
    width: 170,
    height: 170,
    shapes: [fillCircle(85, 85, 79, colors.disc), ...SCENE_BY_NAME[name](colors)],
    labels: [],
  };
}
