import type {CallableInput, Page, PublicContest} from '@zuckerl/contracts';
import type {StoredContent} from '../content/contentStore';
import type {CallContext} from '../core/endpoint';
import {readOwnedDocumentsByParent} from '../core/ownedDocuments';
import {readProfile} from '../profiles/profileStore';
import {isInPushAudience} from '../push/earlyAccess';
import {loadContestPage} from './contestPage';
import {convertToPublicContest} from './contestResponses';
import {getEntryCollection} from './entryStore';

type ListContext = CallContext<'listContests'>;

async function attachOwnEntries(
  {firestore, caller, getCurrentTime}: ListContext,
  contests: StoredContent<'contests'>[],
): Promise<PublicContest[]> {
  const entries = await readOwnedDocumentsByParent(
    getEntryCollection(firestore),
    caller.userId,
    'contestId',
    contests,
  );
  const currentTime = getCurrentTime();
  return contests.map(contest =>
    convertToPublicContest(contest, entries.get(contest.id), currentTime),
  );
}

async function selectEarlyAccessContests(
  context: ListContext,
  contests: StoredContent<'contests'>[],
): Promise<PublicContest[]> {
  if (contests.length === 0) {
    return [];
  }
  const profile = await readProfile(context.firestore, context.caller.userId);
  return attachOwnEntries(
    context,
    contests.filter(contest => isInPushAudience(profile, contest)),
  );
}

/** The caller's early-access contests precede the first page and do not count toward its size. */
export async function listContests(
  context: ListContext,
  request: CallableInput<'listContests'>,
): Promise<Page<PublicContest>> {
  const {items, nextCursor, earlyAccessContests} = await loadContestPage(
    context,
    request,
  );
  const sections = await Promise.all([
    selectEarlyAccessContests(context, earlyAccessContests),
    attachOwnEntries(context, items),
  ]);
  return {items: sections.flat(), nextCursor};
}
