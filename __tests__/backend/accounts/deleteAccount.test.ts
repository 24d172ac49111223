import {DISTANT_FUTURE} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {dumpDocuments} from '../support/inspection';
import {createAccountFixture} from './accountFixture';

jest.mock('firebase-functions/logger');

describe('deleteAccount', () => {
  it('leaves no document with the uid or the address', async () => {
    const {backend, createActiveUser} = await createAccountFixture();
    const user = await createActiveUser();
    expect(await dumpDocuments(backend.firestore)).toContain(user.uid);

    await backend.call('deleteAccount', {}, user);

    expect(await dumpDocuments(backend.firestore)).not.toMatch(
      new RegExp(`${user.uid}|${user.email}`),
    );
  });

  it('leaves no document that names an editor who drew and won a contest', async () => {
    const {backend, contestId, createActiveUser} = await createAccountFixture();
    const user = await createActiveUser();
    const otherEditor = await backend.createUser({role: 'editor'});
    for (const {uid} of [user, otherEditor]) {
      await backend.call(
        'setUserRole',
        {userId: uid, role: 'editor'},
        otherEditor,
      );
    }
    backend.setCurrentTime(DISTANT_FUTURE);
    await backend.call('drawWinners', {contestId, winnerCount: 1}, user);

    await backend.call('deleteAccount', {}, user);

    expect(await dumpDocuments(backend.firestore)).not.toMatch(
      new RegExp(`${user.uid}|${user.email}`),
    );
  });

  it('keeps the poll totals', async () => {
    const {backend, pollId, createActiveUser} = await createAccountFixture();
    const editor = await backend.createUser({role: 'editor'});

    await backend.call('deleteAccount', {}, await createActiveUser());

    await expect(
      backend.call('getPollStatistics', {pollId}, editor),
    ).resolves.toMatchObject({totalVotes: 1});
  });

  it("keeps another user's data", async () => {
    const {backend, createActiveUser} = await createAccountFixture();
    const otherUser = await createActiveUser();
    const expectedData = await backend.call('exportAccountData', {}, otherUser);

    await backend.call('deleteAccount', {}, await createActiveUser());

    await expect(
      backend.call('exportAccountData', {}, otherUser),
    ).resolves.toEqual(expectedData);
  });

  it('rejects a later write with the old token', async () => {
    const backend = createTestBackend();
    const user = await backend.createUser();

    await backend.call('deleteAccount', {}, user);

    await expect(
      backend.call('saveProfile', {cityId: 'graz'}, user),
    ).rejects.toMatchObject(buildRefusal('unauthenticated'));
  });

  it('can be repeated after an interruption', async () => {
    const {backend, createActiveUser} = await createAccountFixture();
    const user = await createActiveUser();
    jest
      .spyOn(backend.auth, 'deleteUser')
      .mockRejectedValueOnce(new Error('Auth is unavailable'));
    await expect(backend.call('deleteAccount', {}, user)).rejects.toMatchObject(
      buildRefusal('server-error'),
    );

    await backend.call('deleteAccount', {}, user);

    await expect(backend.auth.getUser(user.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });
});
