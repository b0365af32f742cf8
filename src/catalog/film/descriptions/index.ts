import type { LocalizedText } from '../../types';
import adox from './adox.json';
import agfaPhoto from './agfaPhoto.json';
import bergger from './bergger.json';
import cinestill from './cinestill.json';
import ferrania from './ferrania.json';
import foma from './foma.json';
import fujifilmBlackAndWhite from './fujifilmBlackAndWhite.json';
import fujifilmColorNegative from './fujifilmColorNegative.json';
import fujifilmSlide from './fujifilmSlide.json';
import harman from './harman.json';
import ilford from './ilford.json';
import instant from './instant.json';
import kodakBlackAndWhite from './kodakBlackAndWhite.json';
import kodakColorNegative from './kodakColorNegative.json';
import kodakSlide from './kodakSlide.json';
import lomography from './lomography.json';
import luckyAndShanghai from './luckyAndShanghai.json';
import motionPicture from './motionPicture.json';
import orwo from './orwo.json';
import rollei from './rollei.json';

type LocalizedParagraphs = Record<keyof LocalizedText, string[]>;

export const PARAGRAPH_SEPARATOR = '\n\n';

const paragraphsByStockId: Partial<Record<string, LocalizedParagraphs>> = {
  ...adox,
  ...agfaPhoto,
  ...bergger,
  ...cinestill,
  ...ferrania,
  ...foma,
  ...fujifilmBlackAndWhite,
  ...fujifilmColorNegative,
  ...fujifilmSlide,
  ...harman,
  ...ilford,
  ...instant,
  ...kodakBlackAndWhite,
  ...kodakColorNegative,
  ...kodakSlide,
  ...lomography,
  ...luckyAndShanghai,
  ...motionPicture,
  ...orwo,
  ...rollei,
};

/** Returns the description of a catalog stock, with an empty line between paragraphs. */
export function getFilmDescription(stockId: string): LocalizedText {
  const paragraphs = paragraphsByStockId[stockId];
  if (!paragraphs) {
    throw new Error(`No film description exists for stockId "${stockId}"`);
  }
  return {
    en: paragraphs.en.join(PARAGRAPH_SEPARATOR),
    zh: paragraphs.zh.join(PARAGRAPH_SEPARATOR),
  };
}
