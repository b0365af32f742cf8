import { drawLensFront } from '../gear/parts';
import { fillCircle, fillPath, fillRect, strokePath, type Shape } from '../shapes';
import type { IllustrationColors } from './illustrationColors';

export function drawCamera(colors: IllustrationColors): Shape[] {
  const { amber, blue, ink, metal, paper, rule } = colors;
  return [
    fillRect(30, 46, 11, 10, amber, 2.5),
    fillRect(118, 46, 20, 10, metal, 2.5),
    fillRect(76, 31, 18, 6, metal, 2),
    fillRect(21, 53, 128, 73, rule, 10),
    fillPath('M31 53H139Q149 53 149 63V73H21V63Q21 53 31 53Z', paper),
    fillRect(21, 72, 128, 46, blue),
    fillPath('M71 35H99L113 54V72H57V54Z', rule),
    fillPath('M74 35H96L108 54V72H62V54Z', paper),
    fillRect(73, 49, 24, 5, ink, 2.5),
    fillCircle(132, 63, 3.8, ink),
    strokePath('M39 85V104', amber, 5),
    ...drawLensFront(85, 94, 30),
  ];
}

export function drawLockedPhoneCamera(colors: IllustrationColors): Shape[] {
  const { disc, amber, blue, ink, metal, paper } = colors;
  return [
    fillRect(46, 22, 72, 126, metal, 13),
    fillRect(50, 26, 64, 118, blue, 9.5),
    fillRect(73, 31, 18, 5, ink, 2.5),
    ...drawLensFront(82, 74, 24),
    fillCircle(82, 126, 9.5, paper),
    fillCircle(82, 126, 7.6, blue),
    fillCircle(82, 126, 6, paper),
    strokePath('M113 112V103A10 10 0 0 1 133 103V112', disc, 11),
    fillRect(101, 105, 44, 37, disc, 9),
    fillCircle(123, 103, 8, disc),
    strokePath('M113 112V103A10 10 0 0 1 133 103V112', metal, 5),
    fillRect(104, 108, 38, 31, amber, 6),
    fillCircle(123, 120.5, 4, ink),
    strokePath('M123 121V129', ink, 3.2),
  ];
}
