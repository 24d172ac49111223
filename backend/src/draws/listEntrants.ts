import type {CallableInput, CallableResponse} from '@zuckerl/contracts';
import {countDocuments, readCountedPage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';
import {attachContactDetails, queryEntries} from './entrants';

export async function listEntrants(
  {firestore, auth}: ServerContext,
  {contestId, cursor, pageSize}: CallableInput<'listEntrants'>,
): Promise<CallableResponse<'listEntrants'>> {
  const entries = queryEntries(firestore, contestId);
  const [page, excludedCount] = await Promise.all([
    readCountedPage(entries, {
      sortFields: ['createdAt'],
      direction: 'asc',
      cursor,
      pageSize,
    }),
    countDocuments(entries.where('isExcluded', '==', true)),
  ]);
  return {
    ...page,
    items: await attachContactDetails(auth, page.items),
    excludedCount,
  };
}
