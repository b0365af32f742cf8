import { BLACK, WHITE } from '../../../src/styles/artwork/colors';
import * as layouts from '../filmLayouts';
import { defineSeries } from './defineSeries';

const GREEN = '#0B7F4A';

export const fujifilmDesigns = [
  ...defineSeries(layouts.arc, GREEN, [
    ['fujifilm-200', 'Color', '#C21D72', WHITE],
    ['fujifilm-400', 'Color', '#CFE6FB', '#1557B8'],
  ]),
  ...defineSeries(layouts.sideBars, GREEN, [
    ['fujifilm-c200', 'Fujicolor', '#5B2F91', WHITE, 'C200'],
    ['fujifilm-fujicolor-100', 'Fujicolor', '#FAF7F2', '#CE2229'],
  ]),
  ...defineSeries(layouts.wave, GREEN, [
    ['fujifilm-superia-x-tra-400', 'Superia X-TRA', '#17439B', '#FFDA3D'],
    ['fujifilm-superia-premium-400', 'Superia Premium', BLACK, '#E8C46B'],
    ['fujifilm-superia-reala-100', 'Superia Reala', '#EBCF86', '#0A4D2E'],
  ]),
  ...defineSeries(layouts.pinstripe, GREEN, [
    ['fujifilm-industrial-100', 'Industrial', '#FAFAF7', GREEN],
    ['fujifilm-pro-400h', 'Pro', '#271C44', '#9FE8CD', '400H'],
    ['fujifilm-pro-160ns', 'Pro', '#7B4BA8', WHITE, '160NS'],
  ]),
  ...defineSeries(layouts.halftone, GREEN, [
    ['fujifilm-natura-1600', 'Natura', '#FBF6E6', '#80600F'],
  ]),
  ...defineSeries(layouts.diagonal, GREEN, [
    ['fujifilm-velvia-50', 'Velvia', '#17286E', '#F4D374'],
    ['fujifilm-velvia-100', 'Velvia', '#1463C4', WHITE],
  ]),
  ...defineSeries(layouts.slideMount, GREEN, [
    ['fujifilm-provia-100f', 'Provia', '#12214D', '#F4D374', '100F'],
    ['fujifilm-provia-400x', 'Provia', BLACK, '#7CC2FF', '400X'],
  ]),
  ...defineSeries(layouts.triangles, '#C3C9CC', [
    ['fujifilm-neopan-acros-100-ii', 'Acros II', '#202427', '#63D6A0'],
  ]),
  ...defineSeries(layouts.instantPrint, GREEN, [
    ['fujifilm-instax-mini', 'Instax Mini', '#FBC3D4', '#8E1748'],
    ['fujifilm-instax-square', 'Instax Square', BLACK, WHITE],
    ['fujifilm-instax-wide', 'Instax Wide', '#B5E3F7', '#0F4479'],
  ]),
  ...defineSeries(layouts.perforations, GREEN, [
    ['fujifilm-eterna-250d', 'Eterna', '#F7F4EA', '#0A6A3E', '250D'],
    ['fujifilm-eterna-500t', 'Eterna', '#1C4C78', WHITE, '500T'],
    ['fujifilm-eterna-vivid-160t', 'Eterna Vivid', '#B4246A', WHITE, '160T'],
    ['fujifilm-reala-500d', 'Reala', '#EBC869', BLACK, '500D'],
  ]),
];
