import {buildRefusal} from '../../support/testBackend';
import {PASSKEY_SETTINGS, registerPasskey} from '../passkeys/ceremonies';
import {createAuthenticator} from '../passkeys/softwareAuthenticator';
import {createSignInFixture, EMAIL} from './signInFixture';

describe('a code for an existing account', () => {
  it('keeps the password of a verified account', async () => {
    const {backend, requestCode, verifyCode} = await createSignInFixture();
    const {uid} = await backend.createUser({
      email: EMAIL,
      password: 'own-password',
    });

    const {wasPasswordRemoved} = await verifyCode(await requestCode());

    expect(wasPasswordRemoved).toBe(false);
    await expect(backend.auth.getUser(uid)).resolves.toMatchObject({
      providerData: [{providerId: 'password'}],
    });
  });

  it('removes the password of an unverified account and verifies it', async () => {
    const {backend, requestCode, verifyCode} = await createSignInFixture();
    const {uid} = await backend.createUser({
      email: EMAIL,
      emailVerified: false,
      password: 'foreign-password',
    });

    const {wasPasswordRemoved} = await verifyCode(await requestCode());

    expect(wasPasswordRemoved).toBe(true);
    await expect(backend.auth.getUserByEmail(EMAIL)).resolves.toMatchObject({
      uid,
      emailVerified: true,
      passwordHash: undefined,
      providerData: [],
    });
  });

  it('revokes the tokens of an unverified account', async () => {
    const {backend, requestCode, verifyCode} = await createSignInFixture();
    const {uid, auth_time} = await backend.createUser({
      email: EMAIL,
      emailVerified: false,
    });
    const earlierToken = {uid, auth_time: auth_time - 60};
    await backend.call('saveProfile', {cityId: 'graz'}, earlierToken);

    await verifyCode(await requestCode());

    await expect(
      backend.call('saveProfile', {cityId: 'linz'}, earlierToken),
    ).rejects.toMatchObject(buildRefusal('unauthenticated'));
  });

  it('removes the phone number and passkeys of an unverified account', async () => {
    const {backend, requestCode, verifyCode} =
      await createSignInFixture(PASSKEY_SETTINGS);
    const user = await backend.createUser({email: EMAIL, emailVerified: false});
    await backend.auth.updateUser(user.uid, {phoneNumber: '+436641234567'});
    await registerPasskey(backend, user, createAuthenticator());

    await verifyCode(await requestCode());

    await expect(backend.auth.getUser(user.uid)).resolves.toMatchObject({
      phoneNumber: undefined,
    });
    await expect(backend.call('listPasskeys', {}, user)).resolves.toMatchObject(
      {items: []},
    );
  });
});
