import type {ContentCollectionName, ContentListItem} from '@zuckerl/contracts';
import {useCallableQuery} from './useCallable';

/** Undefined while it loads, and for an empty or unknown `recordId`. */
export function useContentListItem(
  collectionName: ContentCollectionName,
  recordId: string,
): ContentListItem | undefined {
  const {data} = useCallableQuery(
    'listContentRecords',
    {collectionName, recordIds: [recordId]},
    {enabled: recordId !== ''},
  );
  return data?.items[0];
}
