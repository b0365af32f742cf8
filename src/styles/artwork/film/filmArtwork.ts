import { BLACK, deriveColor, getTextColor } from '../colors';
import { fitLabel } from '../labels';
import { fillRect, type Artwork } from '../shapes';

export function drawCustomFilmCover(stock: {
  brand: string;
  model: string;
  iso: number | null;
}): Artwork {
  const body = deriveColor(`${stock.brand} ${stock.model}`);
  const box = { x: 10, maxWidth: 80, minFontSize: 11, tracking: 0.03 };
  return {
    width: 100,
    height: 100,
    shapes: [fillRect(0, 0, 100, 100, body), fillRect(0, 0, 100, 29, BLACK)],
    labels: [
      fitLabel(stock.brand.toUpperCase(), { ...box, y: 20, maxFontSize: 14 }, getTextColor(BLACK)),
      fitLabel(stock.model.toUpperCase(), { ...box, y: 54, maxFontSize: 17 }, getTextColor(body)),
      fitLabel(String(stock.iso ?? ''), { ...box, y: 90, maxFontSize: 43 }, getTextColor(body)),
    ],
  };
}
