import { parseCsv } from '../../../../test/parseCsv';
import { MAX_SPREADSHEET_BYTES } from '../../../domain/limits';
import { decodeSpreadsheet } from '../../../domain/spreadsheet/decodeSpreadsheet';

const CLEAN_CSV = 'Film,Format,Qty,Price\nPortra 400,35mm,5,15.50\nHP5,120,2,8\n';

describe('spellings of one file', () => {
  it.each([
    ['no change', CLEAN_CSV],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replace('.', ',')],
    ['spaces and quotes', CLEAN_CSV.replace(/[^,\n]+/g, '"$&"').replaceAll(',', ', ')],
    ['upper case', CLEAN_CSV.toUpperCase()],
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r').replace('\n', '\r\n')],
    ['a sep= line', `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['a title that is also a header name', `Film stock,,,\n\n${CLEAN_CSV}`],
    ['group names above the header', `Film,,,Cost\n${CLEAN_CSV.replace('Film', 'Name')}`],
    ['empty rows', CLEAN_CSV.replace('HP5', ',,,\n  \nHP5')],
    ['a section heading', CLEAN_CSV.replace('HP5', 'Black & white,,,\nHP5')],
    ['a row of units', CLEAN_CSV.replace('Portra', ',,-,$\nPortra')],
    ['a totals row', `${CLEAN_CSV}Total,,7,23.50`],
    ['trailing delimiters', CLEAN_CSV.replace(/\d$/gm, '$&,')],
    ['Chinese headers', CLEAN_CSV.replace(/.*/, '型号,规格,数量（卷）,单价')],
    ['Traditional Chinese headers', CLEAN_CSV.replace(/.*/, '底片名稱,片幅,數量,單價')],
    ['German headers', CLEAN_CSV.replace(/.*/, 'Bezeichnung,Format,Anzahl,Preis/Stück')],
    ['a German totals row', `${CLEAN_CSV}Summe,,7,23.50`],
    ['formats under "Film type"', CLEAN_CSV.replace('Format', 'Film type')],
    ['punctuated headers', CLEAN_CSV.replace(/.*/, 'film_stock,Size:,# of rolls,Cost / roll')],
    ['another column order', 'Price,Qty,Size,Name\n15.5,5,35,Portra 400\n8,2,120,HP5'],
  ])('reads the same rows with %s', (_change, text) => {
    expect(parseCsv(text)).toMatchObject({
      rows: [
        { stockId: 'kodak-portra-400', format: '135', quantity: 5, unitPriceCents: 1550 },
        { stockId: 'ilford-hp5-plus', format: '120', quantity: 2, unitPriceCents: 800 },
      ],
      errors: [],
    });
  });
});

describe('columns', () => {
  it('lists the ignored columns, by letter when they have no header', () => {
    expect(parseCsv('Film,Shop,,Qty\nHP5,Market,x,2').ignoredColumns).toEqual(['Shop', 'C']);
  });

  it.each(['Total cost', 'Price (total)', 'Price/pack'])('ignores the column "%s"', (header) => {
    expect(parseCsv(`Film,${header}\nHP5,40`).rows[0]?.unitPriceCents).toBeNull();
  });

  it.each([
    ['Type', 'B&W'],
    ['Exp', '36'],
    ['Bought', '10'],
    ['Expired', 'Yes'],
    ['Available', 'Soon'],
  ])('ignores the column "%s" when it holds "%s"', (header, cell) => {
    expect(parseCsv(`Film,Qty,${header}\nHP5,2,${cell}`)).toMatchObject({
      errors: [],
      ignoredColumns: [header],
    });
  });

  it('reads a pasted cell that starts with a quoted word', () => {
    expect(parseCsv('Film\tNotes\nHP5\t"Frozen" says the seller').rows[0]?.note).toBe(
      '"Frozen" says the seller',
    );
  });

  it('reads Expired as the expiry when it holds dates', () => {
    expect(parseCsv('Film,Expired\nHP5,03/2019').rows[0]?.expiry).toBe('2019-03-31');
  });

  it('reads Stock as the quantity when another column has the name', () => {
    expect(parseCsv('Film,Stock\nHP5,4').rows[0]?.quantity).toBe(4);
  });

  it('does not read "Film #" as the name', () => {
    expect(parseCsv('Film #,Film\n17,HP5').rows[0]?.stockId).toBe('ilford-hp5-plus');
  });

  it('prefers the remaining quantity to the purchased one', () => {
    expect(parseCsv('Film,Qty,Used,Remaining\nHP5,10,3,7').rows[0]?.quantity).toBe(7);
  });

  it('joins storage and notes', () => {
    expect(parseCsv('Film,Notes,Location\nHP5,Gift,Fridge').rows[0]?.note).toBe('Fridge · Gift');
  });

  it('reads a second table by its own header', () => {
    const { rows } = parseCsv('Film,Qty\nHP5,2\n\nStatus,Film\nDeveloped,Gold 200\nNew,FP4');

    expect(rows.map((row) => row.stockId)).toEqual(['ilford-hp5-plus', 'ilford-fp4-plus']);
  });
});

describe('rows', () => {
  it('reports the default quantity and format as assumptions', () => {
    expect(parseCsv('Film\nInstax Mini').rows).toMatchObject([
      { quantity: 1, format: 'instax', assumptions: ['defaultQuantity', 'defaultFormat'] },
    ]);
  });

  it.each([
    ['Qty', '0', 'zeroQuantity'],
    ['In stock', 'No', 'notInStock'],
    ['Status', 'In camera', 'notInStock'],
    ['Stage', 'At the lab', 'notInStock'],
    ['状态', '已拍完', 'notInStock'],
    ['date_loaded', '2026-05-01', 'notInStock'],
    ['Developed', 'TRUE', 'notInStock'],
  ])('skips a row whose %s is "%s"', (header, cell, reason) => {
    expect(parseCsv(`Film,${header}\nHP5,${cell}`)).toMatchObject({
      rows: [],
      skippedRows: [{ reason: 'header' }, { rowNumber: 2, reason }],
    });
  });

  it.each(['In stock', 'Unexposed', 'not used', 'Frozen', '未拍'])(
    'keeps the stage "%s"',
    (stage) => {
      expect(parseCsv(`Film,Status\nHP5,${stage}`).rows).toHaveLength(1);
    },
  );

  it('gives the row, column, text and cause of each error', () => {
    expect(parseCsv('My film\nFilm,Qty,Expires\n\nHP5,some,soon').errors).toMatchObject([
      { rowNumber: 4, column: 'Qty', text: 'some', cause: 'invalidQuantity' },
      { rowNumber: 4, column: 'Expires', text: 'soon', cause: 'invalidExpiry' },
    ]);
  });

  it.each([
    ['missingName', 'Film,Qty,Price\n,3,8'],
    ['nameTooLong', `Film\n${'x'.repeat(121)}`],
    ['noteTooLong', `Film,Notes\nHP5,${'x'.repeat(2001)}`],
    ['invalidStage', 'Film,Status\nHP5,On order'],
    ['extraCells', 'Film,Price\nHP5,8,50'],
    ['extraCells', 'Film,Price,Notes\nHP5,8,50,'],
  ])('reports a row with %s', (cause, text) => {
    expect(parseCsv(text)).toMatchObject({ rows: [], errors: [{ rowNumber: 2, cause }] });
  });

  it('accepts a row without its invalid expiry when omitsInvalidValues is set', () => {
    const { rows } = parseCsv('Film,Expiry\nHP5,soon', { omitsInvalidValues: true });

    expect(rows).toMatchObject([{ expiry: null, omittedCells: [{ text: 'soon' }] }]);
  });

  it('refuses an invalid quantity even when omitsInvalidValues is set', () => {
    expect(parseCsv('Film,Qty\nHP5,some', { omitsInvalidValues: true }).rows).toEqual([]);
  });
});

describe('refused files', () => {
  it.each([
    ['empty', ' \n'],
    ['noHeader', 'Portra 400,5'],
    ['noRows', 'Film,Qty\n'],
    ['tooLarge', 'x'.repeat(MAX_SPREADSHEET_BYTES + 1)],
    ['tooManyRows', `Film${'\nHP5'.repeat(51_000)}`],
  ])('reports %s', (cause, text) => {
    expect(parseCsv(text)).toMatchObject({ rows: [], errors: [{ cause }] });
  });

  it('names the row of an unclosed quote', () => {
    const { errors } = parseCsv('Film,Qty\nHP5,1\n"FP4,2\nXP2,3');

    expect(errors).toEqual([{ cause: 'unclosedQuote', rowNumber: 3 }]);
  });

  it.each([
    ['an .xlsx', 'workbook', Buffer.from('PK\x03\x04', 'latin1')],
    ['an .xls', 'workbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0])],
    ['Latin-1', 'notUtf8', Buffer.from('Café,1', 'latin1')],
    ['UTF-16', 'notUtf8', Buffer.from('\ufeffFilm', 'utf16le')],
  ])('reports %s as %s', (_kind, cause, bytes) => {
    expect(decodeSpreadsheet(bytes)).toEqual({ cause });
  });
});
