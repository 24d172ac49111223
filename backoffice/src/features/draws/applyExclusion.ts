import type {CallableResponse} from '@zuckerl/contracts';

export interface Exclusion {
  userIds: string[];
  isExcluded: boolean;
}

/** Returns `pages` as the server would list them after `setEntriesExcluded`. */
export function applyExclusion(
  pages: CallableResponse<'listEntrants'>[],
  {userIds, isExcluded}: Exclusion,
): CallableResponse<'listEntrants'>[] {
  const affectedIds = new Set(userIds);
  const changedCount = pages
    .flatMap(page => page.items)
    .filter(
      entry => affectedIds.has(entry.userId) && entry.isExcluded !== isExcluded,
    ).length;
  return pages.map(page => ({
    ...page,
    excludedCount:
      page.excludedCount + (isExcluded ? changedCount : -changedCount),
    items: page.items.map(entry =>
      affectedIds.has(entry.userId) ? {...entry, isExcluded} : entry,
    ),
  }));
}
