import type { FilmStock } from '../../../catalog/types';
import { getEmulsion, type BoxFacts } from './boxFacts';
import { matchNames, type NameMatch } from './matchNames';
import { isDescriptive, isFragment } from './nameTokens';
import type { IndexedStock, StockName } from './stockIndex';

interface ScoredStock {
  stock: FilmStock;
  /** 0 when the text does not identify the stock, or contradicts it. */
  score: number;
  hasKeyword: boolean;
  /** True when the match rests on separate common tokens, such as "Fujifilm" and "200". */
  isScattered: boolean;
}

type Agreement = 'match' | 'absent' | 'conflict';

interface Agreements {
  brand: Agreement;
  speed: Agreement;
  emulsion: Agreement;
}

const BRAND_POINTS: Record<Agreement, number> = { match: 2, absent: 0, conflict: -2.5 };
const SPEED_POINTS: Record<Agreement, number> = { match: 1.5, absent: 0, conflict: -1.5 };
const EMULSION_POINTS: Record<Agreement, number> = { match: 0.5, absent: 0, conflict: -2.5 };
/** For a bare "400" on the box of a film such as HP5 Plus, whose name omits the speed. */
const UNNAMED_SPEED_POINTS = 1;
const COMPLETE_NAME_POINTS = 1.2;
const MISSING_TOKEN_FACTOR = 0.4;

function getAgreement<Value>(printedValues: readonly Value[], expected: Value): Agreement {
  if (printedValues.length === 0) return 'absent';
  return printedValues.includes(expected) ? 'match' : 'conflict';
}

/** Whether `match` covers all of `model` but one letter ("800" of "800T"), or half and a word. */
function coversModel(match: NameMatch, model: StockName): boolean {
  const foundTokens = model.tokens.filter((token) => match.pointsByToken.has(token));
  const missingTokens = model.tokens.filter((token) => !match.pointsByToken.has(token));
  const hasWord = foundTokens.some(
    (token) => /^\D/.test(token) && !isFragment(token) && !isDescriptive(token),
  );
  return (
    missingTokens.join('').length === 1 || (hasWord && foundTokens.length >= missingTokens.length)
  );
}

/** Whether `match` is more than chance, and the box does not contradict it. */
function isIdentified(match: NameMatch, model: StockName, agreements: Agreements): boolean {
  const { brand, speed } = agreements;
  const hasCompleteName = match.missingWeight === 0;
  if (match.hasKeyword) return hasCompleteName || speed !== 'conflict';
  if (Object.values(agreements).includes('conflict')) return false;

  const { intactQualities } = match;
  if (intactQualities.includes('exact')) return true;
  // A misread code ("2500" for 250D) needs a second one, or its speed.
  if (intactQualities.length >= (speed === 'match' ? 1 : 2)) return true;
  return brand === 'match' && (hasCompleteName || coversModel(match, model));
}

function computeNamePoints({ pointsByToken, missingWeight }: NameMatch): number {
  const tokenPoints = [...pointsByToken.values()].reduce((sum, points) => sum + points, 0);
  return missingWeight === 0
    ? tokenPoints + COMPLETE_NAME_POINTS
    : tokenPoints - missingWeight * MISSING_TOKEN_FACTOR;
}

/** Rates how well `box` fits the stock of `entry`. Returns null when no name token occurs. */
export function scoreStock(
  entry: IndexedStock,
  box: BoxFacts,
  keywords: ReadonlySet<string>,
): ScoredStock | null {
  const { stock, model, aliases } = entry;
  const brand = getAgreement(box.brands, stock.brand);
  const names = [model, ...aliases].filter((name) => !name.needsBrand || brand === 'match');
  const match = matchNames(names, box.qualityByPhrase, keywords);
  if (!match) return null;

  const speed = getAgreement(box.speeds, stock.iso);
  const emulsion = getAgreement(box.emulsions, getEmulsion(stock));
  const speedText = String(stock.iso);
  const hasUnnamedSpeed = box.qualityByPhrase.has(speedText) && !match.pointsByToken.has(speedText);
  const score =
    computeNamePoints(match) +
    (hasUnnamedSpeed ? UNNAMED_SPEED_POINTS : 0) +
    BRAND_POINTS[brand] +
    SPEED_POINTS[speed] +
    EMULSION_POINTS[emulsion];
  return {
    stock,
    score: isIdentified(match, model, { brand, speed, emulsion }) ? score : 0,
    hasKeyword: match.hasKeyword,
    isScattered: !match.hasKeyword && match.intactQualities.length === 0,
  };
}
