import {
  fadeShape,
  fillCircle,
  fillPath,
  fillRect,
  outlineShape,
  repeatShape,
  strokePath,
  transformShapes,
  type Shape,
} from '../shapes';
import type { IllustrationColors } from './illustrationColors';

/** Draws a 30 × 24 photograph of mountains. */
function drawLandscape(x: number, y: number, colors: IllustrationColors): Shape[] {
  return transformShapes(`translate(${x} ${y})`, [
    fillRect(0, 0, 30, 24, colors.sky),
    fillCircle(23, 7, 3.2, colors.paper),
    fillPath('M0 24V19L10 8L18 17L22 14L30 21V24Z', colors.blue),
  ]);
}

export function drawCanister(colors: IllustrationColors): Shape[] {
  const { disc, amber, blue, metal, paper, film } = colors;
  return [
    fillPath('M78 55H160Q167 55 167 62V84Q167 91 160 91H138C120 91 126 120 108 120H78Z', film),
    ...repeatShape(7, (index) => fillRect(87 + 11 * index, 60, 5.5, 7.5, disc, 1.5)),
    ...repeatShape(3, (index) => fillRect(87 + 11 * index, 107.5, 5.5, 7.5, disc, 1.5)),
    fillRect(28, 46, 54, 82, blue),
    fillRect(28, 46, 54, 30, amber),
    fadeShape(fillRect(32, 46, 4, 82, paper), 0.22),
    // The digits "3" and "6".
    strokePath('M43 95A4.3 4.3 0 1 1 47.3 100.4A5 5 0 1 1 42.6 106.6', paper, 3.6),
    strokePath('M68 94C66 90 59 90.5 59 97V105.4A4.9 4.9 0 1 0 59 105.3', paper, 3.6),
    fillRect(46, 30, 18, 14, metal, 3.5),
    fillRect(25, 40, 60, 8, metal, 3.5),
    fillRect(25, 126, 60, 8, metal, 3.5),
  ];
}

export function drawTornFilm(colors: IllustrationColors): Shape[] {
  const { disc, paper, film, red } = colors;
  const drawPerforations = (x: number): Shape[] =>
    repeatShape(5, (index) => [
      fillRect(x + 10 * index, 79, 5, 6, disc, 1.3),
      fillRect(x + 10 * index, 117, 5, 6, disc, 1.3),
    ]);
  return [
    ...transformShapes('rotate(-9 82 127)', [
      fillPath('M20 75H82L75 87L85 97L75 109L82 118L79 127H20Z', film),
      ...drawPerforations(25),
      ...drawLandscape(33, 89, colors),
    ]),
    ...transformShapes('rotate(9 88 127)', [
      fillPath('M150 75H90L83 87L93 97L83 109L90 118L87 127H150Z', film),
      ...drawPerforations(100),
      ...drawLandscape(107, 89, colors),
    ]),
    fillCircle(85, 46, 20, red),
    strokePath('M85 36V47', paper, 5),
    fillCircle(85, 56, 3, paper),
  ];
}

export function drawScannedBox(colors: IllustrationColors): Shape[] {
  const { line, amber, blue, ink, paper, red } = colors;
  return [
    fillPath('M52 62L65 50H118L105 62Z', amber),
    fadeShape(fillPath('M52 62L65 50H118L105 62Z', paper), 0.4),
    fillPath('M52 62H105L118 50V108L105 120H52Z', blue),
    fillPath('M52 62H105L118 50V68L105 80H52Z', amber),
    fadeShape(fillPath('M105 62L118 50V108L105 120Z', ink), 0.25),
    strokePath('M60 71H78', ink, 3.6),
    // The digits "400".
    strokePath('M67 112V95L59 107.5H69.5', paper, 3.2),
    ...repeatShape(2, (index) =>
      outlineShape(fillRect(75 + 14 * index, 95, 8.4, 17, paper, 4.2), 3.2),
    ),
    ...repeatShape(4, (index) =>
      transformShapes(`rotate(${90 * index} 85 85)`, [
        strokePath('M37 55V45Q37 37 45 37H55', line, 5),
      ]),
    ),
    strokePath('M33 86H137', red, 3),
  ];
}

export function drawCutStrip(colors: IllustrationColors): Shape[] {
  const { line, amber, ink, metal, film } = colors;
  const scissorHalf = [
    fillPath('M131 93L124 106L93 114Q104 102 128 92Z', metal),
    outlineShape(fillCircle(137, 89, 8, amber), 5),
  ];
  return [
    ...transformShapes('translate(42 22) scale(1.25)', [
      fillRect(0, 0, 38, 59, film, 2.5),
      ...drawLandscape(4, 4, colors),
      ...drawLandscape(4, 31.5, { ...colors, sky: amber }),
    ]),
    ...transformShapes('translate(45 108) rotate(8) scale(1.25)', [
      fillRect(0, 0, 38, 32, film, 2.5),
      ...drawLandscape(4, 4, colors),
    ]),
    ...repeatShape(8, (index) => strokePath(`M${24 + 10 * index} 102h4.5`, line, 2.4)),
    ...scissorHalf,
    ...transformShapes('translate(0 204) scale(1 -1)', scissorHalf),
    fillCircle(119, 102, 3.4, ink),
    fillCircle(119, 102, 2, amber),
  ];
}
