import {dehydrate, QueryClient, type QueryKey} from '@tanstack/react-query';
import {buildQueryKey} from '@/shared/api/queryKeys';
import {
  MAX_CACHE_AGE_MS,
  selectPersistedQueries,
} from '@/store/selectPersistedQueries';

const CURRENT_TIME = Date.parse('2027-06-15T10:00:00Z');

/** Later keys count as more recently loaded. */
function persistQueries(
  queryKeys: QueryKey[],
  {data = {}, ageMs = 1_000}: {data?: unknown; ageMs?: number} = {},
) {
  const client = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  queryKeys.forEach((queryKey, index) =>
    client.setQueryData(queryKey, data, {
      updatedAt: CURRENT_TIME - ageMs + index,
    }),
  );
  return selectPersistedQueries(dehydrate(client).queries, CURRENT_TIME);
}

function buildOffersKey(request: object = {}): QueryKey {
  return buildQueryKey('listOffers', {cityId: 'graz', ...request}, null);
}

describe('selectPersistedQueries', () => {
  it.each([
    ['a text search', {query: 'pizza'}],
    ['a map result', {bounds: {north: 48, south: 47, east: 16, west: 15}}],
  ])('leaves out %s', (_description, request) => {
    expect(persistQueries([buildOffersKey(request)])).toEqual([]);
  });

  it("never stores the user's coordinates", () => {
    const queries = persistQueries([
      buildOffersKey({userCoordinates: {lat: 47.071, lng: 15.433}}),
    ]);

    expect(queries.map(query => query.queryKey)).toEqual([
      ['listOffers', {cityId: 'graz'}, null],
    ]);
  });

  it('keeps the unfiltered list and the last filter', () => {
    const filteredKeys = ['food', 'sport', 'cinema'].map(category =>
      buildOffersKey({category}),
    );

    const queries = persistQueries([buildOffersKey(), ...filteredKeys]);

    expect(queries.map(query => query.queryKey)).toEqual([
      buildOffersKey(),
      buildOffersKey({category: 'cinema'}),
    ]);
  });

  it('leaves out a query that is older than 7 days', () => {
    expect(
      persistQueries([buildOffersKey()], {ageMs: MAX_CACHE_AGE_MS}),
    ).toEqual([]);
  });

  it('stays under 1 MB by dropping details before lists', () => {
    const detailKeys = Array.from({length: 30}, (_, index) =>
      buildQueryKey('getOffer', {offerId: `offer-${index}`}, null),
    );

    const queries = persistQueries([buildOffersKey(), ...detailKeys], {
      data: '€'.repeat(50_000),
    });

    expect(Buffer.byteLength(JSON.stringify(queries))).toBeLessThan(1_000_000);
    expect(queries[0]?.queryKey).toEqual(buildOffersKey());
  });
});
