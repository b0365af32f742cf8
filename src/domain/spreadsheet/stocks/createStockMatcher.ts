import type { FilmStock } from '../../../catalog/types';
import type { FilmFormat } from '../../formats';
import { isDescriptive } from '../../recognition/stocks/nameTokens';
import type { Assumption, FilmName } from '../importTypes';
import { normalizeFilmName, getStockVocabulary, type StockVocabulary } from './stockVocabulary';

export interface StockMatch {
  stock: FilmStock | null;
  assumption?: Assumption;
}

export type StockMatcher = (film: FilmName, format: FilmFormat | null) => StockMatch;

/** A stock whose vocabulary contains all `tokens` of the compact `name`. */
interface Candidate extends StockVocabulary {
  name: string;
  tokens: string[];
}

const OPTIONAL_TOKEN = /^(?:[a-z]|visioniii)$/;

/** A format or an exposure count inside a name. */
const PACKAGING =
  /\b(?:135[-/ ](?:12|24|36)|(?:12|24|27|36) ?exp(?:osures?|s)?|24|36|35 ?mm|135|120|110|4 ?[x×] ?5|8 ?[x×] ?10)\b/gi;

function findStockCandidates(text: string, vocabularies: readonly StockVocabulary[]): Candidate[] {
  const name = normalizeFilmName(text);
  const candidates: Candidate[] = [];
  for (const vocabulary of vocabularies) {
    const tokens = vocabulary.tokenizeName(name);
    // "Color 200" names no film.
    if (tokens?.some((token) => !isDescriptive(token) && token !== String(vocabulary.stock.iso))) {
      candidates.push({ ...vocabulary, name, tokens });
    }
  }
  return candidates;
}

function addSpeedToken(candidate: Candidate): Candidate {
  return { ...candidate, tokens: [...candidate.tokens, String(candidate.stock.iso)] };
}

/** Whether the name has every token of the model, or of one alias. */
function hasFullName({ tokens, modelTokens, aliasTokens }: Candidate): boolean {
  return [modelTokens, ...aliasTokens].some((requiredTokens) =>
    requiredTokens.every((token) => tokens.includes(token)),
  );
}

/** Whether the name is a current model, shortened as in "CineStill 800" or "Kodak 500T". */
function hasShortName({ stock, tokens, modelTokens }: Candidate): boolean {
  const missingTokens = modelTokens.filter((token) => !tokens.includes(token));
  return !stock.discontinued && OPTIONAL_TOKEN.test(missingTokens.join(' '));
}

/** "Acros 100" is an alias of Acros II, but also the name of its predecessor. */
function lacksGeneration({ stock, tokens }: Candidate): boolean {
  const isGeneration = (token: string): boolean => /(?<!i)ii$|^2$/.test(token);
  return stock.model.endsWith(' II') && !tokens.some(isGeneration);
}

/** Distinguishes "400D" (CineStill) from "D400" (Delta). */
function hasCatalogOrder({ stock, name }: Candidate): boolean {
  return [stock.model, ...stock.aliases].some((other) => normalizeFilmName(other).endsWith(name));
}

/** Applies each of `preferences` in turn, unless it would leave no candidate. */
function createMatch(
  candidates: Candidate[],
  preferences: ((candidate: Candidate) => boolean)[],
  assumption?: Assumption,
): StockMatch {
  const [candidate, otherCandidate] = preferences.reduce(
    (remaining, isPreferred) =>
      remaining.length > 1 && remaining.some(isPreferred)
        ? remaining.filter(isPreferred)
        : remaining,
    candidates,
  );
  if (otherCandidate) return { stock: null, assumption: 'ambiguousName' };
  return candidate ? { stock: candidate.stock, assumption } : { stock: null };
}

function selectMatch(
  candidates: Candidate[],
  iso: number | null,
  format: FilmFormat | null,
): StockMatch {
  const candidatesAtIso =
    iso === null
      ? candidates
      : candidates.filter(({ stock }) => stock.iso === iso).map(addSpeedToken);

  const exactCandidates = candidatesAtIso.filter(hasFullName);
  if (exactCandidates.length > 0) {
    const assumption = exactCandidates.some(lacksGeneration) ? 'partialName' : undefined;
    return createMatch(exactCandidates, [hasCatalogOrder], assumption);
  }

  const namedCandidates = candidates.filter(hasFullName);
  if (namedCandidates.length > 0) {
    return createMatch(namedCandidates, [hasCatalogOrder], 'differentIso');
  }

  const partialCandidates = candidatesAtIso
    .filter(({ stock, tokens }) => tokens.some((token) => token !== stock.brand))
    .map(addSpeedToken)
    .filter((candidate) => hasFullName(candidate) || hasShortName(candidate));
  return createMatch(
    partialCandidates,
    [
      ({ stock }) => stock.formats.includes(format ?? '135'),
      ({ stock }) => !stock.discontinued,
      ({ stock }) => stock.kind !== 'cine',
    ],
    'partialName',
  );
}

/**
 * Creates a function that matches each distinct name once. A name matches a stock only when all of
 * its tokens belong to that stock, so "Velvia 100F" never becomes Velvia 100.
 */
export function createStockMatcher(stocks: readonly FilmStock[]): StockMatcher {
  const vocabularies = stocks.map(getStockVocabulary);
  const matchesByKey = new Map<string, StockMatch>();

  function matchName(name: string, iso: number | null, format: FilmFormat | null): StockMatch {
    const match = selectMatch(findStockCandidates(name, vocabularies), iso, format);
    const bareName = name.replace(PACKAGING, ' ');
    return match.stock || bareName === name
      ? match
      : selectMatch(findStockCandidates(bareName, vocabularies), iso, format);
  }

  return ({ brand, model, iso }, format) => {
    const key = [brand, model, iso, format].join('|');
    const match = matchesByKey.get(key) ?? matchName(`${brand} ${model}`, iso, format);
    matchesByKey.set(key, match);
    return match;
  };
}
