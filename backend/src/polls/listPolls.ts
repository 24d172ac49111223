import type {CallableInput, Page, PublicPoll} from '@zuckerl/contracts';
import {omitStorageFields} from '../content/contentStore';
import {queryPublished} from '../content/visibility';
import type {CallContext} from '../core/endpoint';
import {readOwnedDocumentsByParent} from '../core/ownedDocuments';
import {readSectionedPage} from '../core/paging';
import {getVoteCollection} from './voteStore';

export async function listPolls(
  context: CallContext<'listPolls'>,
  {cursor}: CallableInput<'listPolls'>,
): Promise<Page<PublicPoll>> {
  const {firestore, caller, getCurrentTime} = context;
  const currentInstant = getCurrentTime().toISOString();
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
  const votes = await readOwnedDocumentsByParent(
    getVoteCollection(firestore),
    caller.userId,
    'pollId',
    page.items,
  );
  return {
    ...page,
    items: page.items.map(poll => ({
      ...omitStorageFields(poll),
      votedOptionId: votes.get(poll.id)?.optionId ?? null,
    })),
  };
}
