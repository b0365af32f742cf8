import {
  fadeShape,
  fillCircle,
  fillRect,
  outlineShape,
  strokePath,
  transformShapes,
  type Shape,
} from '../shapes';

export const materials = {
  lightChrome: '#F4F5F7',
  chrome: '#D8DCE1',
  darkChrome: '#A7AFB9',
  steel: '#626B77',
  graphite: '#363C45',
  leather: '#1E2126',
  black: '#0D0F12',
  glass: '#16375A',
  lightGlass: '#3774AD',
  reflection: '#C4E2FF',
  cream: '#F6F0E2',
  tan: '#C4844A',
  amber: '#FFC24B',
  red: '#E2483A',
  green: '#3FA877',
} as const;

const { chrome, darkChrome, steel, graphite, black, glass, lightGlass, reflection } = materials;

/** Draws a lens as seen from the front. */
export function drawLensFront(centerX: number, centerY: number, radius: number): Shape[] {
  return transformShapes(`translate(${centerX} ${centerY}) scale(${radius / 20})`, [
    fillCircle(0, 0, 20.6, darkChrome),
    fillCircle(0, 0, 20, chrome),
    fillCircle(0, 0, 18, black),
    outlineShape(fillCircle(0, 0, 15.4, steel), 0.7),
    fillCircle(0, 0, 13, graphite),
    fillCircle(0, 0, 11.4, glass),
    fadeShape(fillCircle(0, 0, 5.4, black), 0.7),
    strokePath('M8.3 1.5A8.4 8.4 0 0 1 1.5 8.3', lightGlass, 1.8),
    fillCircle(-4.4, -4.4, 2.7, reflection),
  ]);
}

/** Draws vertical grip lines, 2 units apart, across a rectangle. */
export function drawKnurling(
  x: number,
  y: number,
  width: number,
  height: number,
  color: string,
): Shape {
  const lineCount = Math.floor(width / 2);
  const lines = Array.from(
    { length: lineCount },
    (_, index) => `M${x + 1 + 2 * index} ${y}v${height}`,
  );
  return strokePath(lines.join(''), color, 0.6);
}

/** Draws a chrome dial as seen from the side. */
export function drawDial(x: number, y: number, width: number, height: number): Shape[] {
  return [
    fillRect(x, y, width, height, darkChrome, 1),
    drawKnurling(x + 1, y + 1.2, width - 2, height - 2.4, steel),
  ];
}

export function drawViewfinder(x: number, y: number, width: number, height: number): Shape[] {
  return [
    fillRect(x, y, width, height, black, 1.4),
    fillRect(x + 1.2, y + 1.2, width - 2.4, height - 2.4, lightGlass, 0.6),
    strokePath(`M${x + 2.6} ${y + 4}l1.5 -1.5`, reflection, 0.9),
  ];
}
