import {useQueryClient, type InfiniteData} from '@tanstack/react-query';
import type {Page} from '@zuckerl/contracts';
import {useSession} from '../session/useSession';
import {getQueryOwnerId} from './queryKeys';
import type {ListItem, ListName} from './usePagedQuery';

/** The most recently loaded copy of an item in any cached `usePagedQuery` list named `listName`. */
export function useCachedListItem<Name extends ListName>(
  listName: Name,
  itemId: string,
): ListItem<Name> | undefined {
  const {userId} = useSession();
  return useQueryClient()
    .getQueryCache()
    .findAll({
      queryKey: [listName],
      predicate: ({queryKey}) =>
        [null, userId].includes(getQueryOwnerId(queryKey)),
    })
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .flatMap(
      query =>
        (
          query.state.data as
            Partial<InfiniteData<Page<ListItem<Name>>>> | undefined
        )?.pages ?? [],
    )
    .flatMap(page => page.items)
    .find(item => item.id === itemId);
}
