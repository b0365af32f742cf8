import { BLACK, deriveColor, WHITE } from '../colors';
import { fitLabel, wrapText, type LabelBox } from '../labels';
import { fadeShape, fillCircle, fillRect, type Artwork, type Label } from '../shapes';
import { BRAND_BOX, LINE_BOX, SPEED_BOX } from './labelBoxes';

export interface CustomFilm {
  brand: string;
  model: string;
  iso: number | null;
}

const HEADER_COLOR = '#EFE8D8';

const WRAPPED_LINE_BOX: LabelBox = { ...LINE_BOX, minFontSize: 12.5, maxFontSize: 12.5 };
const LARGE_NAME_BOX: LabelBox = { ...LINE_BOX, y: 87, minFontSize: 19, maxFontSize: 34 };

function drawNameAndSpeed(name: string, iso: number): Label[] {
  const speed = String(iso);
  const line = name
    .split(/\s+/)
    .filter((word) => word !== speed)
    .join(' ');
  const [firstLine, secondLine] = wrapText(line, WRAPPED_LINE_BOX);
  if (secondLine === undefined) {
    return [fitLabel(line, LINE_BOX, WHITE), fitLabel(speed, SPEED_BOX, WHITE)];
  }
  return [
    fitLabel(firstLine, { ...WRAPPED_LINE_BOX, y: 45 }, WHITE),
    fitLabel(secondLine, { ...WRAPPED_LINE_BOX, y: 60 }, WHITE),
    fitLabel(speed, { ...SPEED_BOX, maxFontSize: 34 }, WHITE),
  ];
}

function drawLargeName(name: string): Label[] {
  const [firstLine, secondLine] = wrapText(name, LARGE_NAME_BOX);
  if (secondLine === undefined) return [fitLabel(name, LARGE_NAME_BOX, WHITE)];

  const box = { ...LARGE_NAME_BOX, maxFontSize: LARGE_NAME_BOX.minFontSize };
  return [fitLabel(firstLine, { ...box, y: 65 }, WHITE), fitLabel(secondLine, box, WHITE)];
}

/** Draws the cover of a stock that is not in the catalog. */
export function drawCustomFilmCover({ brand, model, iso }: CustomFilm): Artwork {
  const name = model.trim().toUpperCase();
  return {
    width: 100,
    height: 100,
    shapes: [
      fillRect(0, 0, 100, 100, deriveColor(`${brand} ${model}`)),
      fadeShape(fillCircle(100, 100, 58, BLACK), 0.12),
      fadeShape(fillCircle(100, 100, 34, BLACK), 0.14),
      fillRect(0, 0, 100, 28, HEADER_COLOR),
    ],
    labels: [
      fitLabel(brand.toUpperCase(), BRAND_BOX, BLACK),
      ...(iso === null ? drawLargeName(name) : drawNameAndSpeed(name, iso)),
    ],
  };
}
