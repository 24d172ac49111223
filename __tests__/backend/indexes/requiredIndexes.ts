// The rules: https://firebase.google.com/docs/firestore/query-data/index-overview
import type {FieldFilter, QueryFilter, RecordedQuery} from './queryRecorder';

export interface Index {
  collectionGroup: string;
  fields: {fieldPath: string; order: string}[];
}

/** Converts `filter` to disjunctive normal form. Firestore runs each disjunct as its own query. */
function listDisjuncts(filter: QueryFilter): FieldFilter[][] {
  if ('fieldFilter' in filter) {
    return [[filter.fieldFilter]];
  }
  const operands = filter.compositeFilter.filters.map(listDisjuncts);
  return filter.compositeFilter.op === 'OR'
    ? operands.flat()
    : operands.reduce((disjuncts, operand) =>
        disjuncts.flatMap(first =>
          operand.map(second => [...first, ...second]),
        ),
      );
}

function isEquality({op}: FieldFilter): boolean {
  return op === 'EQUAL' || op === 'IN';
}

function getFieldPath({field}: Pick<FieldFilter, 'field'>): string {
  return field.fieldPath;
}

/**
 * An index lists the equality fields, the sort order, the other range fields and the summed fields.
 * Equality fields may be in any order; `firestore.indexes.json` has them in alphabetical order.
 */
function getDisjunctIndexes(
  {from: [{collectionId}], orderBy = [], aggregations = []}: RecordedQuery,
  filters: FieldFilter[],
): Index[] {
  // Every index ends with `__name__` in the direction of its last field.
  const sortOrders = orderBy.filter(
    ({field, direction}, index) =>
      field.fieldPath !== '__name__' ||
      direction !== orderBy[index - 1]?.direction,
  );
  const equalityPaths = filters.filter(isEquality).map(getFieldPath).sort();
  const scannedPaths = new Set([
    ...sortOrders.map(getFieldPath),
    ...filters
      .filter(filter => !isEquality(filter))
      .map(getFieldPath)
      .sort(),
    ...aggregations.flatMap(({sum}) => sum ?? []).map(getFieldPath),
  ]);
  const fields = [...equalityPaths, ...scannedPaths].map(fieldPath => ({
    fieldPath,
    order:
      sortOrders.find(({field}) => field.fieldPath === fieldPath)?.direction ??
      'ASCENDING',
  }));
  // For equality filters alone, Firestore merges the single-field indexes.
  return scannedPaths.size === 0
    ? fields.map(field => ({collectionGroup: collectionId, fields: [field]}))
    : [{collectionGroup: collectionId, fields}];
}

/** The single-field and composite indexes that production needs for `query`. The emulator needs none. */
export function getRequiredIndexes(query: RecordedQuery): Index[] {
  const disjuncts = query.where ? listDisjuncts(query.where) : [[]];
  return disjuncts.flatMap(filters => getDisjunctIndexes(query, filters));
}
