import fc from 'fast-check';

import { parseExpiryMonth } from '../../../domain/recognition/parseExpiryMonth';

const NOW = new Date(2026, 5, 15);

describe('parseExpiryMonth', () => {
  const printedDate = fc
    .tuple(
      fc.integer({ min: 1950, max: 2040 }),
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom('-', '/', '.', ' '),
      fc.boolean(),
    )
    .map(([year, monthNumber, separator, isYearFirst]) => {
      const month = String(monthNumber).padStart(2, '0');
      const parts = isYearFirst ? [year, month] : [month, year];
      return { text: parts.join(separator), expected: `${year}-${month}` };
    });

  it('reads every month of the range in each numeric format', () => {
    const property = fc.property(printedDate, fc.constantFrom('', 'EXP '), (date, label) => {
      expect(parseExpiryMonth([label + date.text], NOW)).toBe(date.expected);
    });

    fc.assert(property, { seed: 1 });
  });

  it('returns no date that has a production label', () => {
    const productionLabel = fc.constantFrom('MFG ', 'prod.date:', 'Spooled ', '製造年月 ');
    const property = fc.property(printedDate, productionLabel, (date, label) => {
      expect(parseExpiryMonth(['Process before', label + date.text], NOW)).toBeNull();
    });

    fc.assert(property, { seed: 2 });
  });

  it('returns null or a valid month for any text', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        'EXP',
        '20',
        '19',
        '2028',
        '0',
        '1',
        '13',
        'O',
        'l',
        'S',
        '/',
        '-',
        ' ',
        'MAY',
      ),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    const line = fc.array(fragment).map((fragments) => fragments.join(''));
    const property = fc.property(fc.array(line), (lines) => {
      expect(String(parseExpiryMonth(lines, NOW))).toMatch(
        /^(null|(19[5-9]|20[0-4])\d-(0[1-9]|1[0-2]))$/,
      );
    });

    fc.assert(property, { seed: 3, numRuns: 500 });
  });
});
