import type { BodyStyle } from '../../../catalog/types';
import { getTextColor, WHITE } from '../colors';
import { fitLabel, type LabelBox } from '../labels';
import { fadeShape, fillCircle, fillRect, type Artwork } from '../shapes';
import { drawBody } from './bodyStyles';
import { getBrandColor } from './brandColors';

const DISC_OPACITY = 0.17;

const COVER_BRAND_BOX: LabelBox = {
  x: 9,
  y: 17,
  maxWidth: 82,
  maxFontSize: 13.5,
  minFontSize: 10,
  tracking: 0.07,
};
const BANNER_BRAND_BOX: LabelBox = {
  x: 9,
  y: 17,
  maxWidth: 52,
  maxFontSize: 12,
  minFontSize: 7,
  tracking: 0.08,
};

export function drawGearCover(brand: string, bodyStyle: BodyStyle): Artwork {
  const background = getBrandColor(brand);
  return {
    width: 100,
    height: 100,
    shapes: [
      fillRect(0, 0, 100, 100, background),
      fadeShape(fillCircle(50, 64, 43, WHITE), DISC_OPACITY),
      ...drawBody(bodyStyle, 50, 58.5, 0.82),
    ],
    labels: [fitLabel(brand.toUpperCase(), COVER_BRAND_BOX, getTextColor(background))],
  };
}

export function drawGearBanner(brand: string, bodyStyle: BodyStyle): Artwork {
  const background = getBrandColor(brand);
  return {
    width: 200,
    height: 100,
    shapes: [
      fillRect(0, 0, 200, 100, background),
      fadeShape(fillCircle(100, 66, 58, WHITE), DISC_OPACITY),
      ...drawBody(bodyStyle, 100, 53, 0.96),
    ],
    labels: [fitLabel(brand.toUpperCase(), BANNER_BRAND_BOX, getTextColor(background))],
  };
}
