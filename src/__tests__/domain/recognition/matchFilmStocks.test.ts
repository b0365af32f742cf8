import fc from 'fast-check';

import { filmStocks } from '../../../catalog/filmCatalog';
import { matchFilmStocks } from '../../../domain/recognition/matchFilmStocks';

function matchStockIds(lines: readonly string[]): string[] {
  return matchFilmStocks(lines, filmStocks).map((stock) => stock.id);
}

describe('matchFilmStocks', () => {
  it.each([
    ['a plain name', ['KODAK PROFESSIONAL', 'Portra 400'], 'kodak-portra-400'],
    ['a reordered name', ['400 TMAX'], 'kodak-t-max-400'],
    ['a name split over lines', ['ULTRA', 'MAX', '400'], 'kodak-ultramax-400'],
    ['a run-together name', ['#shootilforddelta100'], 'ilford-delta-100'],
    ['a product code', ['400TX'], 'kodak-tri-x-400'],
    ['a product code without a speed', ['FUJICHROME Velvia RVP'], 'fujifilm-velvia-50'],
    ['a split product code', ['Wolfen NC 500', 'ISO 400'], 'orwo-wolfen-nc500'],
    ['a respooled motion-picture film', ['Night Owl', '5219'], 'kodak-vision3-500t'],
    ['a Chinese alias', ['柯达炮塔160彩色负片'], 'kodak-portra-160'],
    ['a Chinese brand with a code', ['乐凯C200'], 'lucky-c200'],
    ['a Japanese alias', ['フジカラー ナチュラ1600'], 'fujifilm-natura-1600'],
    ['a digit read as a letter', ['XPZ SUPER'], 'ilford-xp2-super'],
    ['zeros read as letters', ['Portra 8OO'], 'kodak-portra-800'],
    ['a letter read as a digit', ['2500', 'ISO 250', 'Kodak'], 'kodak-vision3-250d'],
    ['a letter read as a symbol', ['Kodak', '£100'], 'kodak-ektachrome-e100'],
    ['a numeral read as bars', ['PHOENIX ||', 'ISO 200'], 'harman-phoenix-ii'],
    ['an incorrect letter in a long word', ['Kodachrone'], 'kodak-kodachrome-64'],
    ['an incorrect letter before a speed', ['Ektor 100'], 'kodak-ektar-100'],
    ['an m read as rn', ['Kentrnere', 'PAN', '100'], 'kentmere-pan-100'],
    ['a name beside a speed scale', ['DELTA', '3200', 'EI 400 800 1600'], 'ilford-delta-3200'],
    ['a name beside a developer', ['ILFORD', 'DELTA 400', 'KODAK T-MAX 1+4'], 'ilford-delta-400'],
    ['a name that is only a brand and a speed', ['FUJIFILM', '36', '400'], 'fujifilm-400'],
  ])('identifies %s', (_kind, lines, expectedId) => {
    expect(matchStockIds(lines)[0]).toBe(expectedId);
  });

  it.each([
    ['the brand', ['ILFORD', 'PAN 400'], 'ilford-pan-400'],
    ['the brand, not its supplier', ['Kentmere PAN 400', 'ilfordphoto.com'], 'kentmere-pan-400'],
    ['a brand inside a word', ['FUJICOLOR C200'], 'fujifilm-c200'],
    ['the stated speed', ['FOMAPAN', 'ISO 200/24°'], 'foma-fomapan-200'],
    ['the emulsion', ['Polaroid', 'i-Type', 'Black & White'], 'polaroid-bw-i-type'],
    ['a suffix', ['PORTRA 400 VC'], 'kodak-portra-400vc'],
    ['a common word', ['instax', 'WIDE'], 'fujifilm-instax-wide'],
    ['the more distinctive word', ['Kodacolor Gold 200'], 'kodak-gold-200'],
  ])('distinguishes similar stocks by %s', (_kind, lines, expectedId) => {
    expect(matchStockIds(lines)[0]).toBe(expectedId);
  });

  it.each([
    ['no text', []],
    ['a speed', ['400']],
    ['the word "color"', ['color']],
    ['a description', ['Color Negative 400', 'ISO 400']],
    ['a brand', ['Kodak']],
    ['a word that contains a name', ['For portraits']],
    ['an ordinary word that resembles a name', ['natural skin tones']],
    ['a number that resembles a code', ['4000']],
    ['an unknown brand', ['Konica Centuria 400']],
    ['an unknown film of a known brand', ['Kodak Advantix 200']],
    ['an unknown speed of a known film', ['FUJIFILM', 'Superia 200']],
    ['a different emulsion', ['FUJIFILM', '400', 'for color slides']],
  ])('finds no match for %s', (_kind, lines) => {
    expect(matchStockIds(lines)).toEqual([]);
  });

  it('does not take the company "HARMAN technology" for the Harman brand', () => {
    expect(matchStockIds(['Use a red filter', '125', 'HARMAN technology Ltd'])).toEqual([]);
  });

  it('does not take the street "Ilford Way" for the Ilford brand', () => {
    expect(matchStockIds(['PAN 100', 'Ilford Way'])).toContain('kentmere-pan-100');
  });

  it('offers the whole family when the speed is unreadable', () => {
    expect(matchStockIds(['ILFORD DELTA'])).toEqual([
      'ilford-delta-100',
      'ilford-delta-400',
      'ilford-delta-3200',
    ]);
  });

  it('searches only the given stocks', () => {
    const luckyStocks = filmStocks.filter((stock) => stock.brand === 'Lucky');

    expect(matchFilmStocks(['Portra 400'], luckyStocks)).toEqual([]);
  });

  it('ranks each stock first for its brand with any of its names', () => {
    const unmatchedNames = filmStocks.flatMap((stock) =>
      [stock.model, ...stock.aliases].filter(
        (name) => matchStockIds([stock.brand, name])[0] !== stock.id,
      ),
    );

    expect(unmatchedNames).toEqual([]);
  });

  describe('properties', () => {
    const catalogStock = fc.constantFrom(...filmStocks);

    it('ignores letter case and the usual small print', () => {
      const smallPrint = fc.shuffledSubarray([
        '36 EXP',
        '135-36',
        'Protect from heat',
        'Made in Japan',
        'CAT 512 3344',
        '05/2028',
      ]);
      const property = fc.property(catalogStock, smallPrint, (stock, lines) => {
        expect(
          matchStockIds([stock.brand.toLowerCase(), ...lines, stock.model.toUpperCase()])[0],
        ).toBe(stock.id);
      });

      fc.assert(property, { seed: 1, numRuns: 300 });
    });

    it('returns at most three distinct stocks for any text', () => {
      const line = fc.oneof(
        fc.string({ unit: 'binary' }),
        catalogStock.map((stock) => stock.model),
      );
      const property = fc.property(fc.array(line), (lines) => {
        const stockIds = matchStockIds(lines);

        expect(stockIds).toEqual([...new Set(stockIds)].slice(0, 3));
      });

      fc.assert(property, { seed: 2 });
    });
  });
});
