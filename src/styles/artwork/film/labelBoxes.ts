import type { LabelBox } from '../labels';

/** Ends before the top right corner of the 100 × 100 cover, where lists show a count badge. */
export const BRAND_BOX: LabelBox = {
  x: 10,
  y: 19.5,
  maxWidth: 55,
  maxFontSize: 14.5,
  minFontSize: 9,
  tracking: 0.06,
};

export const LINE_BOX: LabelBox = {
  x: 10,
  y: 53,
  maxWidth: 80,
  maxFontSize: 17,
  minFontSize: 11,
  tracking: 0.03,
};

export const SPEED_BOX: LabelBox = {
  x: 9.5,
  y: 90,
  maxWidth: 81,
  maxFontSize: 44,
  minFontSize: 24,
  tracking: 0,
};
