import {
  addCalendarDays,
  getViennaDate,
  getViennaDayEnd,
  getViennaDayStart,
  getViennaYear,
} from '@zuckerl/contracts/viennaTime';

describe('viennaTime', () => {
  it.each([
    ['2027-01-15T22:59:59Z', '2027-01-15'],
    ['2027-01-15T23:00:00Z', '2027-01-16'],
    ['2027-07-15T21:59:59Z', '2027-07-15'],
    ['2027-07-15T22:00:00Z', '2027-07-16'],
  ])('gives %s the date %s', (instant, expectedDate) => {
    expect(getViennaDate(new Date(instant))).toBe(expectedDate);
  });

  it('starts the year at midnight in Vienna', () => {
    expect(getViennaYear(new Date('2026-12-31T23:00:00Z'))).toBe(2027);
  });

  it.each([
    ['2027-01-15', '2027-01-14T23:00Z', '2027-01-15T23:00Z'],
    ['2027-03-28', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
    ['2027-10-31', '2027-10-30T22:00Z', '2027-10-31T23:00Z'],
  ])('lets %s last from %s to %s', (date, expectedStart, expectedEnd) => {
    expect(getViennaDayStart(date)).toEqual(new Date(expectedStart));
    expect(getViennaDayEnd(date)).toEqual(new Date(expectedEnd));
  });

  it.each([
    ['2027-10-31', 1, '2027-11-01'],
    ['2027-03-29', -1, '2027-03-28'],
    ['2028-02-28', 1, '2028-02-29'],
  ])('moves %s by %d days to %s', (date, dayCount, expectedDate) => {
    expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
  });
});
