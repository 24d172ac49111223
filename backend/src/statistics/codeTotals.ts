import type {CodeCounts} from '@zuckerl/contracts';
import {addCalendarDays} from '@zuckerl/contracts/viennaTime';
import {AggregateField, type Firestore} from 'firebase-admin/firestore';
import {
  getDailyCounterCollection,
  KEY_SEPARATOR,
  type DailyCounter,
} from './dailyCounters';

const COUNT_NAMES = ['issuedCount', 'scannedCount'] as const;
const GROUPINGS = ['byDate', 'byPartnerId', 'byOfferId'] as const;

type CodeTotals = Record<(typeof GROUPINGS)[number], Map<string, CodeCounts>>;

/** Both dates are inclusive. */
type TotalsLoader = (
  firestore: Firestore,
  firstDate: string,
  lastDate: string,
) => Promise<CodeTotals>;

function createEmptyTotals(): CodeTotals {
  return {byDate: new Map(), byPartnerId: new Map(), byOfferId: new Map()};
}

function addCounts(
  countsByKey: Map<string, CodeCounts>,
  key: string,
  {issuedCount = 0, scannedCount = 0}: Partial<CodeCounts>,
): void {
  const counts = countsByKey.get(key) ?? {issuedCount: 0, scannedCount: 0};
  counts.issuedCount += issuedCount;
  counts.scannedCount += scannedCount;
  countsByKey.set(key, counts);
}

function sumShards(shards: DailyCounter[]): CodeTotals {
  const totals = createEmptyTotals();
  for (const shard of shards) {
    for (const countName of COUNT_NAMES) {
      for (const [key, count] of Object.entries(shard[countName] ?? {})) {
        const [partnerId = '', offerId = ''] = key.split(KEY_SEPARATOR);
        const counts = {[countName]: count};
        addCounts(totals.byDate, shard.date, counts);
        addCounts(totals.byPartnerId, partnerId, counts);
        addCounts(totals.byOfferId, offerId, counts);
      }
    }
  }
  return totals;
}

function sumPeriods(periods: CodeTotals[]): CodeTotals {
  const totals = createEmptyTotals();
  for (const period of periods) {
    for (const grouping of GROUPINGS) {
      period[grouping].forEach((counts, key) =>
        addCounts(totals[grouping], key, counts),
      );
    }
  }
  return totals;
}

/** Creates a loader that caches its last period and reads the shards again only after a write. */
function createTotalsLoader(): TotalsLoader {
  const caches = new WeakMap<
    Firestore,
    {cacheKey: string; totals: CodeTotals}
  >();

  return async function loadTotals(firestore, firstDate, lastDate) {
    const shards = getDailyCounterCollection(firestore)
      .where('date', '>=', firstDate)
      .where('date', '<=', lastDate);
    const sums = await shards
      .aggregate({writeCount: AggregateField.sum('writeCount')})
      .get();
    const cacheKey = [firstDate, lastDate, sums.data().writeCount].join();
    let cache = caches.get(firestore);
    if (cache?.cacheKey !== cacheKey) {
      const {docs} = await shards.get();
      cache = {cacheKey, totals: sumShards(docs.map(shard => shard.data()))};
      caches.set(firestore, cache);
    }
    return cache.totals;
  };
}

const loadPastTotals = createTotalsLoader();
const loadCurrentTotals = createTotalsLoader();

/** Past days are cached apart from `currentDate`, because only a scan just after midnight changes them. */
export async function loadCodeTotals(
  firestore: Firestore,
  firstDate: string,
  currentDate: string,
): Promise<CodeTotals> {
  return sumPeriods(
    await Promise.all([
      loadPastTotals(firestore, firstDate, addCalendarDays(currentDate, -1)),
      loadCurrentTotals(firestore, currentDate, currentDate),
    ]),
  );
}
