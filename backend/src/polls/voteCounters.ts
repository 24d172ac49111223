import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';
import {SHARD_IDS} from '../core/shardedCounters';

/** One shard of a poll's totals: the vote count by option id. A shard exists once it has a vote. */
type VoteCounter = Record<string, number>;

export function getVoteCounterCollection(
  firestore: Firestore,
  pollId: string,
): CollectionReference<VoteCounter> {
  return getCollection(firestore, `polls/${pollId}/voteCounters`);
}

export async function readVoteCounts(
  firestore: Firestore,
  pollId: string,
): Promise<Map<string, number>> {
  const collection = getVoteCounterCollection(firestore, pollId);
  // Reading the shards by id is faster than a query.
  const shards = await firestore.getAll(
    ...SHARD_IDS.map(shardId => collection.doc(shardId)),
  );
  const voteCounts = new Map<string, number>();
  for (const shard of shards) {
    for (const [optionId, count] of Object.entries(shard.data() ?? {})) {
      voteCounts.set(optionId, (voteCounts.get(optionId) ?? 0) + count);
    }
  }
  return voteCounts;
}
