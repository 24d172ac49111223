import {buildContest} from '../../support/builders';
import {
  buildRefusal,
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';
import {
  grantEarlyAccess,
  HIDDEN_STATES,
  readIdsByPage,
  saveCopies,
} from '../support/content';
import {createUserWithProfile} from '../support/users';

const YESTERDAY = '2027-06-14T10:00:00.000Z';
const TOMORROW = '2027-06-16T10:00:00.000Z';

async function listTitles(
  backend: TestBackend,
  user?: TestUser,
): Promise<string[]> {
  const {items} = await backend.call('listContests', {cityId: 'graz'}, user);
  return items.map(contest => contest.title);
}

describe('listContests', () => {
  it('lists open contests by deadline, then upcoming ones, then ended ones', async () => {
    const backend = createTestBackend();
    await backend.saveContent('contests', buildContest({endsAt: YESTERDAY}));
    await backend.saveContent('contests', buildContest({startsAt: TOMORROW}));
    await backend.saveContent('contests', buildContest());
    await backend.saveContent('contests', buildContest({endsAt: TOMORROW}));

    const {items} = await backend.call('listContests', {cityId: 'graz'});

    expect(items).toMatchObject([
      {status: 'open', endsAt: TOMORROW},
      {status: 'open'},
      {status: 'upcoming'},
      {status: 'closed'},
    ]);
  });

  it('lists nationwide contests and those of the city', async () => {
    const backend = createTestBackend();
    await backend.saveContent('contests', buildContest({title: 'Austria'}));
    await backend.saveContent(
      'contests',
      buildContest({title: 'Graz', scope: 'city', cityId: 'graz'}),
    );
    await backend.saveContent(
      'contests',
      buildContest({title: 'Linz', scope: 'city', cityId: 'linz'}),
    );

    expect((await listTitles(backend)).sort()).toEqual(['Austria', 'Graz']);
  });

  it('pages across the statuses without a gap or a repeat', async () => {
    const backend = createTestBackend();
    const user = await backend.createUser();
    const contestIds = [
      ...(await saveCopies(backend, 'contests', buildContest(), 35)),
      ...(await saveCopies(
        backend,
        'contests',
        buildContest({startsAt: TOMORROW}),
        25,
      )),
      ...(await saveCopies(
        backend,
        'contests',
        buildContest({endsAt: YESTERDAY}),
        31,
      )),
    ];

    const idsByPage = await readIdsByPage(cursor =>
      backend.call('listContests', {cityId: 'graz', cursor}, user),
    );

    expect(idsByPage.map(ids => ids.length)).toEqual([30, 30, 30, 1]);
    expect(idsByPage.flat().sort()).toEqual(contestIds.sort());
  });

  it.each(['30', '7,a,b,id', '0,a,id', '1,a,b,x/y'])(
    'rejects the cursor %s',
    async cursor => {
      await expect(
        createTestBackend().call('listContests', {cityId: 'graz', cursor}),
      ).rejects.toMatchObject(
        buildRefusal('invalid-request', {field: 'cursor'}),
      );
    },
  );

  it("attaches the caller's own entry and nobody else's", async () => {
    const backend = createTestBackend();
    const user = await backend.createUser();
    const first = await backend.saveContent(
      'contests',
      buildContest({endsAt: TOMORROW}),
    );
    const second = await backend.saveContent('contests', buildContest());
    const entry = await backend.call(
      'enterContest',
      {contestId: first.id, consent: true},
      user,
    );
    await backend.call(
      'enterContest',
      {contestId: second.id, consent: true},
      await backend.createUser(),
    );

    const {items} = await backend.call('listContests', {cityId: 'graz'}, user);

    expect(items.map(contest => contest.entry)).toEqual([entry, null]);
  });

  it.each(HIDDEN_STATES)(
    'leaves out a contest in state $state',
    async ({metadata}) => {
      const backend = createTestBackend();
      const subscriber = await createUserWithProfile(backend, {
        pushContests: true,
      });
      await backend.saveContent('contests', buildContest(metadata));

      await expect(listTitles(backend, subscriber)).resolves.toEqual([]);
    },
  );

  it('lists an early-access contest first for the push audience', async () => {
    const backend = createTestBackend();
    const subscriber = await createUserWithProfile(backend, {
      pushContests: true,
    });
    await backend.saveContent('contests', buildContest({endsAt: TOMORROW}));
    const contest = await backend.saveContent(
      'contests',
      buildContest({publishedAt: TOMORROW}),
    );
    await grantEarlyAccess(backend, 'contests', contest);

    const {items} = await backend.call(
      'listContests',
      {cityId: 'graz'},
      subscriber,
    );

    expect(items).toMatchObject([
      {id: contest.id, isEarlyAccess: true},
      {isEarlyAccess: false},
    ]);
  });

  it('hides an early-access contest outside the push audience', async () => {
    const backend = createTestBackend();
    const user = await createUserWithProfile(backend, {pushContests: false});
    const contest = await backend.saveContent(
      'contests',
      buildContest({publishedAt: TOMORROW}),
    );
    await grantEarlyAccess(backend, 'contests', contest);

    await expect(listTitles(backend, user)).resolves.toEqual([]);
    await expect(listTitles(backend)).resolves.toEqual([]);
  });
});
