import fc from 'fast-check';
import Papa from 'papaparse';

import { buildFrames, buildGear, buildRoll } from '../../../../test/builders';
import { parseCsv } from '../../../../test/parseCsv';
import { FILM_FORMATS } from '../../../domain/formats';
import { ROLL_STAGES } from '../../../domain/rolls/roll';
import { LANGUAGES } from '../../../domain/settings/settings';
import {
  writeFramesCsv,
  writeGearCsv,
  writeRollsCsv,
} from '../../../domain/spreadsheet/export/csvFiles';
import { escapeText, unescapeText } from '../../../domain/spreadsheet/textEscaping';
import { catalogStocks } from '../../../domain/stocks/stock';
import { i18n } from '../../../i18n';
import { getExportLabels } from '../../../i18n/exportLabels';
import { indexById } from '../../../utils/collections';

const stocksById = indexById(catalogStocks);
const englishLabels = getExportLabels(i18n.getFixedT('en'));

function readRecords(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

describe.each(LANGUAGES)('an export in %s, imported again', (language) => {
  const labels = getExportLabels(i18n.getFixedT(language));

  it('gives the same purchase', () => {
    const purchase = {
      unitPriceCents: 123_450,
      purchasedAt: '2026-03-04',
      expiry: '2028-02-29',
      note: '=冰箱, "top"; left\nshelf',
    };
    const csv = writeRollsCsv([buildRoll(purchase), buildRoll(purchase)], stocksById, labels);

    expect(parseCsv(csv, { currency: '$' }).rows).toMatchObject([{ ...purchase, quantity: 2 }]);
  });

  it('gives every catalog stock without an assumption', () => {
    const rolls = catalogStocks.map(({ id }) => buildRoll({ stockId: id }));

    const { rows } = parseCsv(writeRollsCsv(rolls, stocksById, labels));

    expect(rows).toMatchObject(catalogStocks.map(({ id }) => ({ stockId: id, assumptions: [] })));
  });

  it('gives every format', () => {
    const rolls = FILM_FORMATS.map((format) => buildRoll({ format }));

    const { rows } = parseCsv(writeRollsCsv(rolls, stocksById, labels));

    expect(rows.map((row) => row.format)).toEqual(FILM_FORMATS);
  });

  it.each(ROLL_STAGES.slice(1))('skips a %s roll', (stage) => {
    const csv = writeRollsCsv([buildRoll({ stage })], stocksById, labels);

    expect(parseCsv(csv)).toMatchObject({
      rows: [],
      errors: [],
      skippedRows: [{ reason: 'header' }, { reason: 'notInStock' }],
    });
  });

  it('imports no gear row as film', () => {
    const csv = writeGearCsv([buildGear()], labels, '$');

    expect(parseCsv(csv, { omitsInvalidValues: true }).rows).toEqual([]);
  });
});

describe('a file for Excel', () => {
  it('starts with a byte order mark, and ends its lines with CRLF', () => {
    expect(writeGearCsv([buildGear()], englishLabels, '$')).toMatch(/^\ufeffType,.+\r\n.+\r\n$/);
  });

  it('has a long serial number as text, and a price as a number', () => {
    const gear = buildGear({ serialNumber: '1234567890123456', purchasePriceCents: 32_050 });

    expect(readRecords(writeGearCsv([gear], englishLabels, '$'))).toMatchObject([
      { 'Serial number': "'1234567890123456", 'Price paid': '320.50' },
    ]);
  });

  it('has a frame with its local time, its lens and a shutter speed that is no date', () => {
    const lens = buildGear({ type: 'lens', name: '50mm f/1.4' });
    const frames = buildFrames(buildRoll({ stage: 'loaded' }), 1, {
      fNumber: 5.6,
      exposureSeconds: 1 / 30,
      lensId: lens.id,
    });

    expect(readRecords(writeFramesCsv(frames, [lens], englishLabels))).toEqual([
      {
        Frame: '1',
        Time: '2026-12-01 12:00',
        Aperture: 'f/5.6',
        Shutter: '1/30 s',
        Lens: 'Nikon 50mm f/1.4',
        Notes: '',
      },
    ]);
  });
});

describe('escapeText', () => {
  it.each(['=1+1', '+1 stop', '-18 °C', '@home', '=A1\nB', '007', '3-4', '1E5', 'Mar 3'])(
    'escapes %j',
    (text) => {
      expect(escapeText(text)).toBe(`'${text}`);
    },
  );

  it.each(['Fridge', 'Box 3', 'May', '400', '800T', "'92 batch", '冰箱'])('keeps "%s"', (text) => {
    expect(escapeText(text)).toBe(text);
  });

  it('is inverted by unescapeText', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."'=+-@01/ a") });
    const property = fc.property(textArbitrary, (text) => unescapeText(escapeText(text)) === text);

    fc.assert(property, { seed: 74, numRuns: 500 });
  });
});
