import { BLACK, WHITE } from '../../src/styles/artwork/colors';
import type { LabelBox } from '../../src/styles/artwork/labels';
import {
  fadeShape,
  fillCircle,
  fillPath,
  fillRect,
  outlineShape,
  repeatShape,
  strokePath,
  type Shape,
} from '../../src/styles/artwork/shapes';

export interface FilmColors {
  /** Behind the brand. */
  header: string;
  /** Behind the line name and the speed. */
  body: string;
  /** The speed and the ornament. */
  accent: string;
}

export interface FilmLayout {
  /** Draws on a 100 × 100 square that is already filled with the body color. */
  drawShapes: (colors: FilmColors) => Shape[];
  lineBox?: Partial<LabelBox>;
  speedBox?: Partial<LabelBox>;
  /** The color behind the line name, if it is not the body color. */
  lineBackground?: string;
}

const PRINT_COLOR = '#FDFCF8';

function drawHeader(color: string): Shape {
  return fillRect(0, 0, 100, 28, color);
}

export const pinstripe: FilmLayout = {
  drawShapes: ({ header }) => [drawHeader(header), fillRect(0, 30.5, 100, 2.5, header)],
};

export const arc: FilmLayout = {
  drawShapes: ({ header, body }) => [
    fillPath('M0 0H100V40Q48 21 0 37Z', header),
    strokePath('M-2 33.8Q48 17 102 36.8', body, 1.2),
  ],
};

export const diagonal: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    fadeShape(fillPath('M100 40V100H52Z', BLACK), 0.2),
    fillPath('M0 0H100V21.5L0 37.5Z', accent),
    fillPath('M0 0H100V19L0 35Z', header),
  ],
};

export const wave: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    fillPath('M0 0H100V28C70 48 42 23 0 33Z', accent),
    fillPath('M0 0H100V20C70 43 42 21 0 31Z', header),
  ],
};

export const chevron: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    fillPath('M0 0H100V30.5H91L80 39.5L69 30.5H0Z', accent),
    fillPath('M0 0H100V28H90L80 36L70 28H0Z', header),
  ],
};

export const panel: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    fillRect(85, 0, 15, 100, accent),
    fillPath('M0 0H100V100H91V29H0Z', header),
  ],
  lineBox: { maxWidth: 70 },
  speedBox: { maxWidth: 70 },
};

export const sideBars: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    drawHeader(header),
    fillRect(0, 28, 100, 2.5, accent),
    ...repeatShape(5, (index) => fillRect(81, 59.5 + 6.4 * index, 19, 1 + index, accent)),
  ],
  speedBox: { maxWidth: 68 },
};

export const stepWedge: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    ...repeatShape(5, (index) =>
      fadeShape(fillRect(20 * index, 27, 20, 8, accent), 1 - 0.21 * index),
    ),
    drawHeader(header),
  ],
};

export const scallops: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    ...repeatShape(8, (index) => fillCircle(6.25 + 12.5 * index, 27.5, 7, accent)),
    ...repeatShape(8, (index) => fillCircle(6.25 + 12.5 * index, 25, 7, header)),
    drawHeader(header),
  ],
};

export const triangles: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    ...repeatShape(4, (row) => [
      fadeShape(fillPath(`M100 ${28 + 18 * row}v18h-13Z`, accent), 1 - 0.28 * row),
      fadeShape(fillPath(`M87 ${28 + 18 * row}v18h-13Z`, accent), 0.24 - 0.06 * row),
    ]),
    drawHeader(header),
  ],
  lineBox: { maxWidth: 72 },
  speedBox: { maxWidth: 72 },
};

export const halftone: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    ...repeatShape(9, (row) =>
      repeatShape(5, (column) =>
        fadeShape(fillCircle(97 - 7.5 * column, 34.5 + 7.7 * row, 3 - 0.55 * column, accent), 0.26),
      ),
    ),
    drawHeader(header),
  ],
};

export const rings: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    ...repeatShape(5, (index) =>
      fadeShape(outlineShape(fillCircle(104, 88, 6 + 11 * index, accent), 5.5), 0.9 * 0.5 ** index),
    ),
    drawHeader(header),
  ],
  speedBox: { maxWidth: 68 },
};

export const slashes: FilmLayout = {
  drawShapes: ({ header, accent }) => [
    ...repeatShape(3, (index) =>
      fadeShape(fillPath(`M${86 - 9 * index} 100l40 -80h6l-40 80Z`, accent), 0.45 ** index),
    ),
    drawHeader(header),
  ],
  lineBox: { maxWidth: 76 },
  speedBox: { maxWidth: 62 },
};

export const slideMount: FilmLayout = {
  drawShapes: ({ header, body, accent }) => [
    fillRect(0, 0, 100, 100, header),
    fillRect(6, 27, 88, 67, body, 9),
    fadeShape(outlineShape(fillRect(9, 30, 82, 61, accent, 6.5), 0.8), 0.6),
  ],
  lineBox: { x: 15, y: 49, maxWidth: 70, maxFontSize: 16 },
  speedBox: { x: 14.5, y: 83.5, maxWidth: 71, maxFontSize: 41 },
};

export const perforations: FilmLayout = {
  drawShapes: ({ header }) => [
    fillRect(0, 0, 13, 100, BLACK),
    fillRect(87, 0, 13, 100, BLACK),
    ...repeatShape(5, (index) => [
      fillRect(3.5, 33.5 + 12.6 * index, 6, 7, WHITE, 1.5),
      fillRect(90.5, 33.5 + 12.6 * index, 6, 7, WHITE, 1.5),
    ]),
    drawHeader(header),
  ],
  lineBox: { x: 18, y: 52, maxWidth: 65 },
  speedBox: { x: 17.5, y: 86, maxWidth: 66, maxFontSize: 40 },
};

export const instantPrint: FilmLayout = {
  drawShapes: ({ header, body }) => [
    fillRect(0, 0, 100, 100, header),
    fadeShape(fillRect(11.5, 27.5, 80, 68, BLACK, 2), 0.25),
    fillRect(10, 26, 80, 68, PRINT_COLOR, 2),
    fillRect(15, 31, 70, 42, body),
  ],
  lineBox: { x: 15, y: 88.5, maxWidth: 70, maxFontSize: 14.5 },
  speedBox: { x: 22.8, y: 66, maxWidth: 58, maxFontSize: 40 },
  lineBackground: PRINT_COLOR,
};
