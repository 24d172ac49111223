import {buildContest} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {HIDDEN_STATES} from '../support/content';

describe('getContest', () => {
  it('gives a guest the contest with its status and eligible birth years', async () => {
    const backend = createTestBackend();
    const contest = await backend.saveContent(
      'contests',
      buildContest({minAge: 15, maxAge: 25}),
    );

    await expect(
      backend.call('getContest', {contestId: contest.id}),
    ).resolves.toEqual({
      ...contest,
      status: 'open',
      eligibleBirthYears: {earliest: 2001, latest: 2011},
      isEarlyAccess: false,
      entry: null,
    });
  });

  it.each(HIDDEN_STATES)(
    'rejects a contest in state $state with not-found',
    async ({metadata}) => {
      const backend = createTestBackend();
      const contest = await backend.saveContent(
        'contests',
        buildContest(metadata),
      );

      await expect(
        backend.call('getContest', {contestId: contest.id}),
      ).rejects.toMatchObject(buildRefusal('not-found'));
    },
  );
});
