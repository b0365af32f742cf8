import type { BodyStyle } from '../../../catalog/types';
import type { CameraFormat } from '../../../domain/formats';
import type { GearType } from '../../../domain/gear/gearType';
import { transformShapes, type Shape } from '../shapes';
import {
  drawCompact,
  drawInstantCamera,
  drawMediumFormatSlr,
  drawRangefinder,
  drawSlr,
  drawTlr,
  drawViewCamera,
} from './cameraDrawings';
import { drawCameraBag, drawFilmBack, drawFlash, drawLens, drawMeter } from './equipmentDrawings';

/** Each drawing is centered in a 100 × 100 box. */
const DRAWING_BY_BODY_STYLE: Record<BodyStyle, () => Shape[]> = {
  slr: drawSlr,
  rangefinder: drawRangefinder,
  tlr: drawTlr,
  medium_format_slr: drawMediumFormatSlr,
  compact: drawCompact,
  instant: drawInstantCamera,
  view_camera: drawViewCamera,
  lens: drawLens,
  flash: drawFlash,
  meter: drawMeter,
  film_back: drawFilmBack,
  accessory: drawCameraBag,
};

const BODY_STYLE_BY_FORMAT: Record<CameraFormat, BodyStyle> = {
  '135': 'slr',
  half_frame: 'compact',
  '6x4.5': 'medium_format_slr',
  '6x6': 'tlr',
  '6x7': 'medium_format_slr',
  '6x9': 'rangefinder',
  '110': 'compact',
  instax: 'instant',
  sheet: 'view_camera',
  other: 'rangefinder',
};

/** Returns the most likely body style of gear that is not in the catalog. */
export function inferBodyStyle(type: GearType, format: CameraFormat | null): BodyStyle {
  return type === 'camera' ? BODY_STYLE_BY_FORMAT[format ?? '135'] : type;
}

export function drawBody(
  bodyStyle: BodyStyle,
  centerX: number,
  centerY: number,
  scale: number,
): Shape[] {
  return transformShapes(
    `translate(${centerX - 50 * scale} ${centerY - 50 * scale}) scale(${scale})`,
    DRAWING_BY_BODY_STYLE[bodyStyle](),
  );
}
