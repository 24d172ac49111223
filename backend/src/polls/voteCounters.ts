import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';
import {readCounterTotals} from '../core/shardedCounters';

/** One shard of a poll's totals: the vote count by option id. Any shard locks the poll's options. */
type VoteCounter = Record<string, number>;

export function getVoteCounterCollection(
  firestore: Firestore,
  pollId: string,
): CollectionReference<VoteCounter> {
  return getCollection(firestore, `polls/${pollId}/voteCounters`);
}

export function readVoteCounts(
  firestore: Firestore,
  pollId: string,
): Promise<Map<string, number>> {
  return readCounterTotals(getVoteCounterCollection(firestore, pollId));
}
