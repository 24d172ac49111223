import {randomInt} from 'node:crypto';
import type {CollectionReference} from 'firebase-admin/firestore';

/** Spreads concurrent increments over several documents; a total costs as many reads. */
export const SHARD_COUNT = 10;
const SHARD_IDS = Array.from({length: SHARD_COUNT}, (_, index) =>
  String(index),
);

export function pickShardId(): string {
  return String(randomInt(SHARD_COUNT));
}

/** The sum of each field over the shards in `collection`. */
export async function readCounterTotals(
  collection: CollectionReference<Record<string, number>>,
): Promise<Map<string, number>> {
  // Reading the shards by id is faster than a query or an aggregation.
  const shards = await collection.firestore.getAll(
    ...SHARD_IDS.map(shardId => collection.doc(shardId)),
  );
  const totals = new Map<string, number>();
  for (const shard of shards) {
    for (const [field, count] of Object.entries(shard.data() ?? {})) {
      totals.set(field, (totals.get(field) ?? 0) + count);
    }
  }
  return totals;
}
