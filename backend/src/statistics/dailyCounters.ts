import type {CodeCounts} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import {
  FieldValue,
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type SetOptions,
} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';
import {pickShardId} from '../core/shardedCounters';
import type {StoredRedemption} from '../redemptions/redemptionStore';

export const KEY_SEPARATOR = '|';

/** One shard of a Vienna day. Each map holds counts by `<partnerId>|<offerId>`. */
export interface DailyCounter extends Partial<
  Record<keyof CodeCounts, Record<string, number>>
> {
  date: string;
  /** Incremented by each write, so that one sum shows whether any of several shards changed. */
  writeCount: number;
}

export function getDailyCounterCollection(
  firestore: Firestore,
): CollectionReference<DailyCounter> {
  return getCollection(firestore, 'dailyCodeCounters');
}

/** A batch or a transaction. */
interface DocumentWriter {
  set: (
    document: DocumentReference,
    data: DocumentData,
    options: SetOptions,
  ) => unknown;
}

/** A scan counts on the day its code was issued, so that no scan rate exceeds 100%. */
export function incrementDailyCounter(
  firestore: Firestore,
  writer: DocumentWriter,
  countName: keyof CodeCounts,
  {partnerId, offerId, createdAt}: StoredRedemption,
): void {
  const date = getViennaDate(new Date(createdAt));
  const key = [partnerId, offerId].join(KEY_SEPARATOR);
  writer.set(
    getDailyCounterCollection(firestore).doc(`${pickShardId()}_${date}`),
    {
      date,
      writeCount: FieldValue.increment(1),
      [countName]: {[key]: FieldValue.increment(1)},
    },
    {merge: true},
  );
}
