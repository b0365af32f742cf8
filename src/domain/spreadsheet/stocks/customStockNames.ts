import { filmStocks } from '../../../catalog/filmCatalog';
import { foldText, joinBrandAndName } from '../../../utils/text';
import { splitNameWords } from '../../recognition/stocks/nameTokens';
import type { CustomStock } from '../../stocks/customStock';
import type { FilmName } from '../importTypes';

const BRANDS_BY_FOLDED_NAME = new Map(
  filmStocks.flatMap(({ brand, brandAliases }) =>
    [brand, ...brandAliases].map((name) => [foldText(name), brand] as const),
  ),
);

export function formatFilmName({ brand, model }: Pick<FilmName, 'brand' | 'model'>): string {
  return joinBrandAndName(brand, model).trim();
}

/** Gives a catalog brand its catalog spelling, and moves it out of the model: "Fuji Sensia". */
export function normalizeBrand(film: FilmName): FilmName {
  const brand = BRANDS_BY_FOLDED_NAME.get(foldText(film.brand)) ?? film.brand;
  const [firstWord = '', ...otherWords] = film.model.split(/\s+/);
  const modelBrand = BRANDS_BY_FOLDED_NAME.get(foldText(firstWord));
  return modelBrand && otherWords.length > 0 && (brand === '' || brand === modelBrand)
    ? { brand: modelBrand, model: otherWords.join(' '), iso: film.iso }
    : { brand, model: film.model || brand, iso: film.iso };
}

/** Equal for the spellings of one film: "Fuji Sensia 100", and "Fujifilm", "sensia" at ISO 100. */
export function getFilmKey(film: FilmName): string {
  const fullName = formatFilmName(normalizeBrand(film));
  const name = splitNameWords(fullName).join('') || fullName;
  const speed = String(film.iso ?? '');
  return `film:${name}${name.includes(speed) ? '' : speed}`;
}

/** Creates a function that finds a custom stock by name. A missing speed fits any speed. */
export function createCustomStockFinder(
  customStocks: readonly CustomStock[],
): (film: FilmName) => CustomStock | undefined {
  const getNameKey = (film: FilmName): string => getFilmKey({ ...film, iso: null });
  const stocksByKey = new Map(customStocks.map((stock) => [getFilmKey(stock), stock]));
  const stocksByNameKey = new Map(customStocks.map((stock) => [getNameKey(stock), stock]));

  return (film) => {
    const sameNameStock = stocksByNameKey.get(getNameKey(film));
    const lacksSpeed = film.iso === null || sameNameStock?.iso === null;
    return stocksByKey.get(getFilmKey(film)) ?? (lacksSpeed ? sameNameStock : undefined);
  };
}
