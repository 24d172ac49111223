import {buildContest} from '../../support/builders';
import {createTestBackend} from '../../support/testBackend';

describe('listContestEntries', () => {
  it("lists the caller's entries with their contests, newest first", async () => {
    const backend = createTestBackend();
    const user = await backend.createUser();
    const older = await backend.saveContent(
      'contests',
      buildContest({title: 'Older'}),
    );
    const newer = await backend.saveContent(
      'contests',
      buildContest({title: 'Newer'}),
    );
    await backend.call(
      'enterContest',
      {contestId: older.id, consent: true},
      user,
    );
    backend.setCurrentTime('2027-06-16T10:00:00.000Z');
    await backend.call(
      'enterContest',
      {contestId: newer.id, consent: true},
      user,
    );

    await expect(
      backend.call('listContestEntries', {}, user),
    ).resolves.toMatchObject({
      items: [
        {contestId: newer.id, contest: {title: 'Newer'}},
        {contestId: older.id, contest: {title: 'Older'}},
      ],
      totalCount: 2,
    });
  });

  it("leaves out another user's entries", async () => {
    const backend = createTestBackend();
    const contest = await backend.saveContent('contests', buildContest());
    await backend.call(
      'enterContest',
      {contestId: contest.id, consent: true},
      await backend.createUser(),
    );

    await expect(
      backend.call('listContestEntries', {}, await backend.createUser()),
    ).resolves.toEqual({items: [], totalCount: 0, nextCursor: null});
  });
});
