import type { FilmStock } from '../../src/catalog/types';
import { getContrastRatio, getTextColor } from '../../src/styles/artwork/colors';
import { BRAND_BOX, LINE_BOX, SPEED_BOX } from '../../src/styles/artwork/film/labelBoxes';
import { fitLabel, type LabelBox } from '../../src/styles/artwork/labels';
import { fillRect, type Artwork, type Label } from '../../src/styles/artwork/shapes';
import { europeanDesigns } from './designs/european';
import { fujifilmDesigns } from './designs/fujifilm';
import { harmanDesigns } from './designs/harman';
import { kodakDesigns } from './designs/kodak';
import { lomographyDesigns } from './designs/lomography';
import { otherDesigns } from './designs/other';

const MIN_CONTRAST_RATIO = 4.5;

const designs = [
  ...kodakDesigns,
  ...fujifilmDesigns,
  ...harmanDesigns,
  ...lomographyDesigns,
  ...europeanDesigns,
  ...otherDesigns,
];

/** Draws a catalog cover. Throws if it has no design, or a label is too long or lacks contrast. */
export function drawFilmCover(stock: Pick<FilmStock, 'id' | 'brand' | 'iso'>): Artwork {
  const design = designs.find(({ stockId }) => stockId === stock.id);
  if (!design) {
    throw new Error(
      `Stock "${stock.id}" has no cover design: add a row in scripts/covers/designs/`,
    );
  }

  function drawLabel(
    text: string,
    box: LabelBox,
    background: string,
    fill = getTextColor(background),
  ): Label {
    const label = fitLabel(text, box, fill);
    if (label.text !== text) {
      throw new Error(`Cover of "${stock.id}": label "${text}" exceeds width ${box.maxWidth}`);
    }
    if (getContrastRatio(fill, background) < MIN_CONTRAST_RATIO) {
      throw new Error(
        `Cover of "${stock.id}": contrast of ${fill} on ${background} is below ${MIN_CONTRAST_RATIO}`,
      );
    }
    return label;
  }

  const { layout, colors, line, speed = String(stock.iso) } = design;
  const { lineBackground = colors.body } = layout;
  return {
    width: 100,
    height: 100,
    shapes: [fillRect(0, 0, 100, 100, colors.body), ...layout.drawShapes(colors)],
    labels: [
      drawLabel(stock.brand.toUpperCase(), BRAND_BOX, colors.header),
      drawLabel(line.toUpperCase(), { ...LINE_BOX, ...layout.lineBox }, lineBackground),
      drawLabel(speed, { ...SPEED_BOX, ...layout.speedBox }, colors.body, colors.accent),
    ],
  };
}
