import type {ContentCollectionName, ContentRecords} from '@zuckerl/contracts';
import {getViennaDate, getViennaDayEnd} from '@zuckerl/contracts/viennaTime';
import type {Firestore} from 'firebase-admin/firestore';
import {LRUCache} from 'lru-cache';
import {getCachedValue} from '../core/getCachedValue';
import type {ServerContext} from '../core/serverContext';
import {getContentCollection, getVersionDocument} from './contentStore';

type ContentQuery<Arguments extends unknown[], Result> = (
  context: ServerContext,
  ...queryArguments: Arguments
) => Promise<Result>;

interface CacheEntry<Result> {
  result: Result;
  /** Of the collection's version document, read before the query ran. */
  lastWriteTime: string | undefined;
  readTime: number;
  expiryTime: number;
}

/** Of one query's entries as JSON. */
const MAX_CACHE_CHARACTER_COUNT = 5_000_000;

/** The instants besides `publishedAt` at which a record enters, leaves or moves within a list. */
const PERIOD_FIELDS: {
  [Name in ContentCollectionName]?: (keyof ContentRecords[Name])[];
} = {
  contests: ['startsAt', 'endsAt'],
  polls: ['opensAt', 'closesAt'],
};

/** Without a write, a list changes only at midnight in Vienna and at a record's next instant. */
async function readExpiryTime(
  firestore: Firestore,
  collectionName: ContentCollectionName,
  currentTime: Date,
): Promise<number> {
  const fields = ['publishedAt', ...(PERIOD_FIELDS[collectionName] ?? [])];
  const nextTimes = await Promise.all(
    fields.map(async field => {
      const {docs} = await getContentCollection(firestore, collectionName)
        .where(field, '>', currentTime.toISOString())
        .orderBy(field)
        .limit(1)
        .get();
      return docs.map(document => Date.parse(String(document.get(field))));
    }),
  );
  return Math.min(
    getViennaDayEnd(getViennaDate(currentTime)).getTime(),
    ...nextTimes.flat(),
  );
}

function createCache<Result>(): LRUCache<string, CacheEntry<Result>> {
  return new LRUCache({
    maxSize: MAX_CACHE_CHARACTER_COUNT,
    sizeCalculation: (entry, key) => JSON.stringify([key, entry]).length,
  });
}

/**
 * Caches the results of `runQuery` in this process. A repeated call reads only the
 * collection's version document and is never out of date. The result must depend on nothing but
 * the arguments after the context, the collection and the time. Callers must not modify it.
 */
export function cacheContentQuery<Arguments extends unknown[], Result>(
  collectionName: ContentCollectionName,
  runQuery: ContentQuery<Arguments, Result>,
): ContentQuery<Arguments, Result> {
  const caches = new WeakMap<Firestore, LRUCache<string, CacheEntry<Result>>>();

  return async function runCachedQuery(context, ...queryArguments) {
    const {firestore, getCurrentTime} = context;
    const version = await getVersionDocument(firestore, collectionName).get();
    const lastWriteTime = version.updateTime?.valueOf();
    const currentTime = getCurrentTime();
    const readTime = currentTime.getTime();
    const cache = getCachedValue(caches, firestore, createCache<Result>);
    const cacheKey = JSON.stringify(queryArguments);
    const entry = cache.get(cacheKey);
    if (
      entry &&
      entry.lastWriteTime === lastWriteTime &&
      entry.readTime <= readTime &&
      readTime < entry.expiryTime
    ) {
      return entry.result;
    }
    const [result, expiryTime] = await Promise.all([
      runQuery(context, ...queryArguments),
      readExpiryTime(firestore, collectionName, currentTime),
    ]);
    cache.set(cacheKey, {result, lastWriteTime, readTime, expiryTime});
    return result;
  };
}
