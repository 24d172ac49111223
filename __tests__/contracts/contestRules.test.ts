import {
  getContestStatus,
  getEligibleBirthYears,
  isBirthYearEligible,
} from '@zuckerl/contracts';

describe('getContestStatus', () => {
  const contest = {
    startsAt: '2027-06-01T10:00:00.000Z',
    endsAt: '2027-06-20T10:00:00.000Z',
  };

  it.each([
    ['upcoming', '2027-06-01T09:59:59.999Z'],
    ['open', contest.startsAt],
    ['open', '2027-06-20T09:59:59.999Z'],
    ['closed', contest.endsAt],
  ])('is %s at %s', (expectedStatus, time) => {
    expect(getContestStatus(contest, new Date(time))).toBe(expectedStatus);
  });

  it('is drawn once drawnAt is set', () => {
    const drawnAt = '2027-06-21T10:00:00.000Z';

    expect(getContestStatus({...contest, drawnAt}, new Date(drawnAt))).toBe(
      'drawn',
    );
  });
});

describe('getEligibleBirthYears', () => {
  it.each([
    [
      {minAge: 15, maxAge: 25},
      {earliest: 2001, latest: 2011},
    ],
    [{minAge: 15}, {latest: 2011}],
    [{maxAge: 25}, {earliest: 2001}],
    [{}, null],
  ])('converts %j to %j in 2027', (ageLimits, expectedRange) => {
    expect(getEligibleBirthYears(ageLimits, 2027)).toEqual(expectedRange);
  });
});

describe('isBirthYearEligible', () => {
  it.each([
    [2000, false],
    [2001, true],
    [2011, true],
    [2012, false],
    [null, false],
  ])('for %s in the range 2001 to 2011 is %s', (birthYear, expectedResult) => {
    expect(isBirthYearEligible({earliest: 2001, latest: 2011}, birthYear)).toBe(
      expectedResult,
    );
  });

  it('needs no birth year without an age limit', () => {
    expect(isBirthYearEligible(null, null)).toBe(true);
  });
});
