import type {CodeCounts} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import {
  FieldValue,
  type CollectionReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';
import {pickShardId} from '../core/shardedCounters';
import type {StoredRedemption} from '../redemptions/redemptionStore';

const COUNT_NAMES = ['issuedCount', 'scannedCount'] as const;
const KEY_SEPARATOR = '|';

/** One shard of a Vienna day. Each map holds counts by `<partnerId>|<offerId>`. */
interface DailyCounter extends Partial<
  Record<keyof CodeCounts, Record<string, number>>
> {
  date: string;
}

type CodeTotals = Record<
  'byDate' | 'byPartnerId' | 'byOfferId',
  Map<string, CodeCounts>
>;

function getDailyCounterCollection(
  firestore: Firestore,
): CollectionReference<DailyCounter> {
  return getCollection(firestore, 'dailyCodeCounters');
}

/** A scan counts on the day its code was issued, so that no scan rate exceeds 100%. */
export function incrementDailyCounter(
  firestore: Firestore,
  transaction: Transaction,
  countName: keyof CodeCounts,
  {partnerId, offerId, createdAt}: StoredRedemption,
): void {
  const date = getViennaDate(new Date(createdAt));
  const key = [partnerId, offerId].join(KEY_SEPARATOR);
  transaction.set(
    getDailyCounterCollection(firestore).doc(`${pickShardId()}_${date}`),
    {date, [countName]: {[key]: FieldValue.increment(1)}},
    {merge: true},
  );
}

function addCount(
  totals: Map<string, CodeCounts>,
  key: string,
  countName: keyof CodeCounts,
  count: number,
): void {
  const counts = totals.get(key) ?? {issuedCount: 0, scannedCount: 0};
  counts[countName] += count;
  totals.set(key, counts);
}

/** Reads the shards since `firstDate`. Their number does not depend on the number of codes. */
export async function readCodeTotals(
  firestore: Firestore,
  firstDate: string,
): Promise<CodeTotals> {
  const {docs} = await getDailyCounterCollection(firestore)
    .where('date', '>=', firstDate)
    .get();
  const totals: CodeTotals = {
    byDate: new Map(),
    byPartnerId: new Map(),
    byOfferId: new Map(),
  };
  for (const shard of docs.map(document => document.data())) {
    for (const countName of COUNT_NAMES) {
      for (const [key, count] of Object.entries(shard[countName] ?? {})) {
        const [partnerId, offerId] = key.split(KEY_SEPARATOR) as [
          string,
          string,
        ];
        addCount(totals.byDate, shard.date, countName, count);
        addCount(totals.byPartnerId, partnerId, countName, count);
        addCount(totals.byOfferId, offerId, countName, count);
      }
    }
  }
  return totals;
}
