import type {CallableInput, Poll, PollResults} from '@zuckerl/contracts';
import {readContent} from '../content/contentStore';
import {createNotFoundRefusal, readPublished} from '../content/visibility';
import type {CallContext} from '../core/endpoint';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';
import {readVoteCounts} from './voteCounters';
import {getVoteDocument} from './voteStore';

export function calculatePollResults(
  poll: Poll,
  voteCounts: Map<string, number>,
  votedOptionId: string | null,
): PollResults {
  const options = poll.options.map(option => ({
    ...option,
    votes: voteCounts.get(option.id) ?? 0,
  }));
  const totalVotes = options.reduce((sum, {votes}) => sum + votes, 0);
  return {
    options: options.map(option => ({
      ...option,
      percentage:
        totalVotes === 0 ? 0 : Math.round((option.votes * 100) / totalVotes),
    })),
    totalVotes,
    votedOptionId,
  };
}

export async function getPollResults(
  context: CallContext<'getPollResults'>,
  {pollId}: CallableInput<'getPollResults'>,
): Promise<PollResults> {
  const {firestore, caller, getCurrentTime} = context;
  const [poll, voteSnapshot, voteCounts] = await Promise.all([
    readPublished(context, 'polls', pollId),
    getVoteDocument(firestore, pollId, caller.userId).get(),
    readVoteCounts(firestore, pollId),
  ]);
  const votedOptionId = voteSnapshot.data()?.optionId ?? null;
  const hasClosed = getCurrentTime().getTime() >= Date.parse(poll.closesAt);
  if (votedOptionId === null && !hasClosed) {
    throw createRefusal(
      'forbidden',
      `poll ${pollId} has not closed and the caller has not voted`,
    );
  }
  return calculatePollResults(poll, voteCounts, votedOptionId);
}

export async function getPollStatistics(
  {firestore}: ServerContext,
  {pollId}: CallableInput<'getPollStatistics'>,
): Promise<PollResults> {
  const [poll, voteCounts] = await Promise.all([
    readContent(firestore, 'polls', pollId),
    readVoteCounts(firestore, pollId),
  ]);
  if (!poll) {
    throw createNotFoundRefusal('polls', pollId);
  }
  return calculatePollResults(poll, voteCounts, null);
}
