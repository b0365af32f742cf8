import fc from 'fast-check';

import { MAX_PRICE_CENTS } from '../../domain/limits';
import { formatAmount, formatMoney, parseCents } from '../../utils/money';

const centsArbitrary = fc.integer({ min: 0, max: MAX_PRICE_CENTS });

describe('parseCents', () => {
  it.each([
    ['80', 8000],
    ['12.5', 1250],
    ['12,5', 1250],
    ['0.07', 7],
    ['.5', 50],
    ['12.', 1200],
    ['19.99', 1999],
    ['１２．５', 1250],
    ['12。5', 1250],
    [' 0 ', 0],
    ['1,234.50', 123_450],
    ['1.234,50', 123_450],
    ['1 234', 123_400],
    ['1,234,567', 123_456_700],
  ])('parses "%s" as %i cents', (text, expectedCents) => {
    expect(parseCents(text)).toBe(expectedCents);
  });

  it.each(['', '.', '-1', '1.234', '1,234', '0.001', '1.2.3', '1,234,56', 'abc', '1e3', '12$'])(
    'rejects "%s"',
    (text) => {
      expect(parseCents(text)).toBeNull();
    },
  );

  it('inverts formatAmount', () => {
    fc.assert(
      fc.property(centsArbitrary, (cents) => {
        expect(parseCents(formatAmount(cents))).toBe(cents);
      }),
      { seed: 1 },
    );
  });

  it('parses an amount with the grouping of formatMoney', () => {
    fc.assert(
      fc.property(
        centsArbitrary.filter((cents) => cents % 100 > 0),
        (cents) => {
          expect(parseCents(formatMoney(cents, ''))).toBe(cents);
        },
      ),
      { seed: 2 },
    );
  });
});

describe('formatMoney', () => {
  it.each([
    [31_840, '$', '$318.40'],
    [524_000, '¥', '¥5,240'],
    [0, '$', '$0'],
    [-50_000, '$', '−$500'],
    [MAX_PRICE_CENTS, '€', '€99,999,999.99'],
    [8000, 'CHF', 'CHF\u00a080'],
    [null, '$', '—'],
  ])('formats %s cents in %s as %s', (cents, currency, expectedText) => {
    expect(formatMoney(cents, currency)).toBe(expectedText);
  });
});
