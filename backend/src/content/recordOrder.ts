import type {CallableInput, ContentCollectionName} from '@zuckerl/contracts';
import {compareGermanText} from '../catalog/textOrder';
import type {StateGetter} from './contentState';
import type {StoredContent} from './contentStore';

export type StoredRecord = StoredContent<ContentCollectionName>;

/** For a catalog's records, the order that was last requested. Sorting by text takes most of a call. */
const lastOrders = new WeakMap<
  readonly StoredRecord[],
  {orderKey: string; sortedRecords: StoredRecord[]}
>();

/** The value that `field` has in the record's list item. */
export function getFieldValue(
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

/** Sorts `records`, which are a subset of `catalogRecords`. */
export function sortRecords(
  records: StoredRecord[],
  catalogRecords: readonly StoredRecord[],
  {sortField, sortDirection}: CallableInput<'listContentRecords'>,
  getState: StateGetter,
): StoredRecord[] {
  if (!sortField) {
    return records;
  }
  const sign = sortDirection === 'desc' ? -1 : 1;
  const orderKey = [sortField, sign].join();
  const isTimeDependent = sortField === 'contentState';
  let order = lastOrders.get(catalogRecords);
  if (order?.orderKey !== orderKey || isTimeDependent) {
    const sortedRecords = catalogRecords
      .map(record => ({
        record,
        value: getFieldValue(record, sortField, getState),
      }))
      .sort((first, second) => sign * compareValues(first.value, second.value))
      .map(({record}) => record);
    order = {orderKey, sortedRecords};
    lastOrders.set(catalogRecords, order);
  }
  const includedRecords = new Set(records);
  return order.sortedRecords.filter(record => includedRecords.has(record));
}
