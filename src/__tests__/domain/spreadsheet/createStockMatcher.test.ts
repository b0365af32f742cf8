import { filmStocks } from '../../../catalog/filmCatalog';
import { createStockMatcher } from '../../../domain/spreadsheet/stocks/createStockMatcher';

const matchStock = createStockMatcher(filmStocks);

function matchName(model: string, iso: number | null = null) {
  const { stock, assumption } = matchStock({ brand: '', model, iso }, null);
  return { stockId: stock?.id ?? null, assumption };
}

it('matches each model and alias of the catalog, with its brand, to its own stock', () => {
  const unmatchedNames = filmStocks.flatMap(({ id, brand, model, aliases }) =>
    [model, ...aliases].filter((name) => matchName(`${brand} ${name}`).stockId !== id),
  );

  expect(unmatchedNames).toEqual([]);
});

it.each([
  ['HP5', null, 'ilford-hp5-plus'],
  ['hp 5+ 400', null, 'ilford-hp5-plus'],
  ['tmax100', null, 'kodak-t-max-100'],
  ['Portra', 160, 'kodak-portra-160'],
  ['Portra NC', 160, 'kodak-portra-160nc'],
  ['Kodak Professional Portra 400 (135-36)', null, 'kodak-portra-400'],
  ['Fujichrome Velvia', 50, 'fujifilm-velvia-50'],
  ['Vision 3 500T/5219', null, 'kodak-vision3-500t'],
  ['Lomo Purple', null, 'lomography-lomochrome-purple'],
  ['400D', null, 'cinestill-400d'],
  ['Kentmere', 400, 'kentmere-pan-400'],
  ['P3200', null, 'kodak-t-max-p3200'],
  ['5219分装', null, 'kodak-vision3-500t'],
  ['柯達 Gold 200', null, 'kodak-gold-200'],
  ['柯达金200', null, 'kodak-gold-200'],
])('matches "%s" at ISO %s to %s', (name, iso, stockId) => {
  expect(matchName(name, iso)).toEqual({ stockId });
});

it.each([
  ['Velvia 100F', 100],
  ['Provia 400F', 400],
  ['Portra 400NC', 400],
  ['Gold', 400],
  ['Ektar', 25],
  ['Ektachrome E100G', 100],
  ['Kodak Vision 500T', 500],
  ['Fuji Superia 200', 200],
  ['Ilford HP4', 400],
  ['Kodak', 400],
])('matches no similar stock for "%s" at ISO %s', (name, iso) => {
  expect(matchName(name, iso)).toEqual({ stockId: null });
});

it.each([
  ['Ektar', 'kodak-ektar-100'],
  ['Tri-X', 'kodak-tri-x-400'],
  ['Cinestill 800', 'cinestill-800t'],
  ['Kodak 250D', 'kodak-vision3-250d'],
  ['Acros 100', 'fujifilm-neopan-acros-100-ii'],
])('reports "%s" as a partial name of %s', (name, stockId) => {
  expect(matchName(name)).toEqual({ stockId, assumption: 'partialName' });
});

it.each(['Portra', 'Pan 400', 'C200'])('chooses none of the stocks that "%s" fits', (name) => {
  expect(matchName(name)).toEqual({ stockId: null, assumption: 'ambiguousName' });
});

it('reports an ISO that differs from the speed in a full name', () => {
  expect(matchName('Portra 400', 800)).toEqual({
    stockId: 'kodak-portra-400',
    assumption: 'differentIso',
  });
});
