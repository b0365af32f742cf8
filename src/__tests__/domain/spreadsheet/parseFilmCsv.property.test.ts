import fc from 'fast-check';
import Papa from 'papaparse';

import { buildSettings, NOW } from '../../../../test/builders';
import { parseCsv } from '../../../../test/parseCsv';
import { rollSchema } from '../../../domain/rolls/roll';
import { buildReviewRows } from '../../../domain/spreadsheet/importReview';
import { isCellError } from '../../../domain/spreadsheet/importTypes';
import { planSpreadsheetImport } from '../../../domain/spreadsheet/planSpreadsheetImport';
import { customStockSchema } from '../../../domain/stocks/customStock';
import { catalogStocks } from '../../../domain/stocks/stock';
import { indexById } from '../../../utils/collections';

const SAMPLE_CELLS_BY_HEADER = {
  Brand: ['Kodak', 'Fuji', '-'],
  Film: ['Portra', 'HP5', 'Velvia 100F', 'Total', 'Film'],
  ISO: ['400', '100-400'],
  Format: ['35mm', '4x5'],
  Qty: ['0', '3', '12.0'],
  Price: ['$8.50', '12,5', '1.234', '9e99'],
  Bought: ['03/04/2026', '25/12/2025', '0001-01-01'],
  Expiry: ['3/24', '2027年9月', '9999'],
  Status: ['New', 'Frozen', 'Loaded'],
  Notes: ['Fridge, top', 'Line 1\nLine 2'],
};
const HEADER = Object.keys(SAMPLE_CELLS_BY_HEADER);

const filmRowArbitrary = fc.tuple(
  ...Object.values(SAMPLE_CELLS_BY_HEADER).map((cells) =>
    fc.oneof({ arbitrary: fc.constantFrom('', ...cells), weight: 9 }, fc.string()),
  ),
);
const rowsArbitrary = fc
  .array(fc.oneof({ arbitrary: filmRowArbitrary, weight: 4 }, fc.array(fc.string())))
  .map((rows) => [HEADER, ['', 'HP5'], ...rows]);

it('never throws', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      ',',
      ';',
      '\t',
      '"',
      '\n',
      '\r',
      ...Object.values(SAMPLE_CELLS_BY_HEADER).flat(),
    ),
  );
  const header = fc.constantFrom('', 'Film\n', `${HEADER.join(',')}\n`);

  const property = fc.property(
    header,
    fc.array(fragment, { size: 'medium' }),
    (start, fragments) => {
      expect(() => parseCsv(start + fragments.join(''))).not.toThrow();
    },
  );

  fc.assert(property, { seed: 71, numRuns: 200 });
});

it('accounts for every non-empty row exactly once', () => {
  const property = fc.property(
    rowsArbitrary,
    fc.constantFrom(',', ';', '\t'),
    (rows, delimiter) => {
      const result = parseCsv(Papa.unparse(rows, { delimiter }));

      const reportedNumbers = [
        ...[...result.rows, ...result.skippedRows].map((row) => row.rowNumber),
        ...new Set(result.errors.filter(isCellError).map((error) => error.rowNumber)),
      ].sort((left, right) => left - right);
      const expectedNumbers = rows.flatMap((cells, index) =>
        cells.join('').trim() ? [index + 1] : [],
      );
      expect(reportedNumbers).toEqual(expectedNumbers);
    },
  );

  fc.assert(property, { seed: 72 });
});

it('accepts only rows that make valid records', () => {
  const collection = {
    rolls: [],
    gear: [],
    customStocks: [],
    frameCounts: {},
    settings: buildSettings(),
  };
  const property = fc.property(rowsArbitrary, (cells) => {
    const { rows } = parseCsv(Papa.unparse(cells), { omitsInvalidValues: true });
    const reviewRows = buildReviewRows(rows, {}, collection, indexById(catalogStocks));

    const changes = planSpreadsheetImport(reviewRows, collection, {
      now: NOW,
      createId: () => 'id',
    });

    expect(rollSchema.array().parse(changes.savedRolls)).toEqual(changes.savedRolls);
    expect(customStockSchema.array().parse(changes.savedCustomStocks)).toEqual(
      changes.savedCustomStocks,
    );
  });

  fc.assert(property, { seed: 73 });
});
