import {
  buildRefusal,
  createTestBackend,
  type TestUser,
} from '../../support/testBackend';
import {getTokenUserId} from '../support/inspection';
import {collectOutcomes} from '../support/outcomes';
import {
  ANDROID_ORIGIN,
  createSignInRequest,
  PASSKEY_SETTINGS,
  registerPasskey,
} from './ceremonies';
import {
  createAuthenticator,
  type Authenticator,
  type CeremonyOverrides,
} from './softwareAuthenticator';

const INVALID_PASSKEY = buildRefusal('invalid-passkey');

describe('passkey sign-in', () => {
  const backend = createTestBackend(PASSKEY_SETTINGS);
  let user: TestUser;
  let authenticator: Authenticator;

  beforeEach(async () => {
    backend.setCurrentTime('2027-06-15T10:00:00Z');
    user = await backend.createUser();
    authenticator = createAuthenticator();
    await registerPasskey(backend, user, authenticator);
  });

  /** Resolves to the uid in the custom token. */
  async function signIn(
    signer: Authenticator,
    overrides?: CeremonyOverrides,
  ): Promise<string> {
    const request = await createSignInRequest(backend, signer, overrides);
    const {customToken} = await backend.call('finishPasskeySignIn', request);
    return getTokenUserId(customToken);
  }

  it("issues a token for the passkey's owner", async () => {
    await expect(signIn(authenticator)).resolves.toBe(user.uid);
  });

  it("accepts the Android app's origin", async () => {
    await expect(signIn(authenticator, {origin: ANDROID_ORIGIN})).resolves.toBe(
      user.uid,
    );
  });

  it('records the last use', async () => {
    backend.setCurrentTime('2027-07-01T08:00:00Z');

    await signIn(authenticator);

    const {items} = await backend.call('listPasskeys', {}, user);
    expect(items).toMatchObject([{lastUsedAt: '2027-07-01T08:00:00.000Z'}]);
  });

  it('accepts a synced passkey whose signature count stays 0', async () => {
    await signIn(authenticator, {signatureCount: 0});

    await expect(signIn(authenticator, {signatureCount: 0})).resolves.toBe(
      user.uid,
    );
  });

  it('rejects a signature count that decreased', async () => {
    await signIn(authenticator, {signatureCount: 5});

    await expect(
      signIn(authenticator, {signatureCount: 4}),
    ).rejects.toMatchObject(INVALID_PASSKEY);
  });

  it.each([
    {origin: 'https://other.invalid'},
    {origin: 'android:apk-key-hash:b3RoZXI'},
    {rpId: 'other.invalid'},
    {isUserVerified: false},
  ])('rejects an assertion with %j', async overrides => {
    await expect(signIn(authenticator, overrides)).rejects.toMatchObject(
      INVALID_PASSKEY,
    );
  });

  it('rejects a signature by another key', async () => {
    await expect(
      signIn(createAuthenticator(authenticator.credentialId)),
    ).rejects.toMatchObject(INVALID_PASSKEY);
  });

  it('rejects an unregistered credential', async () => {
    await expect(signIn(createAuthenticator())).rejects.toMatchObject(
      INVALID_PASSKEY,
    );
  });

  it('rejects a replayed assertion', async () => {
    const request = await createSignInRequest(backend, authenticator);
    await backend.call('finishPasskeySignIn', request);

    await expect(
      backend.call('finishPasskeySignIn', request),
    ).rejects.toMatchObject(INVALID_PASSKEY);
  });

  it('accepts one of two parallel requests with the same assertion', async () => {
    const request = await createSignInRequest(backend, authenticator);

    const outcomes = await collectOutcomes([
      backend.call('finishPasskeySignIn', request),
      backend.call('finishPasskeySignIn', request),
    ]);

    expect(outcomes.sort()).toEqual(['accepted', 'invalid-passkey']);
  });

  it('rejects an assertion for another challenge', async () => {
    const {credentialJson} = await createSignInRequest(backend, authenticator);
    const {challengeId} = await backend.call('startPasskeySignIn', {});

    await expect(
      backend.call('finishPasskeySignIn', {challengeId, credentialJson}),
    ).rejects.toMatchObject(INVALID_PASSKEY);
  });

  it('rejects a challenge after 5 minutes', async () => {
    const request = await createSignInRequest(backend, authenticator);

    backend.setCurrentTime('2027-06-15T10:05:00Z');

    await expect(
      backend.call('finishPasskeySignIn', request),
    ).rejects.toMatchObject(INVALID_PASSKEY);
  });

  it.each([
    {id: 7},
    {id: 'a/b'},
    {response: null},
    {response: {clientDataJSON: '%'}},
  ])('rejects a credential with %j', async malformedFields => {
    const request = await createSignInRequest(backend, authenticator);
    const credentialJson = JSON.stringify({
      ...JSON.parse(request.credentialJson),
      ...malformedFields,
    });

    await expect(
      backend.call('finishPasskeySignIn', {...request, credentialJson}),
    ).rejects.toMatchObject(INVALID_PASSKEY);
  });

  it('rejects a disabled account with forbidden', async () => {
    await backend.auth.updateUser(user.uid, {disabled: true});

    await expect(signIn(authenticator)).rejects.toMatchObject(
      buildRefusal('forbidden'),
    );
  });
});
