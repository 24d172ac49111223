import {
  getContestStatus,
  isPublished,
  type Statistics,
} from '@zuckerl/contracts';
import {loadEditorCatalog} from '../content/editorCatalog';
import type {ServerContext} from '../core/serverContext';

/** Uses the catalog, because Firestore cannot query for a missing `drawnAt`. */
export async function loadContestsAwaitingDraw(
  context: ServerContext,
): Promise<Statistics['contestsAwaitingDraw']> {
  const catalog = await loadEditorCatalog(context, 'contests');
  const currentTime = context.getCurrentTime();
  return catalog
    .getRecords()
    .filter(
      contest =>
        isPublished(contest, currentTime) &&
        getContestStatus(contest, currentTime) === 'closed',
    )
    .map(({id, title, endsAt, drawAt}) => ({id, title, endsAt, drawAt}))
    .sort((first, second) => first.drawAt.localeCompare(second.drawAt));
}
