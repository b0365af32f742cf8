import {
  fillCircle,
  fillPath,
  fillRect,
  outlineShape,
  repeatShape,
  strokePath,
  transformShapes,
  type Shape,
} from '../shapes';
import { drawDial, drawKnurling, materials } from './parts';

const { lightChrome, chrome, darkChrome, steel, graphite, leather, black } = materials;
const { reflection, cream, tan, amber, red, green } = materials;

/** Draws a lens from the side, standing on its mount. */
export function drawLens(): Shape[] {
  return [
    fillPath('M26 19Q50 2 74 19Z', reflection),
    strokePath('M37 15.4Q42 13.2 48 12.9', lightChrome, 1.4),
    fillRect(33, 84, 34, 6, darkChrome, 1.5),
    fillRect(28, 80, 44, 6, lightChrome, 1.5),
    fillRect(23, 22, 54, 50, black),
    fillRect(20, 17, 60, 11, leather, 2),
    fillRect(20, 17, 60, 2.6, chrome, 1.2),
    fillRect(19, 30, 62, 28, leather, 2.5),
    ...repeatShape(15, (index) => fillRect(21 + 4 * index, 33, 2, 14, steel, 1)),
    strokePath('M26 52.5h4M36 52.5h4M47.5 52.5h5', lightChrome, 1.7),
    strokePath('M60 52.5h4M70 52.5h4', amber, 1.7),
    fillRect(22, 59, 56, 9, chrome, 1),
    strokePath('M50 61V66', red, 1.5),
    strokePath('M32 61v3M38 61v3M44 61v3M56 61v3M62 61v3M68 61v3', steel, 1),
    fillRect(21, 69, 58, 12, leather, 2),
    drawKnurling(23, 71.5, 10, 7, steel),
    drawKnurling(67, 71.5, 10, 7, steel),
    ...repeatShape(5, (index) => fillCircle(38 + 6 * index, 75, 1.2, lightChrome)),
  ];
}

export function drawFlash(): Shape[] {
  return [
    fillRect(45, 84, 10, 6, graphite),
    fillRect(39, 89, 22, 3, chrome, 1),
    ...drawDial(38, 81, 24, 5.5),
    fillRect(34, 34, 32, 12, black),
    fillRect(27, 42, 46, 9, steel, 2),
    fillRect(30, 40, 40, 42, leather, 6),
    fillRect(21, 9, 58, 29, leather, 6),
    fillRect(25, 13, 50, 20, cream, 3),
    fillRect(29, 20.5, 42, 5, amber, 2.5),
    drawKnurling(27, 15, 46, 16, chrome),
    strokePath('M42 48H58', chrome, 2),
    fillRect(36, 55, 28, 14, red, 3),
    strokePath('M40 62l3.5 -3.5', cream, 1.1),
    fillCircle(45, 75.5, 1.9, green),
    fillCircle(55, 75.5, 1.9, darkChrome),
  ];
}

export function drawMeter(): Shape[] {
  const dialTicks = repeatShape(18, (index) =>
    transformShapes(`rotate(${20 * index} 50 69)`, [strokePath('M50 52.5v2.4', graphite, 0.9)]),
  );
  return [
    fillRect(23, 38, 6, 11, red, 1.5),
    fillRect(37, 7, 26, 28, graphite, 12),
    fillCircle(50, 18.5, 9.6, darkChrome),
    fillCircle(50, 18.5, 8.2, chrome),
    fillCircle(49.2, 17.7, 7, lightChrome),
    fillPath('M33 29H67A7 7 0 0 1 74 36V69A24 24 0 0 1 26 69V36A7 7 0 0 1 33 29Z', leather),
    fillRect(32, 33.5, 36, 14, cream, 2.5),
    strokePath(
      'M36 40l1 2M41.5 38l.7 2M47 37l.3 2M53 37l-.3 2M58.5 38l-.7 2M64 40l-1 2',
      graphite,
      0.9,
    ),
    strokePath('M51 46.7L56 36.5', red, 1.2),
    fillCircle(50, 69, 18.5, chrome),
    ...dialTicks,
    fillCircle(50, 69, 12, black),
    fillPath('M50 58.2l2.6 4.2h-5.2Z', amber),
    fillCircle(50, 69, 5, darkChrome),
    fillCircle(50, 69, 1.8, steel),
  ];
}

/** Draws a roll film magazine with its dark slide partly withdrawn. */
export function drawFilmBack(): Shape[] {
  return [
    ...drawDial(19, 14, 16, 8),
    fillRect(56, 17, 12, 5, graphite, 1.5),
    outlineShape(fillRect(82, 41, 13, 24, darkChrome, 4), 2),
    fillRect(74, 32, 14, 42, lightChrome, 1.5),
    fillRect(5, 42, 7, 18, graphite, 2),
    fillRect(10, 20, 68, 65, chrome, 8),
    fillRect(12.5, 22.5, 63, 60, leather, 6),
    fillRect(21, 31, 46, 44, black, 2),
    fillRect(23, 33, 42, 40, amber, 1),
    fillCircle(33, 44, 4, cream),
    fillPath('M23 73V65L35 53L43 61L50 55V73Z', red),
    fillRect(48, 32, 19, 42, lightChrome),
    fillRect(48, 32, 2, 42, darkChrome),
    strokePath('M27 26.8h7M54 26.8h7M27 78.8h7M54 78.8h7', darkChrome, 1.8),
    fillCircle(16.8, 66, 1.8, red),
  ];
}

/** Draws a camera bag, which stands for any other accessory. */
export function drawCameraBag(): Shape[] {
  const buckles = repeatShape(2, (index) => {
    const x = 29 + 34 * index;
    return [
      fillRect(x, 35, 8, 41, tan, 1.5),
      outlineShape(fillRect(x - 1.2, 58, 10.4, 9, lightChrome, 1.8), 1.8),
      strokePath(`M${x + 4} 58v5`, steel, 1.4),
      fillCircle(x + 4, 71.5, 0.9, leather),
    ];
  });
  return [
    strokePath('M15 50C12 2 88 2 85 50', leather, 4),
    strokePath('M38 15.4Q50 12.4 62 15.4', cream, 6),
    fillRect(7, 52, 86, 28, black, 5),
    fillRect(14, 36, 72, 50, leather, 8),
    fillRect(13, 35, 74, 29, graphite, 8),
    outlineShape(fillRect(16.5, 38.5, 67, 22, steel, 5), 0.7),
    fillRect(44, 49, 12, 6, chrome, 1.4),
    ...buckles,
  ];
}
