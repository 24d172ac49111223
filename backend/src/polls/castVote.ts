import {
  isPollOpen,
  type CallableInput,
  type PollResults,
} from '@zuckerl/contracts';
import {FieldValue} from 'firebase-admin/firestore';
import {readPublished} from '../content/visibility';
import {tryWrite} from '../core/conditionalWrites';
import type {CallContext} from '../core/endpoint';
import {createRefusal} from '../core/refusal';
import {pickShardId} from '../core/shardedCounters';
import {calculatePollResults} from './pollResults';
import {getVoteCounterCollection, readVoteCounts} from './voteCounters';
import {getVoteDocument} from './voteStore';

export async function castVote(
  context: CallContext<'vote'>,
  {pollId, optionId}: CallableInput<'vote'>,
): Promise<PollResults> {
  const {firestore, getCurrentTime} = context;
  const {userId} = context.caller;
  const [poll, voteCounts] = await Promise.all([
    readPublished(context, 'polls', pollId),
    readVoteCounts(firestore, pollId),
  ]);
  const currentTime = getCurrentTime();
  if (!isPollOpen(poll, currentTime)) {
    throw createRefusal('closed', `poll ${pollId} is not open`);
  }
  if (!poll.options.some(option => option.id === optionId)) {
    throw createRefusal(
      'invalid-request',
      `optionId ${optionId} names no option of poll ${pollId}`,
      {field: 'optionId', rule: 'oneOf'},
    );
  }

  const batch = firestore.batch();
  batch.create(getVoteDocument(firestore, pollId, userId), {
    pollId,
    userId,
    optionId,
    createdAt: currentTime.toISOString(),
  });
  batch.set(
    getVoteCounterCollection(firestore, pollId).doc(pickShardId()),
    {[optionId]: FieldValue.increment(1)},
    {merge: true},
  );
  if (!(await tryWrite(batch.commit()))) {
    throw createRefusal(
      'already-voted',
      `the caller has voted in poll ${pollId}`,
    );
  }
  // Adding the vote to the counts that were read with the poll saves a round trip.
  voteCounts.set(optionId, (voteCounts.get(optionId) ?? 0) + 1);
  return calculatePollResults(poll, voteCounts, optionId);
}
