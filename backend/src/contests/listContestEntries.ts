import type {
  CallableInput,
  Contest,
  ContestEntrySummary,
  CountedPage,
} from '@zuckerl/contracts';
import {getContentCollection} from '../content/contentStore';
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
  if (page.items.length === 0) {
    return {...page, items: []};
  }
  const contests = getContentCollection(firestore, 'contests');
  const snapshots = await firestore.getAll(
    ...page.items.map(entry => contests.doc(entry.contestId)),
  );
  return {
    ...page,
    items: page.items.map((entry, index) =>
      convertToEntrySummary(entry, snapshots[index]?.data() as Contest),
    ),
  };
}
