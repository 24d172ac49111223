import {buildContest, buildPoll, DISTANT_FUTURE} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {CLOSING_TIME, createDrawFixture} from '../draws/drawFixture';

describe('a contest that ends at 00:30 on 21 June in Vienna', () => {
  const endsAt = '2027-06-20T22:30:00.000Z';

  it('cannot be drawn on 20 June', async () => {
    await expect(
      createTestBackend().saveContent(
        'contests',
        buildContest({endsAt, drawAt: '2027-06-20'}),
      ),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'drawAt', rule: 'order'}),
    );
  });

  it('can be drawn on 21 June', async () => {
    await expect(
      createTestBackend().saveContent(
        'contests',
        buildContest({endsAt, drawAt: '2027-06-21'}),
      ),
    ).resolves.toMatchObject({drawAt: '2027-06-21'});
  });
});

describe('a drawn contest', () => {
  it('cannot be extended past its draw', async () => {
    const {backend, contestId, drawWinners} = await createDrawFixture({
      entrantCount: 1,
    });
    await drawWinners(1);

    await expect(
      backend.saveContent(
        'contests',
        buildContest({id: contestId, revision: 1, endsAt: DISTANT_FUTURE}),
      ),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'endsAt', rule: 'drawn'}),
    );
  });

  it('stays drawn when its title is edited', async () => {
    const {backend, contestId, drawWinners} = await createDrawFixture({
      entrantCount: 1,
    });
    await drawWinners(1);

    await expect(
      backend.saveContent(
        'contests',
        buildContest({
          id: contestId,
          revision: 1,
          endsAt: CLOSING_TIME,
          title: 'Edited',
        }),
      ),
    ).resolves.toMatchObject({title: 'Edited', drawnAt: CLOSING_TIME});
  });
});

describe('a poll with votes', () => {
  it('cannot open in the future', async () => {
    const backend = createTestBackend();
    const poll = await backend.saveContent('polls', buildPoll());
    await backend.call(
      'vote',
      {pollId: poll.id, optionId: 'tram'},
      await backend.createUser(),
    );

    await expect(
      backend.saveContent('polls', {...poll, opensAt: DISTANT_FUTURE}),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'opensAt', rule: 'voted'}),
    );
  });
});
