import { parseCsv } from '../../../../test/parseCsv';

describe('a file with one count column per format', () => {
  it('gives one row per counted format', () => {
    const { rows } = parseCsv('Film,35mm,120,4x5\nPortra 400,3,5,0\nHP5,,2,-');

    expect(rows).toMatchObject([
      { stockId: 'kodak-portra-400', format: '135', quantity: 3, assumptions: [] },
      { stockId: 'kodak-portra-400', format: '120', quantity: 5, assumptions: [] },
      { stockId: 'ilford-hp5-plus', format: '120', quantity: 2, assumptions: [] },
    ]);
  });

  it('skips a film without any count', () => {
    const { skippedRows } = parseCsv('Film,35mm,120\nPortra 400,,0');

    expect(skippedRows.at(-1)).toMatchObject({ rowNumber: 2, reason: 'zeroQuantity' });
  });

  it('names the column of an invalid count', () => {
    const { errors } = parseCsv('Film,35mm,120\nPortra 400,3,some');

    expect(errors).toMatchObject([{ rowNumber: 2, column: '120' }]);
  });

  it('reports an invalid cell that the formats share once', () => {
    const { errors } = parseCsv('Film,35mm,120,Expiry\nPortra 400,3,5,soon');

    expect(errors).toMatchObject([{ rowNumber: 2, column: 'Expiry' }]);
  });

  it('lists a total row once', () => {
    const { skippedRows } = parseCsv('Film,35mm,120\nPortra 400,3,5\nTotal,3,5');

    expect(skippedRows.map(({ reason }) => reason)).toEqual(['header', 'total']);
  });

  it('does not list the count columns as ignored', () => {
    expect(parseCsv('Film,35mm,120,Shop\nPortra 400,3,5,Fair').ignoredColumns).toEqual(['Shop']);
  });
});
