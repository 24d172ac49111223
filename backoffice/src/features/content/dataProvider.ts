import {
  LIMITS,
  PAGE_SIZE,
  type ApiClient,
  type CallableInput,
  type ContentCollectionName,
  type ContentListItem,
  type ContentRecord,
  type ContentState,
} from '@zuckerl/contracts';
import {chunk} from 'es-toolkit';
import type {DataProvider, GetListParams, Identifier} from 'react-admin';

/** react-admin's default sort. It stands for the server's order: relevance, else the latest change. */
const DEFAULT_SORT_FIELD = 'id';

function createListRequest(
  collectionName: ContentCollectionName,
  {filter = {}, pagination, sort}: GetListParams,
): CallableInput<'listContentRecords'> {
  const {
    q: query,
    contentState,
    ...fieldValues
  } = filter as Record<string, string>;
  return {
    collectionName,
    query: query?.slice(0, LIMITS.searchQueryLength),
    contentState: contentState as ContentState | undefined,
    filters: Object.entries(fieldValues).map(([field, value]) => ({
      field,
      value,
    })),
    cursor: String(((pagination?.page ?? 1) - 1) * PAGE_SIZE),
    ...(sort &&
      sort.field !== DEFAULT_SORT_FIELD && {
        sortField: sort.field,
        sortDirection: sort.order === 'DESC' ? 'desc' : 'asc',
      }),
  };
}

function rejectUnsupportedMethod(): Promise<never> {
  return Promise.reject(
    new Error(
      'the content API has no delete, bulk update or reverse reference query',
    ),
  );
}

/** Pages always have `PAGE_SIZE` rows, whatever `perPage` is. */
export function createDataProvider(api: ApiClient): DataProvider {
  async function saveRecord(
    collectionName: ContentCollectionName,
    {data}: {data: object},
  ): Promise<{data: ContentRecord}> {
    return {
      data: await api.call('saveContent', {collectionName, record: data}),
    };
  }

  return {
    async getList(
      collectionName: ContentCollectionName,
      params: GetListParams,
    ) {
      const {items, totalCount} = await api.call(
        'listContentRecords',
        createListRequest(collectionName, params),
      );
      return {data: items, total: totalCount};
    },
    async getMany(
      collectionName: ContentCollectionName,
      {ids}: {ids: Identifier[]},
    ) {
      const data: ContentListItem[] = [];
      for (const recordIds of chunk(ids.map(String), PAGE_SIZE)) {
        const {items} = await api.call('listContentRecords', {
          collectionName,
          recordIds,
        });
        data.push(...items);
      }
      return {data};
    },
    async getOne(
      collectionName: ContentCollectionName,
      {id}: {id: Identifier},
    ) {
      return {
        data: await api.call('getContentRecord', {
          collectionName,
          recordId: String(id),
        }),
      };
    },
    create: saveRecord,
    update: saveRecord,
    delete: rejectUnsupportedMethod,
    deleteMany: rejectUnsupportedMethod,
    getManyReference: rejectUnsupportedMethod,
    updateMany: rejectUnsupportedMethod,
  } as DataProvider;
}
