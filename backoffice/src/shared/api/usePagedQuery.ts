import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {Page} from '@zuckerl/contracts';

interface PagedQueryOptions<Response> extends Pick<
  UseInfiniteQueryOptions<
    Response,
    Error,
    Response,
    QueryKey,
    string | undefined
  >,
  'queryKey' | 'refetchInterval' | 'refetchOnWindowFocus'
> {
  loadPage: (cursor: string | undefined) => Promise<Response>;
}

function mergePages<Response extends Page<unknown>>({
  pages,
}: InfiniteData<Response>): Response {
  return {
    ...(pages.at(-1) as Response),
    items: pages.flatMap(page => page.items),
  };
}

/** Reads a list page by page. `data` is the latest response with the items of all loaded pages. */
export function usePagedQuery<Response extends Page<unknown>>({
  loadPage,
  ...options
}: PagedQueryOptions<Response>): UseInfiniteQueryResult<Response> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({pageParam}) => loadPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: mergePages<Response>,
  });
}
