import {getRemainingTime} from '@/shared/utils/getRemainingTime';

describe('getRemainingTime', () => {
  it.each([
    ['2027-01-09T18:00:20Z', 1, 'minutes'],
    ['2027-01-09T18:59:59Z', 59, 'minutes'],
    ['2027-01-10T17:59:00Z', 23, 'hours'],
    ['2027-01-10T18:00:00Z', 1, 'days'],
    ['2027-01-12T08:00:00Z', 3, 'days'],
  ])(
    'measures from 9 January at 18:00 UTC to %s as %i %s',
    (deadline, count, unit) => {
      expect(
        getRemainingTime(deadline, new Date('2027-01-09T18:00:00Z')),
      ).toEqual({unit, count});
    },
  );
});
