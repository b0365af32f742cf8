import {
  fadeShape,
  fillCircle,
  fillPath,
  fillRect,
  repeatShape,
  strokePath,
  transformShapes,
  type Shape,
} from '../shapes';
import type { IllustrationColors } from './illustrationColors';

export function drawChart(colors: IllustrationColors): Shape[] {
  const { amber, blue, sky, paper, rule, green } = colors;
  return [
    fillRect(28, 48, 106, 84, paper, 9),
    strokePath('M40 61H66M40 70H55', rule, 4),
    fillRect(41, 100, 15, 18, sky, 3),
    fillRect(62, 84, 15, 34, blue, 3),
    fillRect(83, 76, 15, 42, amber, 3),
    fillRect(104, 93, 15, 25, green, 3),
    strokePath('M39 122H122', rule, 2),
    fillCircle(125, 52, 24, blue),
    fillPath('M125 52V28A24 24 0 0 1 145.8 64Z', amber),
    fillPath('M125 52L145.8 64A24 24 0 0 1 125 76Z', green),
    fillCircle(125, 52, 11.5, paper),
  ];
}

export function drawMagnifier(colors: IllustrationColors): Shape[] {
  const { disc, amber, blue, sky, metal, paper, film } = colors;
  return [
    ...transformShapes('rotate(-10 85 78)', [
      fillRect(10, 53, 150, 50, film, 4),
      ...repeatShape(14, (index) => [
        fillRect(15 + 10.4 * index, 57, 5, 6, disc, 1.3),
        fillRect(15 + 10.4 * index, 93, 5, 6, disc, 1.3),
      ]),
      ...repeatShape(4, (index) =>
        fadeShape(fillRect(15 + 36 * index, 67, 32, 22, amber, 2), 0.35),
      ),
    ]),
    strokePath('M102 102L114 114', metal, 8),
    strokePath('M114 114L132 132', amber, 14),
    fillCircle(79, 79, 37, blue),
    fillCircle(79, 79, 29, paper),
    strokePath('M58 77A21 21 0 0 1 77 58', sky, 4.5),
  ];
}

export function drawSpreadsheet(colors: IllustrationColors): Shape[] {
  const { amber, blue, ink, paper, rule, green } = colors;
  return [
    fillRect(34, 36, 98, 96, paper, 8),
    fillPath('M42 36H124A8 8 0 0 1 132 44V57H34V44A8 8 0 0 1 42 36Z', green),
    strokePath('M44 47h8M66 47h22M108 47h13', paper, 4),
    strokePath('M59 58V131M101 58V131M35 76H131M35 95H131M35 114H131', rule, 1.2),
    ...repeatShape(4, (index) => [
      fillRect(42, 61.5 + 18.8 * index, 10, 10, index % 2 === 0 ? amber : blue, 2.5),
      strokePath(`M67 ${66.5 + 18.8 * index}h24m18 0h10`, rule, 4),
    ]),
    fillCircle(128, 124, 21, amber),
    strokePath('M128 114V133M120 126L128 134L136 126', ink, 4),
  ];
}

export function drawArchiveBox(colors: IllustrationColors): Shape[] {
  const { disc, amber, blue, sky, ink, metal, paper, rule, film, green } = colors;
  return [
    ...transformShapes('rotate(-10 62 72)', [
      fillRect(46, 34, 36, 44, paper, 4),
      strokePath('M54 45H74M54 54H68', rule, 3.5),
    ]),
    ...transformShapes('rotate(10 104 72)', [
      fillRect(86, 30, 34, 48, film, 3),
      ...repeatShape(4, (index) => [
        fillRect(89, 34 + 9 * index, 4.5, 4.5, disc, 1),
        fillRect(112.5, 34 + 9 * index, 4.5, 4.5, disc, 1),
      ]),
      fillRect(96.5, 35, 13, 22, amber, 1.5),
    ]),
    fillRect(39, 76, 92, 58, blue, 7),
    fadeShape(fillRect(39, 84, 92, 6, ink), 0.3),
    fillRect(33, 68, 104, 17, sky, 4),
    fillRect(69, 99, 32, 13, paper, 3),
    strokePath('M77 105.5H93', metal, 2.5),
    fillCircle(128, 125, 20, green),
    strokePath('M119 125.5L125.5 132L137 119', paper, 4.5),
  ];
}

export function drawNotebook(colors: IllustrationColors): Shape[] {
  const { amber, blue, sky, ink, metal, paper, rule, red } = colors;
  return [
    fillRect(38, 31, 86, 110, blue, 8),
    fillRect(42, 31, 78, 105, paper, 5),
    ...repeatShape(5, (index) => strokePath(`M${55 + 13 * index} 26V38`, metal, 4)),
    ...repeatShape(4, (index) => [
      fillRect(51, 50 + 20 * index, 19, 14, index === 3 ? amber : sky, 2.5),
      strokePath(`M78 ${53.5 + 20 * index}h${index === 3 ? 14 : 31}`, blue, 3),
    ]),
    ...repeatShape(3, (index) => strokePath(`M78 ${61 + 20 * index}h20`, rule, 3)),
    ...transformShapes('translate(101 122) rotate(36)', [
      fillRect(-6, -78, 12, 16, red, 3.5),
      fillRect(-6, -68, 12, 54, amber),
      fadeShape(fillRect(2, -68, 4, 54, ink), 0.14),
      fillRect(-6, -70, 12, 4, metal),
      fillPath('M-6 -14H6L0 0Z', rule),
      fillPath('M-2.6 -6H2.6L0 0Z', ink),
    ]),
  ];
}
