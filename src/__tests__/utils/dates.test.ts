import { countDaysBetween, getCalendarDate, getMonthEnd } from '../../utils/dates';

describe('dates', () => {
  it.each([
    ['2028-02', '2028-02-29'],
    ['2027-02', '2027-02-28'],
    ['1985-12', '1985-12-31'],
  ])('ends month %s on %s', (month, expectedDate) => {
    expect(getMonthEnd(month)).toBe(expectedDate);
  });

  it.each([0, 23])('keeps the local date at hour %i', (hour) => {
    expect(getCalendarDate(new Date(2027, 0, 9, hour, 30))).toBe('2027-01-09');
  });

  it('counts days across a year boundary', () => {
    expect(countDaysBetween('2026-12-30', '2027-01-09')).toBe(10);
  });
});
