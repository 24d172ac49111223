import {getEntryCollection} from '../../../backend/src/contests/entryStore';
import {getDrawCollection} from '../../../backend/src/draws/drawStore';
import {buildRefusal, DEFAULT_TEST_TIME} from '../../support/testBackend';
import {countOutcomes} from '../support/outcomes';
import {CLOSING_TIME, createDrawFixture, getWinnerIds} from './drawFixture';

describe('drawWinners', () => {
  it('records who drew, when and from how many entries', async () => {
    const {backend, contestId, editor, drawWinners} = await createDrawFixture({
      entrantCount: 5,
    });

    await drawWinners(2);

    await expect(
      backend.call('getDraw', {contestId}, editor),
    ).resolves.toMatchObject({
      drawnBy: editor.email,
      drawnAt: CLOSING_TIME,
      entryCount: 5,
      winners: [{isWinner: true}, {isWinner: true}],
      redraws: [],
    });
  });

  it('draws only among the entries that are not excluded', async () => {
    const {entrants, drawWinners, setExcluded} = await createDrawFixture({
      entrantCount: 4,
    });
    await setExcluded(entrants.slice(1), true);

    await expect(drawWinners(3)).resolves.toMatchObject({
      entryCount: 1,
      winners: [{userId: entrants[0].uid}],
    });
  });

  it('gives one set of winners for two parallel draws', async () => {
    const {backend, contestId, editor, drawWinners} = await createDrawFixture({
      entrantCount: 20,
    });

    const outcomes = await countOutcomes([drawWinners(3), drawWinners(3)]);

    expect(outcomes).toEqual({accepted: 1, 'already-drawn': 1});
    expect(
      (await backend.call('getDraw', {contestId}, editor))?.winners,
    ).toHaveLength(3);
  });

  it('rejects an open contest with not-closed', async () => {
    const {backend, drawWinners} = await createDrawFixture({entrantCount: 1});
    backend.setCurrentTime(DEFAULT_TEST_TIME);

    await expect(drawWinners(1)).rejects.toMatchObject(
      buildRefusal('not-closed'),
    );
  });

  it('records no draw when every entry is excluded', async () => {
    const {backend, contestId, editor, entrants, drawWinners, setExcluded} =
      await createDrawFixture({entrantCount: 1});
    await setExcluded(entrants, true);

    await expect(drawWinners(1)).rejects.toMatchObject(
      buildRefusal('no-entries'),
    );
    await expect(
      backend.call('getDraw', {contestId}, editor),
    ).resolves.toBeNull();
  });

  it('shows each entrant their own result and no other entrant', async () => {
    const {backend, contestId, entrants, drawWinners} = await createDrawFixture(
      {entrantCount: 3},
    );
    const winnerIds = getWinnerIds(await drawWinners(2));

    for (const entrant of entrants) {
      const contest = await backend.call('getContest', {contestId}, entrant);

      expect(contest).toMatchObject({
        status: 'drawn',
        entry: {isWinner: winnerIds.includes(entrant.uid)},
      });
      expect(
        entrants.filter(({uid}) => JSON.stringify(contest).includes(uid)),
      ).toEqual([entrant]);
    }
  });

  it('stores no email address', async () => {
    const {backend, drawWinners} = await createDrawFixture({entrantCount: 1});
    await drawWinners(1);

    const draws = await getDrawCollection(backend.firestore).get();
    const entries = await getEntryCollection(backend.firestore).get();

    expect(
      JSON.stringify(
        [...draws.docs, ...entries.docs].map(document => document.data()),
      ),
    ).not.toContain('@');
  });

  it("keeps the draw when the editor's account is deleted", async () => {
    const {backend, contestId, editor, drawWinners} = await createDrawFixture({
      entrantCount: 1,
    });
    const draw = await drawWinners(1);
    const nextEditor = await backend.createUser();
    await backend.call(
      'setUserRole',
      {userId: nextEditor.uid, role: 'editor'},
      editor,
    );
    await backend.call('deleteAccount', {}, editor);

    await expect(
      backend.call('getDraw', {contestId}, nextEditor),
    ).resolves.toEqual({...draw, drawnBy: null});
  });
});
