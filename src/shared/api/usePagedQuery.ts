import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  getErrorReason,
  type CallableInput,
  type CallableName,
  type CallableResponse,
  type Page,
} from '@zuckerl/contracts';
import {useMemo} from 'react';
import {useServices} from '../services/appServices';
import {useSession} from '../session/useSession';
import {
  buildQueryKey,
  getQueryOwnerId,
  getRetentionMs,
  isTransientQuery,
} from './queryKeys';
import type {QueryState} from './queryState';

export type ListName = {
  [Name in CallableName]: CallableResponse<Name> extends Page<{id: string}>
    ? Name
    : never;
}[CallableName];
export type ListItem<Name extends ListName> =
  CallableResponse<Name>['items'][number];

type ListPage<Name extends ListName> = Page<ListItem<Name>> & {
  totalCount?: number;
};

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  /** Undefined for a list that the server does not count. */
  totalCount: number | undefined;
  nextPageStatus: 'idle' | 'loading' | 'failed';
  loadNextPage: () => void;
}

/** An item can move to the next page between two requests; its first position is kept. */
function mergePages<Item extends {id: string}>(pages: Page<Item>[]): Item[] {
  return [
    ...new Map(
      pages.flatMap(page => page.items).map(item => [item.id, item]),
    ).values(),
  ];
}

export function usePagedQuery<Name extends ListName>(
  name: Name,
  request: CallableInput<Name>,
  {enabled = true}: {enabled?: boolean} = {},
): PagedQueryState<ListItem<Name>> {
  const {apiClient} = useServices();
  const queryClient = useQueryClient();
  const queryKey = buildQueryKey(name, request, useSession().userId);

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}): Promise<ListPage<Name>> =>
      apiClient.call(name, {...request, cursor: pageParam ?? undefined}),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    gcTime: getRetentionMs(queryKey),
    enabled,
    // A search keeps the previous rows on screen instead of flashing a skeleton for each word.
    placeholderData: (previousData, previousQuery) =>
      previousQuery &&
      isTransientQuery(queryKey) &&
      getQueryOwnerId(previousQuery.queryKey) === getQueryOwnerId(queryKey)
        ? previousData
        : undefined,
  });
  const {hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage} =
    query;

  // The guest's list bridges a sign-in, so that the scroll position stays.
  const pages = (
    query.data ??
    queryClient.getQueryData<InfiniteData<ListPage<Name>>>(
      buildQueryKey(name, request, null),
    )
  )?.pages;
  const items = useMemo(() => pages && mergePages(pages), [pages]);
  const settledStatus = isFetchNextPageError ? 'failed' : 'idle';

  return {
    data: items,
    errorReason: query.error && getErrorReason(query.error),
    updatedAt: query.dataUpdatedAt,
    refetch: query.refetch,
    totalCount: pages?.[0]?.totalCount,
    nextPageStatus: isFetchingNextPage ? 'loading' : settledStatus,
    loadNextPage() {
      if (hasNextPage && !isFetchingNextPage) {
        void fetchNextPage();
      }
    },
  };
}
