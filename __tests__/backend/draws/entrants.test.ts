import {buildRefusal} from '../../support/testBackend';
import {createDrawFixture} from './drawFixture';

describe('listEntrants', () => {
  it('shows the answer, the address and whether it is verified', async () => {
    const {backend, contestId, editor, entrants} = await createDrawFixture({
      entrantCount: 2,
    });
    await backend.auth.updateUser(entrants[0].uid, {emailVerified: true});

    await expect(
      backend.call('listEntrants', {contestId}, editor),
    ).resolves.toMatchObject({
      items: [
        {answer: 'Großglockner', email: entrants[0].email, isVerified: true},
        {isVerified: false},
      ],
      totalCount: 2,
      excludedCount: 0,
    });
  });

  it("leaves out another contest's entries", async () => {
    const {backend, editor} = await createDrawFixture({entrantCount: 1});

    await expect(
      backend.call('listEntrants', {contestId: 'other'}, editor),
    ).resolves.toMatchObject({items: [], totalCount: 0});
  });
});

describe('setEntriesExcluded', () => {
  it('reverses an exclusion', async () => {
    const {backend, contestId, editor, entrants, setExcluded} =
      await createDrawFixture({entrantCount: 2});
    await setExcluded(entrants, true);

    await setExcluded([entrants[0]], false);

    await expect(
      backend.call('listEntrants', {contestId}, editor),
    ).resolves.toMatchObject({
      items: [{isExcluded: false}, {isExcluded: true}],
      excludedCount: 1,
    });
  });

  it('skips a user who has no entry', async () => {
    const {backend, contestId, editor, entrants, setExcluded} =
      await createDrawFixture({entrantCount: 1});

    await setExcluded([...entrants, editor], true);

    await expect(
      backend.call('listEntrants', {contestId}, editor),
    ).resolves.toMatchObject({totalCount: 1, excludedCount: 1});
  });

  it('rejects the exclusion of a winner with already-drawn', async () => {
    const {entrants, drawWinners, setExcluded} = await createDrawFixture({
      entrantCount: 1,
    });
    await drawWinners(1);

    await expect(setExcluded(entrants, true)).rejects.toMatchObject(
      buildRefusal('already-drawn'),
    );
  });

  it.each(['getContest', 'listContests', 'listContestEntries'] as const)(
    'stays hidden from the entrant in %s before the draw',
    async name => {
      const {backend, contestId, entrants, setExcluded} =
        await createDrawFixture({entrantCount: 1});
      await setExcluded(entrants, true);

      const response = await backend.callUnchecked(
        name,
        {contestId, cityId: 'graz'},
        entrants[0],
      );

      expect(JSON.stringify(response)).toContain('"isExcluded":false');
    },
  );
});
