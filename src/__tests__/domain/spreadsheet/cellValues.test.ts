import { parseCsv } from '../../../../test/parseCsv';
import type { FilmCsvOptions } from '../../../domain/spreadsheet/importTypes';

/** Parses a file that has one row of HP5 for each of `cells`. */
function parseColumn(header: string, cells: string[], options?: FilmCsvOptions) {
  return parseCsv([`Film\t${header}`, ...cells.map((cell) => `HP5\t${cell}`)].join('\n'), options);
}

describe('expiry', () => {
  it.each([
    ['10/2026', '2026-10-31'],
    ['3/24', '2024-03-31'],
    ['10/98', '1998-10-31'],
    ['exp 11/23', '2023-11-30'],
    ['Sep 2027', '2027-09-30'],
    ['Oct-26', '2026-10-31'],
    ['26-Oct', '2026-10-31'],
    ['2027年9月', '2027-09-30'],
    ['202802', '2028-02-29'],
    ['2027-09-15T00:00:00Z', '2027-09-30'],
    ['September 15th, 2027', '2027-09-30'],
    ['15.09.27', '2027-09-30'],
    ['46691', '2027-10-31'],
    ['2027', '2027-12-31'],
    ['n/a', null],
  ])('reads "%s" as %s', (cell, expiry) => {
    expect(parseColumn('Expiry', [cell]).rows).toMatchObject([{ expiry }]);
  });

  it.each([
    ['13/2026', 'invalidExpiry'],
    ['2026-02-30', 'invalidExpiry'],
    ['36', 'invalidExpiry'],
    ['5-Oct', 'invalidExpiry'],
    ['1949', 'expiryOutOfRange'],
    ['2060', 'expiryOutOfRange'],
    ['01/02/2027', 'ambiguousDate'],
    ['2027.1', 'ambiguousMonth'],
  ])('reports "%s" as %s', (cell, cause) => {
    expect(parseColumn('Expiry', [cell]).errors).toMatchObject([{ cause }]);
  });
});

describe('purchase date', () => {
  it('offers both dates when the file does not settle the order', () => {
    expect(parseColumn('Bought', ['03/04/2026']).errors).toMatchObject([
      {
        cause: 'ambiguousDate',
        dateCandidates: [
          { order: 'dayFirst', date: '2026-04-03' },
          { order: 'monthFirst', date: '2026-03-04' },
        ],
      },
    ]);
  });

  it.each([
    ['25/12/2025', '2026-04-03'],
    ['12/25/2025', '2026-03-04'],
  ])('takes the order from the other date %s', (otherCell, expectedDate) => {
    const { rows } = parseColumn('Bought', ['03/04/2026', otherCell]);

    expect(rows[0]?.purchasedAt).toBe(expectedDate);
  });

  it('takes the order from the header', () => {
    const { rows } = parseColumn('Bought (MM/DD/YYYY)', ['03/04/2026']);

    expect(rows[0]?.purchasedAt).toBe('2026-03-04');
  });

  it('takes the order from dateOrder', () => {
    const { rows } = parseColumn('Bought', ['03/04/2026'], { dateOrder: 'dayFirst' });

    expect(rows[0]?.purchasedAt).toBe('2026-04-03');
  });

  it('settles no order when the other dates contradict each other', () => {
    const { errors } = parseColumn('Bought', ['03/04/2026', '25/12/2025', '12/25/2025']);

    expect(errors).toMatchObject([{ rowNumber: 2, cause: 'ambiguousDate' }]);
  });

  it.each([
    ['购买日期', '26.3.14'],
    ['Bought', '26-03-14'],
  ])('considers a leading year under %s in "%s"', (header, cell) => {
    expect(parseColumn(header, [cell]).errors).toMatchObject([{ cause: 'ambiguousDate' }]);
  });

  it('reports the first day of a bare month as an assumption', () => {
    expect(parseColumn('Bought', ['Mar 2025']).rows).toMatchObject([
      { purchasedAt: '2025-03-01', assumptions: expect.arrayContaining(['defaultPurchaseDay']) },
    ]);
  });

  it.each([
    ['3/24', 'invalidPurchaseDate'],
    ['2025', 'invalidPurchaseDate'],
    ['2027-01-10', 'futurePurchaseDate'],
  ])('reports "%s" as %s', (cell, cause) => {
    expect(parseColumn('Bought', [cell]).errors).toMatchObject([{ cause }]);
  });
});

describe('price', () => {
  it.each([
    ['$12.50', 1250],
    ['12,5', 1250],
    ['12.50 USD', 1250],
    ['$12/roll', 1200],
    ['1,234.50', 123_450],
    ['1 234,5', 123_450],
    ['1,200', 120_000],
    ['８', 800],
    ['free', 0],
    ['-', null],
    ['$ -', null],
    ['20,- $', 2000],
  ])('reads "%s" as %s cents', (cell, unitPriceCents) => {
    expect(parseColumn('Price', [cell], { currency: '$' }).rows).toMatchObject([
      { unitPriceCents },
    ]);
  });

  it.each([
    ['-5', 'invalidPrice'],
    ['about 12', 'invalidPrice'],
    ['#DIV/0!', 'invalidPrice'],
    ['100000000', 'invalidPrice'],
    ['1.234', 'ambiguousNumber'],
    ['€12', 'otherCurrency'],
    ['HK$80', 'otherCurrency'],
  ])('reports "%s" as %s', (cell, cause) => {
    expect(parseColumn('Price', [cell], { currency: '$' }).errors).toMatchObject([{ cause }]);
  });

  it('reads a point as a thousands separator when another price has a decimal comma', () => {
    expect(parseColumn('Price', ['1.234', '8,50']).rows[0]?.unitPriceCents).toBe(123_400);
  });

  it('reports the rounding of a computed price as an assumption', () => {
    expect(parseColumn('Price', ['8.333333']).rows).toMatchObject([
      { unitPriceCents: 833, assumptions: expect.arrayContaining(['roundedPrice']) },
    ]);
  });

  it.each(['￥58', '58元', 'RMB 58'])('accepts "%s" in a ¥ collection', (cell) => {
    expect(parseColumn('单价', [cell], { currency: '¥' }).rows[0]?.unitPriceCents).toBe(5800);
  });

  it.each([
    ['header', 'Film,Price (EUR)\nHP5,8'],
    ['currency column', 'Film,Price,Currency\nHP5,8,£'],
  ])('reports another currency in the %s', (_location, text) => {
    expect(parseCsv(text, { currency: '$' }).errors).toMatchObject([{ cause: 'otherCurrency' }]);
  });

  it('expects the most frequent currency when none is given', () => {
    const { errors } = parseColumn('Price', ['€8', '$9', '€10']);

    expect(errors).toMatchObject([{ text: '$9', cause: 'otherCurrency' }]);
  });
});

describe('quantity', () => {
  it.each([
    ['150', 150],
    ['5.0', 5],
    ['x5', 5],
    ['5 rolls', 5],
    ['５卷', 5],
    ['1,200', 1200],
  ])('reads "%s" as %s', (cell, quantity) => {
    expect(parseColumn('Qty', [cell]).rows).toMatchObject([{ quantity }]);
  });

  it.each(['-', '-1', '2.5', '2 boxes', '50001'])('reports "%s"', (cell) => {
    expect(parseColumn('Qty', [cell]).errors).toMatchObject([{ cause: 'invalidQuantity' }]);
  });
});

describe('format', () => {
  it.each([
    ['35', '135'],
    ['35 MM', '135'],
    ['135-36', '135'],
    ['Kleinbild', '135'],
    ['120mm', '120'],
    ['Medium format', '120'],
    ['4×5', 'sheet'],
    ['页片', 'sheet'],
    ['220', 'other'],
  ])('reads "%s" as %s', (cell, format) => {
    expect(parseColumn('Format', [cell]).rows).toMatchObject([{ format }]);
  });

  it('reports a cell with two formats', () => {
    expect(parseColumn('Format', ['35mm/120']).errors).toMatchObject([{ cause: 'invalidFormat' }]);
  });

  it('takes a missing format from the name', () => {
    expect(parseCsv('Film\nPortra 400 120').rows[0]?.format).toBe('120');
  });

  it('takes a missing format from the last heading that names one', () => {
    const { rows } = parseCsv('Medium format\nFilm,Qty\nHP5,1\n4x5\nBlack & white\nFP4,1');

    expect(rows.map((row) => row.format)).toEqual(['120', 'sheet']);
  });

  it('ignores a heading whose format the stock lacks', () => {
    expect(parseCsv('Film,Qty\n120\nInstax Mini,1').rows[0]?.format).toBe('instax');
  });

  it('takes no format from a comment', () => {
    expect(parseCsv('Film,Qty\n# Buy more 120\nHP5,1').rows[0]?.format).toBe('135');
  });
});

describe('ISO', () => {
  it.each([
    ['ISO 400', 400],
    ['400/27°', 400],
    ['3,200', 3200],
    ['100-400', null],
  ])('reads "%s" as %s', (cell, iso) => {
    expect(parseColumn('Speed', [cell]).rows).toMatchObject([{ film: { iso } }]);
  });
});
