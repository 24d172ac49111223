import {buildContest, buildPoll} from '../support/builders';
import {createTestBackend} from '../support/testBackend';
import {countOutcomes} from '../backend/support/outcomes';
import {createUsers} from '../backend/support/users';

const USER_COUNT = 1_000;

describe('1,000 users who redeem, enter and vote at once', () => {
  it('are all accepted and counted exactly once', async () => {
    const backend = createTestBackend();
    const editor = await backend.createUser({role: 'editor'});
    const {id: offerId} = await backend.createOffer();
    const {id: contestId} = await backend.saveContent(
      'contests',
      buildContest(),
    );
    const {id: pollId} = await backend.saveContent('polls', buildPoll());
    const users = await createUsers(backend, USER_COUNT);

    const outcomes = await countOutcomes(
      users.flatMap(user => [
        backend.call('redeem', {offerId}, user),
        backend.call('enterContest', {contestId, consent: true}, user),
        backend.call('vote', {pollId, optionId: 'tram'}, user),
      ]),
    );

    expect(outcomes).toEqual({accepted: 3 * USER_COUNT});
    await expect(
      backend.call('getStatistics', {}, editor),
    ).resolves.toMatchObject({
      topOffers: [{offerId, issuedCount: USER_COUNT}],
    });
    await expect(
      backend.call('listEntrants', {contestId}, editor),
    ).resolves.toMatchObject({totalCount: USER_COUNT});
    await expect(
      backend.call('getPollStatistics', {pollId}, editor),
    ).resolves.toMatchObject({totalVotes: USER_COUNT});
  });
});
