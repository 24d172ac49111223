import {MAX_ENTRANT_PAGE_SIZE} from '@zuckerl/contracts';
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

  it('continues after a page of pageSize entries', async () => {
    const {backend, contestId, editor} = await createDrawFixture({
      entrantCount: 3,
    });
    const request = {contestId, pageSize: 2};

    const firstPage = await backend.call('listEntrants', request, editor);
    const secondPage = await backend.call(
      'listEntrants',
      {...request, cursor: firstPage.nextCursor ?? undefined},
      editor,
    );

    expect(firstPage.items).toHaveLength(2);
    expect(secondPage.items).toHaveLength(1);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('shows every address of a page with more than 100 entries', async () => {
    const {backend, contestId, editor, entrants} = await createDrawFixture({
      entrantCount: 101,
    });

    const {items} = await backend.call(
      'listEntrants',
      {contestId, pageSize: MAX_ENTRANT_PAGE_SIZE},
      editor,
    );

    expect(items.map(item => item.email).sort()).toEqual(
      entrants.map(entrant => entrant.email).sort(),
    );
  });

  it('rejects a pageSize above the limit with invalid-request', async () => {
    const {backend, contestId, editor} = await createDrawFixture({
      entrantCount: 1,
    });

    await expect(
      backend.call(
        'listEntrants',
        {contestId, pageSize: MAX_ENTRANT_PAGE_SIZE + 1},
        editor,
      ),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'pageSize'}),
    );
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
