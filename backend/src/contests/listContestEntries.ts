import type {
  CallableInput,
  Contest,
  ContestEntrySummary,
  CountedPage,
} from '@zuckerl/contracts';
import {joinContent} from '../content/contentStore';
import type {CallContext} from '../core/endpoint';
import {readCountedPage} from '../core/paging';
import {convertToOwnEntry} from './contestResponses';
import {getEntryCollection, type StoredEntry} from './entryStore';

function convertToEntrySummary(
  entry: StoredEntry,
  {title, prize, imageUrl, startsAt, endsAt, drawAt, drawnAt}: Contest,
): ContestEntrySummary {
  return {
    ...convertToOwnEntry(entry, {drawnAt}),
    contest: {title, prize, imageUrl, startsAt, endsAt, drawAt, drawnAt},
  };
}

/** Includes the entries of withdrawn contests, so that a result stays visible to its entrant. */
export async function listContestEntries(
  {firestore, caller}: CallContext<'listContestEntries'>,
  {cursor}: CallableInput<'listContestEntries'>,
): Promise<CountedPage<ContestEntrySummary>> {
  const page = await readCountedPage(
    getEntryCollection(firestore).where('userId', '==', caller.userId),
    {sortFields: ['createdAt'], direction: 'desc', cursor},
  );
  const rows = await joinContent(
    firestore,
    'contests',
    page.items,
    entry => entry.contestId,
  );
  return {
    ...page,
    items: rows.map(([entry, contest]) =>
      convertToEntrySummary(entry, contest),
    ),
  };
}
