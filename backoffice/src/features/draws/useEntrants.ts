import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  MAX_EXCLUSION_BATCH_SIZE,
  type CallableResponse,
} from '@zuckerl/contracts';
import {chunk} from 'es-toolkit';
import {useEffect} from 'react';
import {useApi} from '../../shared/api/servicesContext';
import {usePagedQuery} from '../../shared/api/usePagedQuery';
import {applyExclusion, type Exclusion} from './applyExclusion';

type EntrantPage = CallableResponse<'listEntrants'>;

function getEntrantsQueryKey(contestId: string): QueryKey {
  return ['listEntrants', contestId];
}

/** Loads pages until `minEntryCount` entries or all of them are present. */
export function useEntrants(
  contestId: string,
  {minEntryCount, pageSize}: {minEntryCount: number; pageSize: number},
): UseInfiniteQueryResult<EntrantPage> {
  const api = useApi();
  const query = usePagedQuery({
    queryKey: getEntrantsQueryKey(contestId),
    loadPage: cursor => api.call('listEntrants', {contestId, cursor, pageSize}),
    refetchOnWindowFocus: false,
  });
  const {data, hasNextPage, isFetching, isError, fetchNextPage} = query;
  const loadedCount = data?.items.length ?? 0;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError && loadedCount < minEntryCount) {
      void fetchNextPage();
    }
  }, [
    fetchNextPage,
    hasNextPage,
    isError,
    isFetching,
    loadedCount,
    minEntryCount,
  ]);

  return query;
}

/** Updates the loaded entries in the cache, because reloading them takes one call per page. */
export function useExclusion(
  contestId: string,
): UseMutationResult<void, Error, Exclusion> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getEntrantsQueryKey(contestId);

  return useMutation({
    async mutationFn({userIds, isExcluded}) {
      for (const batchIds of chunk(userIds, MAX_EXCLUSION_BATCH_SIZE)) {
        const batch = {userIds: batchIds, isExcluded};
        await api.call('setEntriesExcluded', {contestId, ...batch});
        // A page request in flight would restore the pages that it started from.
        await queryClient.cancelQueries({queryKey});
        queryClient.setQueryData<InfiniteData<EntrantPage>>(
          queryKey,
          data => data && {...data, pages: applyExclusion(data.pages, batch)},
        );
      }
    },
    // The failed batch may have been committed.
    onError: () => void queryClient.invalidateQueries({queryKey}),
  });
}

/** Returns a function that reloads what a draw changes. Call it after a failure too: the response may have been lost. */
export function useDrawReload(contestId: string): () => Promise<void> {
  const queryClient = useQueryClient();

  return function reloadDraw() {
    void queryClient.invalidateQueries({
      queryKey: getEntrantsQueryKey(contestId),
    });
    return queryClient.invalidateQueries({queryKey: ['getDraw', {contestId}]});
  };
}
