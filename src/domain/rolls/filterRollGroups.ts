import { filterByQuery } from '../../utils/search';
import { normalizeSearchText } from '../../utils/text';
import type { FilmFormat } from '../formats';
import { getFilmType, type FilmType } from '../stocks/filmType';
import { getStock, type StocksById } from '../stocks/stock';
import { shouldUseSoon, type ExpiryWindow } from './expiry';
import type { RollGroup } from './groupRolls';
import type { Roll, RollStage } from './roll';

export interface RollFilters {
  stage: RollStage | 'all';
  query: string;
  /** An empty list accepts every format; likewise for `types`. */
  formats: readonly FilmFormat[];
  types: readonly FilmType[];
  isUseSoonOnly: boolean;
}

export const NO_ROLL_FILTERS: RollFilters = {
  stage: 'all',
  query: '',
  formats: [],
  types: [],
  isUseSoonOnly: false,
};

/** Searches the stock, format, storage note, camera and lab. */
export function searchRollGroups(
  groups: readonly RollGroup[],
  query: string,
  stocksById: StocksById,
): readonly RollGroup[] {
  // Rolls repeat a few notes, cameras and labs, so each is normalized once.
  const normalizedTexts = new Map<string | null, string>();
  function normalizeOnce(text: string | null): string {
    let normalizedText = normalizedTexts.get(text);
    if (normalizedText === undefined) {
      normalizedText = normalizeSearchText(text ?? '');
      normalizedTexts.set(text, normalizedText);
    }
    return normalizedText;
  }

  return filterByQuery(groups, query, (group) => {
    const { stockId, format, note, cameraName, lab } = group[0];
    const details = `${normalizeOnce(note)}|${normalizeOnce(cameraName)}|${normalizeOnce(lab)}`;
    return `${getStock(stocksById, stockId).searchText}|${format}|${details}`;
  });
}

export function filterRollGroups(
  groups: readonly RollGroup[],
  { stage, query, formats, types, isUseSoonOnly }: RollFilters,
  stocksById: StocksById,
  expiryWindow: ExpiryWindow,
): readonly RollGroup[] {
  function hasSelectedType(roll: Roll): boolean {
    const filmType = getFilmType(getStock(stocksById, roll.stockId));
    return filmType !== null && types.includes(filmType);
  }

  const matchingGroups = groups.filter((group) => {
    const roll = group[0];
    return (
      (stage === 'all' || roll.stage === stage) &&
      (formats.length === 0 || formats.includes(roll.format)) &&
      (types.length === 0 || hasSelectedType(roll)) &&
      (!isUseSoonOnly || shouldUseSoon(roll, expiryWindow))
    );
  });
  return query === '' ? matchingGroups : searchRollGroups(matchingGroups, query, stocksById);
}
