import {create, get} from 'react-native-passkeys';
import {passkeyGateway} from '@/native/passkeyGateway';

jest.mock('react-native-passkeys', () => ({
  create: jest.fn(async () => ({id: 'new-credential'})),
  get: jest.fn(async () => ({id: 'stored-credential'})),
}));

function buildError(fields: object): Error {
  return Object.assign(new Error(), fields);
}

describe('passkeyGateway', () => {
  it('converts the JSON of a registration in both directions', async () => {
    const credentialJson = await passkeyGateway.createCredential(
      '{"challenge":"abc"}',
    );

    expect(create).toHaveBeenLastCalledWith({challenge: 'abc'});
    expect(credentialJson).toBe('{"id":"new-credential"}');
  });

  it('converts the JSON of an assertion in both directions', async () => {
    const credentialJson = await passkeyGateway.getCredential(
      '{"challenge":"abc"}',
    );

    expect(get).toHaveBeenLastCalledWith({challenge: 'abc'});
    expect(credentialJson).toBe('{"id":"stored-credential"}');
  });

  it.each([
    ['iOS', {code: 'ERR_USER_CANCELLED'}],
    ['Credential Manager', {code: 'Passkey Get', message: 'UserCancelled'}],
    [
      'an Android provider',
      {code: 'Passkey Get', message: 'DomError: NotAllowedError - Cancelled'},
    ],
    ['WebAuthn', {name: 'NotAllowedError'}],
  ])(
    'resolves to null for a cancellation reported by %s',
    async (_, errorFields) => {
      jest.mocked(get).mockRejectedValueOnce(buildError(errorFields));

      expect(await passkeyGateway.getCredential('{}')).toBeNull();
    },
  );

  it('rejects with no-credential when Android finds no passkey', async () => {
    jest
      .mocked(get)
      .mockRejectedValueOnce(buildError({message: 'NoCredentials'}));

    await expect(passkeyGateway.getCredential('{}')).rejects.toMatchObject({
      reason: 'no-credential',
    });
  });

  it.each([
    ['already-registered', {message: 'DomError: InvalidStateError - Excluded'}],
    ['unknown', {code: 'ERR_BIOMETRIC'}],
  ])(
    'rejects a registration with %s for the error %j',
    async (reason, errorFields) => {
      jest.mocked(create).mockRejectedValueOnce(buildError(errorFields));

      await expect(passkeyGateway.createCredential('{}')).rejects.toMatchObject(
        {reason},
      );
    },
  );
});
