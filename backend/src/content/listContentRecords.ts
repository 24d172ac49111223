import type {
  CallableInput,
  ContentCollectionName,
  ContentListItem,
  ContentRecord,
  ContentState,
  CountedPage,
} from '@zuckerl/contracts';
import {compareGermanText} from '../catalog/textOrder';
import {slicePage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';
import {createStateGetter} from './contentState';
import {omitStorageFields, type StoredContent} from './contentStore';
import {loadEditorCatalog} from './editorCatalog';

type ListRequest = CallableInput<'listContentRecords'>;
type StoredRecord = StoredContent<ContentCollectionName>;
type StateGetter = (record: ContentRecord) => ContentState;

/** The value that `field` has in the record's list item. */
function getFieldValue(
  record: StoredRecord,
  field: string,
  getState: StateGetter,
): unknown {
  if (field === 'contentState') {
    return getState(record);
  }
  if (field === 'branchCount' && 'branches' in record) {
    return record.branches.length;
  }
  return Reflect.get(record, field);
}

/** A missing value sorts like an empty string. */
function compareValues(first: unknown, second: unknown): number {
  if (typeof first === 'number' && typeof second === 'number') {
    return first - second;
  }
  return compareGermanText(String(first ?? ''), String(second ?? ''));
}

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

function sortRecords(
  records: StoredRecord[],
  {sortField, sortDirection}: ListRequest,
  getState: StateGetter,
): StoredRecord[] {
  if (!sortField) {
    return records;
  }
  const sign = sortDirection === 'desc' ? -1 : 1;
  return records
    .map(record => ({
      record,
      value: getFieldValue(record, sortField, getState),
    }))
    .sort((first, second) => sign * compareValues(first.value, second.value))
    .map(({record}) => record);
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
  const records = catalog.searchRecords(
    catalog.getRecords().filter(createRecordFilter(request, getState)),
    request.query,
  );
  const page = slicePage(
    sortRecords(records, request, getState),
    request.cursor,
  );
  return {
    ...page,
    items: page.items.map(record => createListItem(record, getState(record))),
  };
}
