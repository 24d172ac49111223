import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';

/** One shard of a poll's totals: the vote count by option id. A shard exists once it has a vote. */
type VoteCounter = Record<string, number>;

export function getVoteCounterCollection(
  firestore: Firestore,
  pollId: string,
): CollectionReference<VoteCounter> {
  return getCollection(firestore, `polls/${pollId}/voteCounters`);
}
