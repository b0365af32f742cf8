import {
  fillCircle,
  fillPath,
  fillRect,
  outlineShape,
  repeatShape,
  strokePath,
  type Shape,
} from '../shapes';
import { drawDial, drawKnurling, drawLensFront, drawViewfinder, materials } from './parts';

const { lightChrome, chrome, darkChrome, steel, graphite, leather, black } = materials;
const { lightGlass, reflection, cream, amber, red, green } = materials;

export function drawSlr(): Shape[] {
  return [
    outlineShape(fillCircle(3.4, 38, 1.9, darkChrome), 1.2),
    outlineShape(fillCircle(96.6, 38, 1.9, darkChrome), 1.2),
    fillRect(10, 25.5, 4.5, 6, lightChrome, 1),
    ...drawDial(18, 24.5, 12, 6.5),
    ...drawDial(76, 25.5, 14, 5.5),
    fillRect(79, 23.6, 8, 2, graphite, 1),
    fillRect(4, 30, 92, 52, chrome, 6),
    fillRect(4, 44, 92, 33, leather),
    fillRect(44, 14.5, 12, 3, darkChrome, 0.8),
    fillPath('M41 17H59L69 31V46H31V31Z', darkChrome),
    fillPath('M42.5 17H57.5L66 31V46H34V31Z', lightChrome),
    fillRect(40, 28.5, 20, 4, leather, 1),
    strokePath('M20 64L17.5 53', chrome, 2.4),
    fillCircle(20, 64, 3, chrome),
    fillCircle(20, 64, 1.1, steel),
    fillCircle(83, 37, 2.6, darkChrome),
    fillCircle(83, 37, 1.4, leather),
    fillCircle(77, 60, 2, darkChrome),
    ...drawLensFront(50, 59.5, 22),
  ];
}

export function drawRangefinder(): Shape[] {
  return [
    strokePath('M7 23.5H18', graphite, 2.2),
    fillRect(15, 20.5, 5, 7, lightChrome, 1.2),
    ...drawDial(25, 22, 12, 5),
    ...drawDial(81, 21, 10, 6),
    fillRect(2, 26, 96, 52, chrome, 9),
    fillPath('M11 26H89A9 9 0 0 1 98 35V44H2V35A9 9 0 0 1 11 26Z', lightChrome),
    fillRect(2, 44, 96, 27, leather),
    ...drawViewfinder(73, 30, 17, 11),
    ...drawViewfinder(21, 32, 9, 6.5),
    fillRect(57, 30.5, 12, 7, chrome, 1),
    drawKnurling(58, 31.8, 10, 4.4, darkChrome),
    fillCircle(24, 50, 2, darkChrome),
    strokePath('M20 64L15 56', chrome, 2.2),
    fillCircle(20, 64, 2.7, chrome),
    strokePath('M79 53V62', chrome, 2),
    fillCircle(79, 53, 2.2, chrome),
    fillCircle(39, 72.5, 3.4, darkChrome),
    ...drawLensFront(52, 58, 18),
  ];
}

export function drawTlr(): Shape[] {
  return [
    ...drawDial(72, 54, 8, 17),
    ...drawDial(72, 32, 6, 8),
    strokePath('M28 58H23V72H19', darkChrome, 2.4),
    fillRect(15, 69.5, 6, 5, leather, 1.5),
    fillRect(31, 6, 38, 20, darkChrome, 2),
    fillRect(32.3, 7.3, 35.4, 18, leather, 1.2),
    fillRect(40, 10.5, 20, 9, graphite, 1),
    fillRect(31, 90, 7, 4, darkChrome, 1),
    fillRect(62, 90, 7, 4, darkChrome, 1),
    fillRect(27, 22, 46, 70, chrome, 4),
    fillRect(28.5, 32, 43, 58.5, leather, 3),
    fillRect(37, 25, 26, 4.2, leather, 1),
    fillRect(34.5, 33.5, 31, 55, graphite, 15.5),
    fillCircle(36, 59, 3.2, chrome),
    fillCircle(36, 59, 1.4, steel),
    fillCircle(64, 59, 3.2, chrome),
    fillCircle(64, 59, 1.4, steel),
    fillCircle(33.5, 86, 2.1, chrome),
    fillCircle(66.5, 86, 1.6, darkChrome),
    ...drawLensFront(50, 46.5, 11.5),
    ...drawLensFront(50, 73.5, 13.5),
  ];
}

export function drawMediumFormatSlr(): Shape[] {
  return [
    fillPath('M24 14L31 10V34H27Z', black),
    fillPath('M76 14L69 10V34H73Z', black),
    fillRect(30, 9, 40, 26, graphite, 2),
    fillRect(34, 13, 32, 15, leather, 1.2),
    strokePath('M50 13.5V27.5', darkChrome, 1),
    ...drawDial(9, 48, 12, 22),
    fillRect(5, 62, 5, 6, leather, 1.5),
    ...drawDial(79, 52, 10, 15),
    fillRect(36, 87, 28, 4, darkChrome, 1),
    fillRect(19, 31, 62, 57, chrome, 7),
    fillRect(21.5, 41, 57, 44.5, leather, 5),
    fillRect(37, 33.8, 26, 4, leather, 1),
    fillCircle(26.5, 80.5, 2.7, lightChrome),
    fillCircle(73.5, 80.5, 2.2, darkChrome),
    fillCircle(73.5, 46, 1.4, red),
    ...drawLensFront(50, 63, 22),
  ];
}

export function drawCompact(): Shape[] {
  return [
    fillRect(17, 23, 11, 5, graphite, 1.6),
    ...drawDial(72, 23.5, 12, 4),
    fillRect(6, 26, 88, 51, chrome, 10),
    fillPath('M16 26H27V77H16A10 10 0 0 1 6 67V36A10 10 0 0 1 16 26Z', leather),
    strokePath('M20 42V64', steel, 2.2),
    ...drawViewfinder(47, 30, 13, 8),
    fillRect(34, 31.5, 9, 5, leather, 2.5),
    fillCircle(65, 34, 1.9, leather),
    fillRect(71, 30.5, 18, 11, steel, 2),
    fillRect(72, 31.5, 16, 9, cream, 1.2),
    drawKnurling(73, 33, 14, 6, amber),
    fillCircle(85, 47.5, 1.7, red),
    strokePath('M77 69H86', steel, 1.4),
    fillCircle(53.5, 57.5, 17.5, lightChrome),
    ...drawLensFront(53.5, 57.5, 14),
  ];
}

export function drawInstantCamera(): Shape[] {
  return [
    fillRect(15, 16, 70, 52, cream, 7),
    fillPath('M15 60H85L93 71H7Z', chrome),
    fillPath('M7 70H93V81A4 4 0 0 1 89 85H11A4 4 0 0 1 7 81Z', leather),
    fillRect(15, 49, 70, 2, red),
    fillRect(15, 51, 70, 2, amber),
    fillRect(15, 53, 70, 2, green),
    ...drawViewfinder(69.5, 21, 11.5, 11.5),
    fillRect(19, 21, 12, 14, steel, 2),
    fillRect(20, 22, 10, 12, reflection, 1.2),
    drawKnurling(21, 23.5, 8, 9, lightGlass),
    fillCircle(25, 42, 4.4, chrome),
    fillCircle(25, 42, 3.3, red),
    fillCircle(75, 40.5, 2.8, leather),
    fillRect(33.5, 23, 33, 34, leather, 6),
    ...drawLensFront(50, 40, 14),
    fillRect(20, 74.5, 60, 4, steel, 2),
    fillRect(27, 76, 46, 16, lightChrome, 1),
    fillRect(30.5, 76, 39, 8.5, lightGlass),
  ];
}

/** Draws a field camera from the side, where its bellows show. */
export function drawViewCamera(): Shape[] {
  const bellows = repeatShape(7, (index) => {
    const x = 23 + 6 * index;
    const top = 21 + 1.8 * index;
    const bottom = 71 - 1.4 * index;
    return [
      fillPath(`M${x} ${top}l3 -2.5l3.2 4.3V${bottom - 1.4}l-3.2 3.9l-3 -2.5Z`, black),
      fillPath(`M${x} ${top}l3 -2.5V${bottom + 2.5}l-3 -2.5Z`, graphite),
    ];
  });
  return [
    ...bellows,
    strokePath('M12 15Q16.5 7 21 15', leather, 2.2),
    fillRect(30, 81, 22, 5, darkChrome, 1),
    fillRect(36, 86, 10, 5, graphite, 1),
    fillRect(9, 14, 15, 66, chrome, 2.5),
    fillRect(12, 18, 9, 54, leather, 1.2),
    fillRect(9, 76, 84, 6, leather, 2),
    fillRect(24, 74, 66, 2.6, chrome, 1),
    fillPath('M89 36Q97 48 89 60Z', lightGlass),
    fillRect(70, 38, 12, 20, black),
    ...drawDial(72, 34, 6, 28),
    fillPath('M80 38L85 34H90V62H85L80 58Z', leather),
    fillRect(88, 33.5, 2.4, 29, chrome, 1),
    fillRect(64, 26, 7, 49, lightChrome, 1.5),
    strokePath('M67.5 31V66', steel, 1.2),
    strokePath('M17 50L48 75', darkChrome, 2),
    fillCircle(17, 50, 2.8, lightChrome),
    fillCircle(67.5, 48, 2.8, graphite),
    fillCircle(80, 79, 5, chrome),
    fillCircle(80, 79, 2.2, steel),
  ];
}
