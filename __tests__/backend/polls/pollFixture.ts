import type {ContentInput, Poll, PollResults} from '@zuckerl/contracts';
import {buildPoll} from '../../support/builders';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';

interface PollFixture {
  backend: TestBackend;
  poll: Poll;
  user: TestUser;
  castVote: (optionId: string, voter?: TestUser) => Promise<PollResults>;
  getResults: () => Promise<PollResults>;
}

/** Creates a poll with the options `tram` and `bike`, and a user who has not voted. */
export async function createPollFixture(
  overrides: Partial<ContentInput<'polls'>> = {},
): Promise<PollFixture> {
  const backend = createTestBackend();
  const poll = await backend.saveContent('polls', buildPoll(overrides));
  const user = await backend.createUser();
  return {
    backend,
    poll,
    user,
    castVote: (optionId, voter = user) =>
      backend.call('vote', {pollId: poll.id, optionId}, voter),
    getResults: () => backend.call('getPollResults', {pollId: poll.id}, user),
  };
}
