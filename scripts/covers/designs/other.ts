import { BLACK, WHITE } from '../../../src/styles/artwork/colors';
import * as layouts from '../filmLayouts';
import { defineSeries } from './defineSeries';

export const otherDesigns = [
  ...defineSeries(layouts.perforations, '#1B2433', [
    ['cinestill-800t', 'Tungsten', '#D32A25', WHITE, '800T'],
    ['cinestill-400d', 'Dynamic', '#7338B0', WHITE, '400D'],
    ['cinestill-50d', 'Daylight', '#1670C9', WHITE, '50D'],
    ['cinestill-bwxx', 'BwXX', '#BFC3C8', BLACK],
  ]),
  ...defineSeries(layouts.diagonal, '#D3D7DB', [
    ['lucky-c200', 'Color', '#B81B22', '#CFF7C9', 'C200'],
    ['lucky-c400', 'Color', '#6E0F1E', '#DDE1E6', 'C400'],
  ]),
  ...defineSeries(layouts.halftone, BLACK, [
    ['lucky-shd-100', 'SHD', '#F6F6F3', BLACK],
    ['lucky-shd-400', 'SHD', '#C9CED3', '#0C5630'],
  ]),
  ...defineSeries(layouts.slashes, '#EFE7D2', [
    ['shanghai-gp3-100', 'GP3', '#101D24', '#4DD5F0'],
    ['shanghai-gp3-400', 'GP3', BLACK, WHITE],
  ]),
  ...defineSeries(layouts.instantPrint, '#1568C9', [
    ['polaroid-color-600', 'Color 600', '#12306B', WHITE],
  ]),
  ...defineSeries(layouts.instantPrint, '#D02A26', [
    ['polaroid-color-sx-70', 'Color SX-70', '#FF9A3C', BLACK],
  ]),
  ...defineSeries(layouts.instantPrint, '#DEDFE1', [
    ['polaroid-color-i-type', 'Color i-Type', '#FFCB2B', BLACK],
    ['polaroid-bw-i-type', 'B&W i-Type', BLACK, WHITE],
  ]),
];
