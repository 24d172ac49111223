import type {
  CallableInput,
  ContentListItem,
  ContentRecord,
  ContentState,
  CountedPage,
} from '@zuckerl/contracts';
import {slicePage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';
import {createStateGetter, type StateGetter} from './contentState';
import {omitStorageFields} from './contentStore';
import {loadEditorCatalog} from './editorCatalog';
import {getFieldValue, sortRecords, type StoredRecord} from './recordOrder';

type ListRequest = CallableInput<'listContentRecords'>;

function createRecordFilter(
  {contentState, recordIds, filters = []}: ListRequest,
  getState: StateGetter,
): (record: StoredRecord) => boolean {
  const requestedIds = recordIds && new Set(recordIds);
  const hasRequestedState = (record: StoredRecord): boolean =>
    contentState
      ? getState(record) === contentState
      : requestedIds !== undefined || !record.isArchived;
  return record =>
    (!requestedIds || requestedIds.has(record.id)) &&
    hasRequestedState(record) &&
    filters.every(
      ({field, value}) =>
        String(getFieldValue(record, field, getState) ?? '') === value,
    );
}

function createListItem(
  storedRecord: StoredRecord,
  contentState: ContentState,
): ContentListItem {
  const record = omitStorageFields(storedRecord) as ContentRecord;
  if (!('branches' in record)) {
    return {...record, contentState};
  }
  const {branches, ...fields} = record;
  return {...fields, contentState, branchCount: branches.length};
}

export async function listContentRecords(
  context: ServerContext,
  request: ListRequest,
): Promise<CountedPage<ContentListItem>> {
  const catalog = await loadEditorCatalog(context, request.collectionName);
  const getState = createStateGetter(context.getCurrentTime());
  const records = catalog.findRecords(
    createRecordFilter(request, getState),
    request.query,
  );
  const page = slicePage(
    sortRecords(records, catalog.getRecords(), request, getState),
    request.cursor,
  );
  return {
    ...page,
    items: page.items.map(record => createListItem(record, getState(record))),
  };
}
