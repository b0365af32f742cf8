import { BLACK, WHITE } from '../../../src/styles/artwork/colors';
import * as layouts from '../filmLayouts';
import { defineSeries } from './defineSeries';

export const lomographyDesigns = [
  ...defineSeries(layouts.halftone, '#FAF6EC', [
    ['lomography-color-negative-100', 'Color Neg', '#C64A0C', WHITE],
    ['lomography-color-negative-400', 'Color Neg', '#1668C2', WHITE],
    ['lomography-color-negative-800', 'Color Neg', '#14633A', '#CDF564'],
  ]),
  ...defineSeries(layouts.rings, BLACK, [
    ['lomography-lomochrome-purple', 'Purple', '#62279A', '#FFB0DE'],
    ['lomography-lomochrome-turquoise', 'Turquoise', '#05666F', '#FFD3A1'],
    ['lomography-lomochrome-metropolis', 'Metropolis', '#E3C93F', BLACK],
    ['lomography-lomochrome-color-92', "Color '92", '#F7F2E8', '#B52B4D'],
  ]),
  ...defineSeries(layouts.slashes, '#FF9A2E', [
    ['lomography-redscale-xr', 'Redscale XR', '#9E1A14', '#FFC46B'],
  ]),
  ...defineSeries(layouts.sideBars, '#FAF6EC', [
    ['lomography-tiger-200', 'Color Tiger', '#535B1E', '#FFCB6B'],
    ['lomography-orca-100', 'B&W Orca', BLACK, WHITE],
  ]),
  ...defineSeries(layouts.perforations, '#FAF6EC', [
    ['lomography-berlin-kino-400', 'Berlin Kino', '#BF2A2E', WHITE],
    ['lomography-potsdam-kino-100', 'Potsdam Kino', '#27549E', WHITE],
  ]),
  ...defineSeries(layouts.scallops, '#33363B', [
    ['lomography-earl-grey-100', 'Earl Grey', '#B5B8BC', BLACK],
    ['lomography-lady-grey-400', 'Lady Grey', '#706E7A', WHITE],
  ]),
];
