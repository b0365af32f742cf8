import { BLACK, WHITE } from '../../../src/styles/artwork/colors';
import * as layouts from '../filmLayouts';
import { defineSeries } from './defineSeries';

const ILFORD_WHITE = '#F1F1ED';

export const harmanDesigns = [
  ...defineSeries(layouts.panel, ILFORD_WHITE, [
    ['ilford-hp5-plus', 'HP5 Plus', BLACK, '#4FC76C'],
    ['ilford-fp4-plus', 'FP4 Plus', BLACK, '#5CA4FF'],
    ['ilford-pan-f-plus', 'Pan F Plus', BLACK, '#FF9433'],
    ['ilford-ortho-plus', 'Ortho Plus', BLACK, '#FF6259'],
  ]),
  ...defineSeries(layouts.triangles, ILFORD_WHITE, [
    ['ilford-delta-100', 'Delta', '#10262E', '#47D1F0'],
    ['ilford-delta-400', 'Delta', '#12261A', '#7EDB6A'],
    ['ilford-delta-3200', 'Delta', '#271634', '#D39BFF'],
  ]),
  ...defineSeries(layouts.diagonal, ILFORD_WHITE, [
    ['ilford-xp2-super', 'XP2 Super', '#C4202B', WHITE],
    ['ilford-sfx-200', 'SFX', BLACK, '#FF66BC'],
  ]),
  ...defineSeries(layouts.pinstripe, ILFORD_WHITE, [
    ['ilford-pan-100', 'Pan', '#666B73', WHITE],
    ['ilford-pan-400', 'Pan', BLACK, WHITE],
  ]),
  ...defineSeries(layouts.stepWedge, '#1F3D8F', [
    ['kentmere-pan-100', 'Pan', '#E6F6F4', '#08726F'],
    ['kentmere-pan-200', 'Pan', '#FFD83F', '#172C6B'],
    ['kentmere-pan-400', 'Pan', '#B51F74', WHITE],
  ]),
  ...defineSeries(layouts.slashes, BLACK, [
    ['harman-phoenix-200', 'Phoenix', '#FF8A24', '#5E0D08'],
    ['harman-phoenix-ii', 'Phoenix II', '#162F6E', '#8CCEFF'],
    ['harman-red-125', 'Red', '#BE1B20', WHITE],
    ['harman-switch-azure', 'Switch Azure', '#0A55B0', '#FFC987'],
  ]),
];
