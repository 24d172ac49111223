import {
  buildRefusal,
  createTestBackend,
  DEFAULT_TEST_TIME,
  type TestUser,
} from '../../support/testBackend';
import {
  createRegistrationRequest,
  PASSKEY_SETTINGS,
  registerPasskey,
} from './ceremonies';
import {createAuthenticator, RP_ID} from './softwareAuthenticator';

const INVALID_PASSKEY = buildRefusal('invalid-passkey');
const backend = createTestBackend(PASSKEY_SETTINGS);
let user: TestUser;

beforeEach(async () => {
  user = await backend.createUser();
});

describe('passkey registration', () => {
  it("adds the passkey to its owner's list", async () => {
    const {id} = await registerPasskey(backend, user, createAuthenticator());

    const {items} = await backend.call('listPasskeys', {}, user);
    expect(items).toEqual([{id, name: 'iPhone', createdAt: DEFAULT_TEST_TIME}]);
  });

  it('asks for a discoverable credential that is not yet registered', async () => {
    const authenticator = createAuthenticator();
    await registerPasskey(backend, user, authenticator);

    const {optionsJson} = await backend.call(
      'startPasskeyRegistration',
      {},
      user,
    );

    expect(JSON.parse(optionsJson)).toMatchObject({
      rp: {id: RP_ID},
      authenticatorSelection: {residentKey: 'required'},
      excludeCredentials: [
        {id: authenticator.credentialId.toString('base64url')},
      ],
    });
  });

  it('rejects an unverified address with not-verified', async () => {
    const unverifiedUser = await backend.createUser({emailVerified: false});

    await expect(
      backend.call('startPasskeyRegistration', {}, unverifiedUser),
    ).rejects.toMatchObject(buildRefusal('not-verified'));
  });

  it('names an account without an address by its phone number', async () => {
    const {uid} = await backend.auth.createUser({phoneNumber: '+436641234567'});

    const {optionsJson} = await backend.call(
      'startPasskeyRegistration',
      {},
      {uid, auth_time: Date.now() / 1000},
    );

    expect(JSON.parse(optionsJson)).toMatchObject({
      user: {name: '+436641234567'},
    });
  });

  it.each([{origin: 'https://other.invalid'}, {rpId: 'other.invalid'}])(
    'rejects a credential for %j',
    async overrides => {
      await expect(
        registerPasskey(backend, user, createAuthenticator(), overrides),
      ).rejects.toMatchObject(INVALID_PASSKEY);
    },
  );

  it("rejects the credential id of another account's passkey", async () => {
    const authenticator = createAuthenticator();
    await registerPasskey(backend, await backend.createUser(), authenticator);

    await expect(
      registerPasskey(
        backend,
        user,
        createAuthenticator(authenticator.credentialId),
      ),
    ).rejects.toMatchObject(INVALID_PASSKEY);
  });

  it("rejects another account's challenge", async () => {
    const request = await createRegistrationRequest(
      backend,
      await backend.createUser(),
      createAuthenticator(),
    );

    await expect(
      backend.call('finishPasskeyRegistration', request, user),
    ).rejects.toMatchObject(INVALID_PASSKEY);
  });

  it.each([
    '{',
    'null',
    '{"id":"a"}',
    '{"id":"a","rawId":"a","type":"public-key","response":{}}',
  ])('rejects the credentialJson %s', async credentialJson => {
    const {challengeId} = await backend.call(
      'startPasskeyRegistration',
      {},
      user,
    );

    await expect(
      backend.call(
        'finishPasskeyRegistration',
        {challengeId, credentialJson, name: 'iPhone'},
        user,
      ),
    ).rejects.toMatchObject(INVALID_PASSKEY);
  });
});

describe('removePasskey', () => {
  it("removes the caller's passkey", async () => {
    const {id: passkeyId} = await registerPasskey(
      backend,
      user,
      createAuthenticator(),
    );

    await backend.call('removePasskey', {passkeyId}, user);

    await expect(backend.call('listPasskeys', {}, user)).resolves.toMatchObject(
      {items: []},
    );
  });

  it("keeps another account's passkey", async () => {
    const passkey = await registerPasskey(backend, user, createAuthenticator());

    await backend.call(
      'removePasskey',
      {passkeyId: passkey.id},
      await backend.createUser(),
    );

    await expect(backend.call('listPasskeys', {}, user)).resolves.toMatchObject(
      {items: [passkey]},
    );
  });
});
