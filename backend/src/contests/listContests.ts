import type {CallableInput, Page, PublicContest} from '@zuckerl/contracts';
import type {CallContext} from '../core/endpoint';
import {readOwnedDocumentsByParent} from '../core/ownedDocuments';
import {readProfile} from '../profiles/profileStore';
import {isInPushAudience} from '../push/earlyAccess';
import {loadContestPage} from './contestPage';
import {convertToPublicContest} from './contestResponses';
import {getEntryCollection} from './entryStore';

/** The caller's early-access contests precede the first page and do not count toward its size. */
export async function listContests(
  context: CallContext<'listContests'>,
  request: CallableInput<'listContests'>,
): Promise<Page<PublicContest>> {
  const {firestore, caller, getCurrentTime} = context;
  const {items, nextCursor, earlyAccessContests} = await loadContestPage(
    context,
    request,
  );
  const profile =
    earlyAccessContests.length > 0
      ? await readProfile(firestore, caller.userId)
      : null;
  const contests = [
    ...earlyAccessContests.filter(contest =>
      isInPushAudience(profile, contest),
    ),
    ...items,
  ];
  const entries = await readOwnedDocumentsByParent(
    getEntryCollection(firestore),
    caller.userId,
    contests,
  );
  const currentTime = getCurrentTime();
  return {
    items: contests.map((contest, index) =>
      convertToPublicContest(contest, entries[index], currentTime),
    ),
    nextCursor,
  };
}
