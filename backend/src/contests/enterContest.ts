import {
  getContestStatus,
  getEligibleBirthYears,
  isBirthYearEligible,
  type CallableInput,
  type Contest,
  type ContestEntry,
} from '@zuckerl/contracts';
import {getViennaYear} from '@zuckerl/contracts/viennaTime';
import {tryWrite} from '../core/conditionalWrites';
import type {CallContext} from '../core/endpoint';
import {createRefusal} from '../core/refusal';
import {readProfile} from '../profiles/profileStore';
import {readAccessible} from '../push/earlyAccess';
import {getEntryDocument} from './entryStore';

function validateEntry(entry: ContestEntry, contest: Contest): void {
  const entryTime = new Date(entry.createdAt);
  const status = getContestStatus(contest, entryTime);
  if (status !== 'open') {
    throw createRefusal('closed', `contest ${contest.id} has status ${status}`);
  }
  const eligibleBirthYears = getEligibleBirthYears(
    contest,
    getViennaYear(entryTime),
  );
  if (!isBirthYearEligible(eligibleBirthYears, entry.birthYear ?? null)) {
    throw createRefusal(
      'age-blocked',
      `the profile's birthYear is missing or outside the age range of contest ${contest.id}`,
    );
  }
  if (!entry.consent) {
    throw createRefusal('consent-required', 'consent must be true');
  }
  if (contest.question && !entry.answer) {
    throw createRefusal(
      'invalid-request',
      `answer is required, because contest ${contest.id} has a question`,
      {field: 'answer', rule: 'required'},
    );
  }
}

export async function enterContest(
  context: CallContext<'enterContest'>,
  {contestId, answer, consent = false}: CallableInput<'enterContest'>,
): Promise<ContestEntry> {
  const {firestore, getCurrentTime} = context;
  const {userId} = context.caller;
  const [contest, profile] = await Promise.all([
    readAccessible(context, 'contests', contestId, userId),
    readProfile(firestore, userId),
  ]);
  const document = getEntryDocument(firestore, contestId, userId);
  const entry: ContestEntry = {
    id: document.id,
    contestId,
    userId,
    answer: contest.question ? answer : undefined,
    consent,
    birthYear: profile?.birthYear ?? undefined,
    isExcluded: false,
    isWinner: false,
    createdAt: getCurrentTime().toISOString(),
  };
  validateEntry(entry, contest);
  if (!(await tryWrite(document.create(entry)))) {
    throw createRefusal(
      'already-entered',
      `the caller has entered contest ${contestId}`,
    );
  }
  return entry;
}
