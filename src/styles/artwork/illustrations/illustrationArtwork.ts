import { drawBody } from '../gear/bodyStyles';
import { fillCircle, type Artwork } from '../shapes';

export type IllustrationName =
  | 'film'
  | 'gear'
  | 'stats'
  | 'search'
  | 'error'
  | 'camera'
  | 'scan'
  | 'split'
  | 'spreadsheet'
  | 'backup'
  | 'frames';

export function drawIllustration(name: IllustrationName, discColor: string): Artwork {
  const body = drawBody(name === 'gear' ? 'slr' : 'rangefinder', 85, 85, 1.3);
  return {
    width: 170,
    height: 170,
    shapes: [fillCircle(85, 85, 76, discColor), ...body],
    labels: [],
  };
}
