import {
  getContestStatus,
  getEligibleBirthYears,
  type Contest,
  type ContestEntry,
  type PublicContest,
} from '@zuckerl/contracts';
import {getViennaYear} from '@zuckerl/contracts/viennaTime';
import {omitStorageFields, type StoredContent} from '../content/contentStore';
import {isInEarlyAccess} from '../push/earlyAccess';
import type {StoredEntry} from './entryStore';

/** Hides an exclusion until the draw, because it would reveal that the answer is wrong. */
export function convertToOwnEntry(
  {notifiedAt, mailLeaseExpiresAt, ...entry}: StoredEntry,
  {drawnAt}: Pick<Contest, 'drawnAt'>,
): ContestEntry {
  return {...entry, isExcluded: entry.isExcluded && drawnAt !== undefined};
}

export function convertToPublicContest(
  contest: StoredContent<'contests'>,
  ownEntry: StoredEntry | undefined,
  currentTime: Date,
): PublicContest {
  return {
    ...omitStorageFields(contest),
    status: getContestStatus(contest, currentTime),
    eligibleBirthYears: getEligibleBirthYears(
      contest,
      getViennaYear(currentTime),
    ),
    isEarlyAccess: isInEarlyAccess(contest, currentTime),
    entry: ownEntry ? convertToOwnEntry(ownEntry, contest) : null,
  };
}
