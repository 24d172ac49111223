import type {DehydratedState, InfiniteData} from '@tanstack/react-query';
import type {CallableName} from '@zuckerl/contracts';
import {
  isApiQueryKey,
  isTransientQuery,
  type ApiQueryKey,
} from '@/shared/api/queryKeys';

export const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** Android's AsyncStorage cannot read a value above 2 MB, and holds 6 MB in all. */
const MAX_BYTE_COUNT = 950_000;
const MAX_PAGE_COUNT = 3;
const FILTER_FIELDS = ['category', 'kind', 'type', 'region', 'topics'];

/** The profile is synchronised at each launch, and issued codes have their own storage key. */
const UNPERSISTED_CALLABLES: CallableName[] = ['getProfile', 'getRedemption'];

/** In order of precedence, with the number of most recent queries kept for each callable. */
const RETENTION_CLASSES = {
  unfilteredList: {precedence: 0, maxCount: 1},
  filteredList: {precedence: 1, maxCount: 1},
  detail: {precedence: 2, maxCount: 30},
};

type DehydratedQuery = DehydratedState['queries'][number];
type ApiQuery = DehydratedQuery & {queryKey: ApiQueryKey};

function isPersistable(
  query: DehydratedQuery,
  currentTime: number,
): query is ApiQuery {
  const {queryKey, state} = query;
  return (
    isApiQueryKey(queryKey) &&
    !isTransientQuery(queryKey) &&
    !UNPERSISTED_CALLABLES.includes(queryKey[0]) &&
    currentTime - state.dataUpdatedAt < MAX_CACHE_AGE_MS
  );
}

function getRetentionClass([name, request]: ApiQueryKey): {
  precedence: number;
  maxCount: number;
} {
  if (!name.startsWith('list')) {
    return RETENTION_CLASSES.detail;
  }
  const isFiltered = FILTER_FIELDS.some(
    field => String(request[field] ?? '') !== '',
  );
  return isFiltered
    ? RETENTION_CLASSES.filteredList
    : RETENTION_CLASSES.unfilteredList;
}

/** Each education segment, Home's carousel and the saved offers count as lists of their own. */
function getGroupName(queryKey: ApiQueryKey): string {
  const [name, {level, sortOrder, offerIds}] = queryKey;
  return [
    name,
    getRetentionClass(queryKey).precedence,
    level,
    sortOrder,
    Boolean(offerIds),
  ].join();
}

function compareQueries(first: ApiQuery, second: ApiQuery): number {
  return (
    getRetentionClass(first.queryKey).precedence -
      getRetentionClass(second.queryKey).precedence ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function limitPageCount(data: unknown): unknown {
  const {pages, pageParams} = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? {
        pages: pages.slice(0, MAX_PAGE_COUNT),
        pageParams: pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
}

/** A failed refetch is not stored, so the query is restored with its last data. */
function prepareForStorage(query: ApiQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: limitPageCount(query.state.data),
      status: 'success',
      error: null,
      fetchStatus: 'idle',
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

/** Chooses the queries that are stored for offline use, within the size limit. */
export function selectPersistedQueries(
  queries: DehydratedQuery[],
  currentTime: number,
): DehydratedQuery[] {
  const selectedQueries: DehydratedQuery[] = [];
  const countsByGroup = new Map<string, number>();
  let byteCount = 0;

  for (const query of queries
    .filter(candidate => isPersistable(candidate, currentTime))
    .sort(compareQueries)) {
    const groupName = getGroupName(query.queryKey);
    const groupCount = countsByGroup.get(groupName) ?? 0;
    if (groupCount >= getRetentionClass(query.queryKey).maxCount) {
      continue;
    }
    const storedQuery = prepareForStorage(query);
    const queryByteCount = new TextEncoder().encode(
      JSON.stringify(storedQuery),
    ).length;
    if (byteCount + queryByteCount <= MAX_BYTE_COUNT) {
      selectedQueries.push(storedQuery);
      countsByGroup.set(groupName, groupCount + 1);
      byteCount += queryByteCount;
    }
  }
  return selectedQueries;
}
