import { WHITE } from '../../src/styles/artwork/colors';
import {
  fadeShape,
  fillPath,
  fillRect,
  transformShapes,
  type Shape,
} from '../../src/styles/artwork/shapes';
import { lightPalette } from '../../src/styles/palettes';

const SILVER = '#E3E8EF';
const DARK_SILVER = '#9FAEC1';
const FILM_COLOR = '#EE7B4D';

/** Draws a canister above and right of the origin. Gaps keep its parts apart in a silhouette. */
function drawCanister(color: string, shadeColor: string): Shape[] {
  return [
    fillRect(7, -52, 11, 8, DARK_SILVER, 1.6),
    fillRect(0, -46, 25, 4, SILVER, 1.6),
    fillRect(1.2, -41, 22.6, 36, color, 0.6),
    fillRect(18.3, -41, 5.5, 36, shadeColor, 0.6),
    fadeShape(fillRect(4.2, -37.5, 2.4, 29, WHITE, 1.2), 0.55),
    fillRect(0, -4, 25, 4, SILVER, 1.6),
  ];
}

/** Returns a row of counterclockwise subpaths, which are holes under the nonzero fill rule. */
function getPerforationPath(count: number, y: number): string {
  return Array.from(
    { length: count },
    (_, index) =>
      `M${67.8 + 6 * index} ${y}v2.8q0 1 1 1h1.4q1 0 1 -1v-2.8q0 -1 -1 -1h-1.4q-1 0 -1 1Z`,
  ).join('');
}

function drawFilmLeader(): Shape {
  const outline =
    'M65.3 29.5H89Q92.5 29.5 92.5 33V44Q92.5 47.5 89 47.5C80 47.5 86 62.5 77.5 62.5H65.3Z';
  return fillPath(outline + getPerforationPath(4, 33) + getPerforationPath(2, 56.2), FILM_COLOR);
}

/** Draws two film canisters on a silver shelf, centered in a 100 × 100 box. */
export function drawMark(scale: number): Shape[] {
  return transformShapes(`translate(50 50) scale(${scale}) translate(-50 -51)`, [
    ...transformShapes(
      'translate(31.4 69.2) rotate(10) translate(-25 0)',
      drawCanister('#8FC1F5', '#6AA3E0'),
    ),
    ...transformShapes('translate(40.5 69)', drawCanister(lightPalette.accent, '#E9A420')),
    drawFilmLeader(),
    fillPath('M19 76H30L23 85H19Z', DARK_SILVER),
    fillPath('M81 76H70L77 85H81Z', DARK_SILVER),
    fillRect(5, 70, 90, 7, SILVER, 2.4),
  ]);
}
