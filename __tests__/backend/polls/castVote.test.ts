import {WriteBatch} from 'firebase-admin/firestore';
import {buildRefusal, DEFAULT_TEST_TIME} from '../../support/testBackend';
import {HIDDEN_STATES} from '../support/content';
import {countOutcomes} from '../support/outcomes';
import {createUsers} from '../support/users';
import {createPollFixture} from './pollFixture';

afterEach(() => jest.restoreAllMocks());

describe('vote', () => {
  it('turns votes of 3 and 1 into 60% and 40%', async () => {
    const {backend, castVote} = await createPollFixture();
    const voters = await createUsers(backend, 4);
    await Promise.all(
      voters.map((voter, index) =>
        castVote(index < 3 ? 'tram' : 'bike', voter),
      ),
    );

    await expect(castVote('bike')).resolves.toEqual({
      options: [
        {id: 'tram', label: 'Tram', votes: 3, percentage: 60},
        {id: 'bike', label: 'Bike', votes: 2, percentage: 40},
      ],
      totalVotes: 5,
      votedOptionId: 'bike',
    });
  });

  it('counts all of 500 parallel voters', async () => {
    const {backend, user, castVote, getResults} = await createPollFixture();
    const voters = [user, ...(await createUsers(backend, 499))];

    const outcomes = await countOutcomes(
      voters.map((voter, index) =>
        castVote(index < 300 ? 'tram' : 'bike', voter),
      ),
    );

    expect(outcomes).toEqual({accepted: 500});
    await expect(getResults()).resolves.toMatchObject({
      options: [{votes: 300}, {votes: 200}],
    });
  });

  it('counts 50 parallel votes by one user once', async () => {
    const {castVote, getResults} = await createPollFixture();

    const outcomes = await countOutcomes(
      Array.from({length: 50}, () => castVote('tram')),
    );

    expect(outcomes).toEqual({accepted: 1, 'already-voted': 49});
    await expect(getResults()).resolves.toMatchObject({totalVotes: 1});
  });

  it('keeps the first choice when the user votes again', async () => {
    const {castVote, getResults} = await createPollFixture();
    const results = await castVote('tram');

    await expect(castVote('bike')).rejects.toMatchObject(
      buildRefusal('already-voted'),
    );
    await expect(getResults()).resolves.toEqual(results);
  });

  it('rejects an unknown option with invalid-request', async () => {
    const {castVote} = await createPollFixture();

    await expect(castVote('car')).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'optionId'}),
    );
  });

  it('rejects a first vote whose option is removed before its first write', async () => {
    const {backend, poll, castVote} = await createPollFixture();
    const options = [{label: 'Bus'}, {label: 'Train'}];
    jest
      .spyOn(WriteBatch.prototype, 'commit')
      .mockImplementationOnce(async function (this: WriteBatch) {
        await backend.saveContent('polls', {...poll, options});
        return this.commit();
      });

    await expect(castVote('tram')).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'optionId'}),
    );
  });

  it.each([
    {opensAt: '2027-06-15T10:00:00.001Z'},
    {closesAt: DEFAULT_TEST_TIME},
  ])('rejects a poll with %j as closed', async period => {
    const {castVote} = await createPollFixture(period);

    await expect(castVote('tram')).rejects.toMatchObject(
      buildRefusal('closed'),
    );
  });

  it.each(HIDDEN_STATES)(
    'rejects a poll in state $state with not-found',
    async ({metadata}) => {
      const {castVote} = await createPollFixture(metadata);

      await expect(castVote('tram')).rejects.toMatchObject(
        buildRefusal('not-found'),
      );
    },
  );
});
