import {v1} from 'firebase-admin/firestore';

interface FieldReference {
  field: {fieldPath: string};
}

export interface FieldFilter extends FieldReference {
  op: string;
}

export type QueryFilter =
  | {fieldFilter: FieldFilter}
  | {compositeFilter: {op: 'AND' | 'OR'; filters: QueryFilter[]}};

/** The parts of Firestore's `StructuredQuery` and its aggregations that select an index. */
export interface RecordedQuery {
  from: [{collectionId: string}];
  where?: QueryFilter;
  orderBy?: (FieldReference & {direction: string})[];
  aggregations?: {sum?: FieldReference}[];
}

interface QueryRequest extends Pick<RecordedQuery, 'aggregations'> {
  structuredQuery: RecordedQuery;
}

interface QueryClient {
  runQuery: (request: QueryRequest) => unknown;
  runAggregationQuery: (request: {
    structuredAggregationQuery: QueryRequest;
  }) => unknown;
}

/** The queries and aggregations that this process sends during `runOperation`. */
export async function recordQueries(
  runOperation: () => Promise<void>,
): Promise<RecordedQuery[]> {
  const client = v1.FirestoreClient.prototype as QueryClient;
  const querySpy = jest.spyOn(client, 'runQuery');
  const aggregationSpy = jest.spyOn(client, 'runAggregationQuery');
  await runOperation();
  const requests = [
    ...querySpy.mock.calls.map(([request]) => request),
    ...aggregationSpy.mock.calls.map(
      ([request]) => request.structuredAggregationQuery,
    ),
  ];
  jest.restoreAllMocks();
  return requests.map(({structuredQuery, aggregations}) => ({
    ...structuredQuery,
    aggregations,
  }));
}
