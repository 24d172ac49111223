import {buildRefusal, DEFAULT_TEST_TIME} from '../../support/testBackend';
import {HIDDEN_STATES} from '../support/content';
import {createPollFixture} from './pollFixture';

describe('getPollResults', () => {
  it('rounds percentages to whole numbers', async () => {
    const {backend, castVote, getResults} = await createPollFixture();
    await castVote('tram');
    await castVote('bike', await backend.createUser());
    await castVote('bike', await backend.createUser());

    await expect(getResults()).resolves.toMatchObject({
      options: [{percentage: 33}, {percentage: 67}],
    });
  });

  it('rejects a non-voter with forbidden while the poll is open', async () => {
    const {getResults} = await createPollFixture();

    await expect(getResults()).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  it('shows a non-voter the results once the poll has closed', async () => {
    const {backend, poll, castVote, getResults} = await createPollFixture();
    await castVote('tram', await backend.createUser());
    backend.setCurrentTime(poll.closesAt);

    await expect(getResults()).resolves.toMatchObject({
      totalVotes: 1,
      votedOptionId: null,
    });
  });

  it('gives 0% to each option of a closed poll without votes', async () => {
    const {getResults} = await createPollFixture({closesAt: DEFAULT_TEST_TIME});

    await expect(getResults()).resolves.toMatchObject({
      options: [{percentage: 0}, {percentage: 0}],
    });
  });

  it('rejects a guest, also after the poll has closed', async () => {
    const {backend, poll} = await createPollFixture({
      closesAt: DEFAULT_TEST_TIME,
    });

    await expect(
      backend.call('getPollResults', {pollId: poll.id}),
    ).rejects.toMatchObject(buildRefusal('unauthenticated'));
  });

  it.each(HIDDEN_STATES)(
    'rejects a poll in state $state with not-found',
    async ({metadata}) => {
      const {getResults} = await createPollFixture({
        ...metadata,
        closesAt: DEFAULT_TEST_TIME,
      });

      await expect(getResults()).rejects.toMatchObject(
        buildRefusal('not-found'),
      );
    },
  );
});

describe('getPollStatistics', () => {
  it('shows an editor the counts of an open poll', async () => {
    const {backend, poll, castVote} = await createPollFixture();
    const editor = await backend.createUser({role: 'editor'});
    await castVote('bike');

    await expect(
      backend.call('getPollStatistics', {pollId: poll.id}, editor),
    ).resolves.toMatchObject({options: [{votes: 0}, {votes: 1}]});
  });
});
