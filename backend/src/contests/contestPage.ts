import {PAGE_SIZE, type CallableInput, type Page} from '@zuckerl/contracts';
import {Filter} from 'firebase-admin/firestore';
import {cacheContentQuery} from '../content/cacheContentQuery';
import {
  getContentCollection,
  type StoredContent,
} from '../content/contentStore';
import {queryPublished} from '../content/visibility';
import {readSectionedPage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';
import {isInEarlyAccess} from '../push/earlyAccess';

type StoredContest = StoredContent<'contests'>;

interface ContestPage extends Page<StoredContest> {
  /** For any push audience. Only the first page has them. */
  earlyAccessContests: StoredContest[];
}

async function readEarlyAccessContests(
  {firestore, getCurrentTime}: ServerContext,
  cityId: string,
): Promise<StoredContest[]> {
  const currentTime = getCurrentTime();
  const {docs} = await getContentCollection(firestore, 'contests')
    .where('hasEarlyAccess', '==', true)
    .where('publishedAt', '>', currentTime.toISOString())
    .limit(PAGE_SIZE)
    .get();
  return docs
    .map(document => document.data())
    .filter(contest => isInEarlyAccess(contest, currentTime))
    .filter(
      contest => contest.scope === 'austria' || contest.cityId === cityId,
    );
}

function readPublishedContests(
  context: ServerContext,
  {cityId, cursor}: CallableInput<'listContests'>,
): Promise<Page<StoredContest>> {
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
  return readSectionedPage(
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
}

async function readContestPage(
  context: ServerContext,
  request: CallableInput<'listContests'>,
): Promise<ContestPage> {
  const [page, earlyAccessContests] = await Promise.all([
    readPublishedContests(context, request),
    request.cursor ? [] : readEarlyAccessContests(context, request.cityId),
  ]);
  return {...page, earlyAccessContests};
}

/** The part of `listContests` that is the same for every caller. */
export const loadContestPage = cacheContentQuery('contests', readContestPage);
