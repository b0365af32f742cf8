import { buildCustomStock } from '../../../../test/builders';
import { listStocksByBrand, type StockCategory } from '../../../domain/stocks/listStocksByBrand';
import { catalogStocks, convertCustomStock } from '../../../domain/stocks/stock';

function searchCatalog(query: string, category: StockCategory = 'all') {
  return listStocksByBrand(catalogStocks, query, category).flatMap(({ stocks }) =>
    stocks.map((stock) => stock.id),
  );
}

describe('listStocksByBrand', () => {
  it.each([
    ['portra', 'kodak-portra-400'],
    ['PORTRA  400', 'kodak-portra-400'],
    ['400 portra', 'kodak-portra-400'],
    ['ｐｏｒｔｒａ', 'kodak-portra-160'],
    ['trix', 'kodak-tri-x-400'],
    ['tri x', 'kodak-tri-x-400'],
    ['hp5+', 'ilford-hp5-plus'],
    ['ilford400', 'ilford-hp5-plus'],
    ['5219', 'kodak-vision3-500t'],
    ['柯达', 'kodak-gold-200'],
    ['炮塔', 'kodak-portra-800'],
    ['柯达炮塔400', 'kodak-portra-400'],
    ['fuji velvia', 'fujifilm-velvia-50'],
  ])('matches "%s" to %s', (query, expectedId) => {
    expect(searchCatalog(query)).toContain(expectedId);
  });

  it('requires every word of the query', () => {
    expect(searchCatalog('portra 800')).toEqual(['kodak-portra-800']);
  });

  it('returns no section for an unknown name', () => {
    expect(listStocksByBrand(catalogStocks, 'washi', 'all')).toEqual([]);
  });

  it('filters by brand', () => {
    expect(searchCatalog('pan 400', 'brand:Kentmere')).toEqual(['kentmere-pan-400']);
  });

  it('filters to the motion-picture stocks', () => {
    expect(searchCatalog('', 'cine')).toHaveLength(13);
  });

  it('keeps a custom stock out of the section of its brand', () => {
    const customStock = convertCustomStock(buildCustomStock({ brand: 'Kodak' }));

    const [firstSection] = listStocksByBrand([customStock, ...catalogStocks], 'kodak', 'all');

    expect(firstSection).toEqual({ brand: null, stocks: [customStock] });
  });
});
