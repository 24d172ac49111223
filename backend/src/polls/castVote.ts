import {
  isPollOpen,
  type CallableInput,
  type Poll,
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

/** Reads the poll, and throws unless it is open and has the option. */
async function readVotablePoll(
  context: CallContext<'vote'>,
  {pollId, optionId}: CallableInput<'vote'>,
): Promise<Poll> {
  const poll = await readPublished(context, 'polls', pollId);
  if (!isPollOpen(poll, context.getCurrentTime())) {
    throw createRefusal('closed', `poll ${pollId} is not open`);
  }
  if (!poll.options.some(option => option.id === optionId)) {
    throw createRefusal(
      'invalid-request',
      `optionId ${optionId} names no option of poll ${pollId}`,
      {field: 'optionId', rule: 'oneOf'},
    );
  }
  return poll;
}

export async function castVote(
  context: CallContext<'vote'>,
  request: CallableInput<'vote'>,
): Promise<PollResults> {
  const {firestore, getCurrentTime} = context;
  const {userId} = context.caller;
  const {pollId, optionId} = request;
  const shard = getVoteCounterCollection(firestore, pollId).doc(pickShardId());
  const [initialPoll, voteCounts] = await Promise.all([
    readVotablePoll(context, request),
    readVoteCounts(firestore, pollId),
  ]);
  let poll = initialPoll;
  if (voteCounts.size === 0) {
    // An editor can change the options until a shard exists, so only a later read is final.
    await tryWrite(shard.create({}));
    poll = await readVotablePoll(context, request);
  }

  const batch = firestore.batch();
  batch.create(getVoteDocument(firestore, pollId, userId), {
    pollId,
    userId,
    optionId,
    createdAt: getCurrentTime().toISOString(),
  });
  batch.set(shard, {[optionId]: FieldValue.increment(1)}, {merge: true});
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
