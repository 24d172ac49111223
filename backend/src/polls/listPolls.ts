import type {CallableInput, Page, Poll, PublicPoll} from '@zuckerl/contracts';
import {cacheContentQuery} from '../content/cacheContentQuery';
import {omitStorageFields} from '../content/contentStore';
import {queryPublished} from '../content/visibility';
import type {CallContext} from '../core/endpoint';
import {readOwnedDocumentsByParent} from '../core/ownedDocuments';
import {readSectionedPage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';
import {getVoteCollection} from './voteStore';

async function readPollPage(
  context: ServerContext,
  cursor: string | undefined,
): Promise<Page<Poll>> {
  const currentInstant = context.getCurrentTime().toISOString();
  const polls = queryPublished(context, 'polls');
  const openPolls = polls
    .where('opensAt', '<=', currentInstant)
    .where('closesAt', '>', currentInstant);
  const closedPolls = polls.where('closesAt', '<=', currentInstant);
  const page = await readSectionedPage(
    [
      {
        query: openPolls,
        sortFields: ['opensAt', 'publishedAt', 'closesAt'],
        direction: 'desc',
      },
      {
        query: closedPolls,
        sortFields: ['closesAt', 'publishedAt'],
        direction: 'desc',
      },
    ],
    cursor,
  );
  return {...page, items: page.items.map(omitStorageFields)};
}

const loadPollPage = cacheContentQuery('polls', readPollPage);

export async function listPolls(
  context: CallContext<'listPolls'>,
  {cursor}: CallableInput<'listPolls'>,
): Promise<Page<PublicPoll>> {
  const page = await loadPollPage(context, cursor);
  const votes = await readOwnedDocumentsByParent(
    getVoteCollection(context.firestore),
    context.caller.userId,
    page.items,
  );
  return {
    ...page,
    items: page.items.map((poll, index) => ({
      ...poll,
      votedOptionId: votes[index]?.optionId ?? null,
    })),
  };
}
