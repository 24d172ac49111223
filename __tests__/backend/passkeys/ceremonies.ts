import type {CallableInput, Passkey} from '@zuckerl/contracts';
import type {TestBackend, TestUser} from '../../support/testBackend';
import {
  RP_ID,
  WEB_ORIGIN,
  type Authenticator,
  type CeremonyOverrides,
} from './softwareAuthenticator';

export const ANDROID_ORIGIN = 'android:apk-key-hash:c2lnbmluZy1jZXJ0aWZpY2F0ZQ';

export const PASSKEY_SETTINGS = {
  PASSKEY_RP_ID: RP_ID,
  PASSKEY_ORIGINS: `${WEB_ORIGIN}, ${ANDROID_ORIGIN}`,
};

export async function createRegistrationRequest(
  backend: TestBackend,
  user: TestUser,
  authenticator: Authenticator,
  overrides?: CeremonyOverrides,
): Promise<CallableInput<'finishPasskeyRegistration'>> {
  const {challengeId, optionsJson} = await backend.call(
    'startPasskeyRegistration',
    {},
    user,
  );
  const credentialJson = authenticator.createCredential(optionsJson, overrides);
  return {challengeId, credentialJson, name: 'iPhone'};
}

export async function registerPasskey(
  backend: TestBackend,
  user: TestUser,
  authenticator: Authenticator,
  overrides?: CeremonyOverrides,
): Promise<Passkey> {
  return backend.call(
    'finishPasskeyRegistration',
    await createRegistrationRequest(backend, user, authenticator, overrides),
    user,
  );
}

export async function createSignInRequest(
  backend: TestBackend,
  authenticator: Authenticator,
  overrides?: CeremonyOverrides,
): Promise<CallableInput<'finishPasskeySignIn'>> {
  const {challengeId, optionsJson} = await backend.call(
    'startPasskeySignIn',
    {},
  );
  return {
    challengeId,
    credentialJson: authenticator.createAssertion(optionsJson, overrides),
  };
}
