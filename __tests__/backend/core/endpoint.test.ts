import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {dumpLogs} from '../support/inspection';

jest.mock('firebase-functions/logger');

describe('invokeEndpoint', () => {
  const backend = createTestBackend();

  afterEach(() => jest.restoreAllMocks());

  it.each(['getProfile', 'saveProfile'] as const)(
    'rejects a guest who calls %s',
    async name => {
      await expect(backend.call(name, {})).rejects.toMatchObject({
        code: 'unauthenticated',
        ...buildRefusal('unauthenticated'),
      });
    },
  );

  it('rejects a write by a disabled account', async () => {
    const user = await backend.createUser();
    await backend.auth.updateUser(user.uid, {disabled: true});

    await expect(
      backend.call('saveProfile', {cityId: 'graz'}, user),
    ).rejects.toMatchObject(buildRefusal('unauthenticated'));
  });

  it('rejects a write with a token from before a revocation', async () => {
    const {uid, auth_time} = await backend.createUser();
    const earlierToken = {uid, auth_time: auth_time - 60};
    await backend.call('saveProfile', {cityId: 'graz'}, earlierToken);

    await backend.auth.revokeRefreshTokens(uid);

    await expect(
      backend.call('saveProfile', {cityId: 'linz'}, earlierToken),
    ).rejects.toMatchObject(buildRefusal('unauthenticated'));
  });

  it('takes the uid from the token and drops unknown fields', async () => {
    const user = await backend.createUser();

    await expect(
      backend.callUnchecked(
        'saveProfile',
        {cityId: 'graz', userId: 'another-user'},
        user,
      ),
    ).resolves.toMatchObject({userId: user.uid});
  });

  it('names the field, rule and limit of an invalid request', async () => {
    await expect(
      backend.call('unregisterPushToken', {pushToken: 'x'.repeat(1_025)}),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {
        field: 'pushToken',
        rule: 'max',
        limit: 1_024,
      }),
    );
  });

  it.each([['text'], [7], [[]], [null], [{pushToken: {toString: 1}}]])(
    'rejects the request %j with invalid-request',
    async request => {
      await expect(
        backend.callUnchecked('unregisterPushToken', request),
      ).rejects.toMatchObject(buildRefusal('invalid-request'));
    },
  );

  it("hides an unexpected error's message from the caller", async () => {
    jest
      .spyOn(backend.firestore, 'runTransaction')
      .mockRejectedValue(new Error('disk full'));

    await expect(
      backend.call('unregisterPushToken', {pushToken: 'token'}),
    ).rejects.toMatchObject({
      message: 'unregisterPushToken failed',
      ...buildRefusal('server-error'),
    });
  });

  it('logs an unexpected error without the request', async () => {
    jest
      .spyOn(backend.firestore, 'runTransaction')
      .mockRejectedValue(new Error('quota exceeded'));

    await Promise.allSettled([
      backend.call('unregisterPushToken', {pushToken: 'private-token'}),
    ]);

    expect(dumpLogs()).toContain('quota exceeded');
    expect(dumpLogs()).not.toContain('private-token');
  });
});
