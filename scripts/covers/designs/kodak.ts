import { BLACK, WHITE } from '../../../src/styles/artwork/colors';
import * as layouts from '../filmLayouts';
import { defineSeries } from './defineSeries';

const YELLOW = '#F8B917';

export const kodakDesigns = [
  ...defineSeries(layouts.pinstripe, YELLOW, [
    ['kodak-portra-160', 'Portra', '#2F4F9E', WHITE],
    ['kodak-portra-400', 'Portra', '#502C84', WHITE],
    ['kodak-portra-800', 'Portra', '#852468', WHITE],
    ['kodak-portra-160nc', 'Portra', '#DCD3EE', '#43277A', '160NC'],
    ['kodak-portra-400vc', 'Portra', '#2E1850', '#FF9CCB', '400VC'],
  ]),
  ...defineSeries(layouts.diagonal, YELLOW, [
    ['kodak-ektar-100', 'Ektar', '#7F1522', WHITE],
    ['kodak-pro-image-100', 'Pro Image', '#1D2B33', '#8FDCD2'],
  ]),
  ...defineSeries(layouts.arc, YELLOW, [
    ['kodak-gold-100', 'Gold', '#2A1C17', '#FFCF4D'],
    ['kodak-gold-200', 'Gold', '#C9271F', WHITE],
    ['kodak-ultramax-400', 'UltraMax', '#1655B5', WHITE],
  ]),
  ...defineSeries(layouts.wave, YELLOW, [
    ['kodak-colorplus-200', 'ColorPlus', '#FFF3D4', '#C9271F'],
  ]),
  ...defineSeries(layouts.sideBars, YELLOW, [
    ['kodak-kodacolor-100', 'Kodacolor', '#B3201C', '#FFF0C7'],
    ['kodak-kodacolor-200', 'Kodacolor', BLACK, '#FFCB45'],
  ]),
  ...defineSeries(layouts.slideMount, YELLOW, [
    ['kodak-ektachrome-e100', 'Ektachrome', '#145BB0', WHITE, 'E100'],
    ['kodak-ektachrome-e100vs', 'Ektachrome', '#4A2C96', '#AEE0FF', 'E100VS'],
    ['kodak-elite-chrome-100', 'Elite Chrome', '#13224F', '#FFD56B'],
    ['kodak-kodachrome-64', 'Kodachrome', '#C1201D', WHITE],
  ]),
  ...defineSeries(layouts.panel, YELLOW, [
    ['kodak-tri-x-400', 'Tri-X', BLACK, '#5FD081'],
    ['kodak-tri-x-320', 'Tri-X', '#3A3D42', WHITE],
    ['kodak-plus-x-125', 'Plus-X', BLACK, '#F78FBE'],
  ]),
  ...defineSeries(layouts.triangles, YELLOW, [
    ['kodak-t-max-100', 'T-Max', '#241A38', '#C3A2FF'],
    ['kodak-t-max-400', 'T-Max', '#0E4029', '#A2EDB7'],
    ['kodak-t-max-p3200', 'T-Max', '#2F3338', '#FF9A85', 'P3200'],
  ]),
  ...defineSeries(layouts.stepWedge, YELLOW, [['kodak-bw400cn', 'BW400CN', '#E6E6E3', BLACK]]),
  ...defineSeries(layouts.perforations, YELLOW, [
    ['kodak-vision3-50d', 'Vision3', '#A9DCF5', BLACK, '50D'],
    ['kodak-vision3-250d', 'Vision3', '#F58536', BLACK, '250D'],
    ['kodak-vision3-200t', 'Vision3', '#11716F', WHITE, '200T'],
    ['kodak-vision3-500t', 'Vision3', '#234BA8', WHITE, '500T'],
    ['kodak-verita-200d', 'Verita', '#F6E9CF', '#8C2A1B', '200D'],
    ['kodak-vision2-500t', 'Vision2', '#673A8E', WHITE, '500T'],
    ['kodak-double-x', 'Double-X', '#50545B', WHITE],
    ['kodak-ektachrome-100d', 'Ektachrome', '#B72A31', WHITE, '100D'],
  ]),
];
