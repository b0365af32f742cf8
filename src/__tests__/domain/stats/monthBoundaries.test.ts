import { buildRoll } from '../../../../test/builders';
import { runInTimeZone } from '../../../../test/runInTimeZone';
import type { Roll } from '../../../domain/rolls/roll';
import { computeMonthlySpending } from '../../../domain/stats/monthlySpending';
import { getRecentMonths } from '../../../domain/stats/monthWindow';

const UTC_MINUS_8 = 'America/Los_Angeles';
const UTC_PLUS_8 = 'Asia/Shanghai';
const NOW = new Date('2027-01-09T12:00:00.000Z');

function findMonthWithSpending(timeZone: string, roll: Roll): string | null {
  const months = runInTimeZone(timeZone, () => computeMonthlySpending([roll], [], NOW));
  return months.find(({ totalCents }) => totalCents > 0)?.month ?? null;
}

describe('month boundaries', () => {
  it.each([
    [UTC_MINUS_8, '2027-01-01T07:59:59.999Z', '2026-12'],
    [UTC_MINUS_8, '2027-01-01T08:00:00.000Z', '2027-01'],
    [UTC_MINUS_8, '2026-02-01T07:59:59.999Z', null],
    [UTC_MINUS_8, '2026-02-01T08:00:00.000Z', '2026-02'],
    [UTC_PLUS_8, '2026-12-31T15:59:59.999Z', '2026-12'],
    [UTC_PLUS_8, '2026-12-31T16:00:00.000Z', '2027-01'],
    [UTC_PLUS_8, '2026-01-31T15:59:59.999Z', null],
    [UTC_PLUS_8, '2026-01-31T16:00:00.000Z', '2026-02'],
  ])('in %s, assigns developing at %s to month %s', (timeZone, developedAt, expectedMonth) => {
    const roll = buildRoll({
      stage: 'developed',
      unitPriceCents: null,
      devCostCents: 1_800,
      developedAt,
    });

    expect(findMonthWithSpending(timeZone, roll)).toBe(expectedMonth);
  });

  it.each([
    [UTC_MINUS_8, '2026-12-01'],
    [UTC_MINUS_8, '2026-12-31'],
    [UTC_PLUS_8, '2026-12-01'],
    [UTC_PLUS_8, '2026-12-31'],
  ])('in %s, keeps a purchase on %s in December', (timeZone, purchasedAt) => {
    expect(findMonthWithSpending(timeZone, buildRoll({ purchasedAt }))).toBe('2026-12');
  });

  it.each([
    [UTC_MINUS_8, '2027-01-01T07:00:00.000Z', '2026-12'],
    [UTC_PLUS_8, '2026-12-31T17:00:00.000Z', '2027-01'],
  ])('in %s at %s, ends the twelve months with %s', (timeZone, instant, expectedMonth) => {
    const months = runInTimeZone(timeZone, () => getRecentMonths(new Date(instant)));

    expect(months.at(-1)?.month).toBe(expectedMonth);
  });
});
