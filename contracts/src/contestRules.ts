export type ContestStatus = 'upcoming' | 'open' | 'closed' | 'drawn';

/** Inclusive; a missing end is unlimited. */
export interface BirthYearRange {
  earliest?: number;
  latest?: number;
}

export function getContestStatus(
  contest: {startsAt: string; endsAt: string; drawnAt?: string},
  currentTime: Date,
): ContestStatus {
  if (contest.drawnAt) {
    return 'drawn';
  }
  if (currentTime.getTime() >= Date.parse(contest.endsAt)) {
    return 'closed';
  }
  return currentTime.getTime() >= Date.parse(contest.startsAt)
    ? 'open'
    : 'upcoming';
}

/** The age is `currentYear - birthYear - 1`: the age that is certainly reached. */
export function getEligibleBirthYears(
  {minAge, maxAge}: {minAge?: number; maxAge?: number},
  currentYear: number,
): BirthYearRange | null {
  if (minAge === undefined && maxAge === undefined) {
    return null;
  }
  return {
    earliest: maxAge === undefined ? undefined : currentYear - maxAge - 1,
    latest: minAge === undefined ? undefined : currentYear - minAge - 1,
  };
}

export function isBirthYearEligible(
  range: BirthYearRange | null,
  birthYear: number | null,
): boolean {
  if (range === null) {
    return true;
  }
  const {earliest = -Infinity, latest = Infinity} = range;
  return birthYear !== null && birthYear >= earliest && birthYear <= latest;
}
