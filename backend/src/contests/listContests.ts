import {
  PAGE_SIZE,
  type CallableInput,
  type Page,
  type PublicContest,
} from '@zuckerl/contracts';
import {Filter} from 'firebase-admin/firestore';
import {
  getContentCollection,
  type StoredContent,
} from '../content/contentStore';
import {queryPublished} from '../content/visibility';
import type {CallContext} from '../core/endpoint';
import {readOwnedDocumentsByParent} from '../core/ownedDocuments';
import {readSectionedPage} from '../core/paging';
import {readProfile} from '../profiles/profileStore';
import {isInEarlyAccess, isInPushAudience} from '../push/earlyAccess';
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

async function readEarlyAccessContests(
  context: ListContext,
  cityId: string,
): Promise<PublicContest[]> {
  const {firestore, caller, getCurrentTime} = context;
  const currentTime = getCurrentTime();
  const {docs} = await getContentCollection(firestore, 'contests')
    .where('hasEarlyAccess', '==', true)
    .where('publishedAt', '>', currentTime.toISOString())
    .limit(PAGE_SIZE)
    .get();
  const contests = docs
    .map(document => document.data())
    .filter(contest => isInEarlyAccess(contest, currentTime))
    .filter(
      contest => contest.scope === 'austria' || contest.cityId === cityId,
    );
  if (contests.length === 0) {
    return [];
  }
  const profile = await readProfile(firestore, caller.userId);
  return attachOwnEntries(
    context,
    contests.filter(contest => isInPushAudience(profile, contest)),
  );
}

async function readPublishedContests(
  context: ListContext,
  {cityId, cursor}: CallableInput<'listContests'>,
): Promise<Page<PublicContest>> {
  const currentInstant = context.getCurrentTime().toISOString();
  const contests = queryPublished(context, 'contests').where(
    Filter.or(
      Filter.where('scope', '==', 'austria'),
      Filter.where('cityId', '==', cityId),
    ),
  );
  const openContests = contests
    .where('startsAt', '<=', currentInstant)
    .where('endsAt', '>', currentInstant);
  const upcomingContests = contests.where('startsAt', '>', currentInstant);
  const endedContests = contests.where('endsAt', '<=', currentInstant);
  const page = await readSectionedPage(
    [
      {
        query: openContests,
        sortFields: ['endsAt', 'publishedAt', 'startsAt'],
        direction: 'asc',
      },
      {
        query: upcomingContests,
        sortFields: ['startsAt', 'publishedAt'],
        direction: 'asc',
      },
      {
        query: endedContests,
        sortFields: ['endsAt', 'publishedAt'],
        direction: 'desc',
      },
    ],
    cursor,
  );
  return {...page, items: await attachOwnEntries(context, page.items)};
}

/** The caller's early-access contests precede the first page and do not count toward its size. */
export async function listContests(
  context: ListContext,
  request: CallableInput<'listContests'>,
): Promise<Page<PublicContest>> {
  const includesEarlyAccess = context.caller.userId !== null && !request.cursor;
  const [earlyAccessContests, page] = await Promise.all([
    includesEarlyAccess ? readEarlyAccessContests(context, request.cityId) : [],
    readPublishedContests(context, request),
  ]);
  return {...page, items: [...earlyAccessContests, ...page.items]};
}
