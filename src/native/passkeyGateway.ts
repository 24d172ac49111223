import {create, get, isSupported} from 'react-native-passkeys';
import {
  PasskeyFailure,
  type PasskeyGateway,
} from '@/shared/services/passkeyGateway';

const CANCELLATION_PATTERN = /ERR_USER_CANCELLED|UserCancelled|NotAllowedError/;

async function awaitCredential(
  prompt: Promise<object | null>,
): Promise<string | null> {
  try {
    const credential = await prompt;
    return credential && JSON.stringify(credential);
  } catch (error) {
    // iOS states the cause in `code`, Android in `message`, and WebAuthn in `name`.
    const {code, message, name} = error as Error & {code?: string};
    const description = [code, message, name].join(' ');
    if (CANCELLATION_PATTERN.test(description)) {
      return null;
    }
    if (description.includes('NoCredentials')) {
      throw new PasskeyFailure('no-credential');
    }
    throw new PasskeyFailure(
      description.includes('InvalidStateError')
        ? 'already-registered'
        : 'unknown',
    );
  }
}

export const passkeyGateway: PasskeyGateway = {
  isSupported,
  createCredential: optionsJson =>
    awaitCredential(
      create(JSON.parse(optionsJson) as Parameters<typeof create>[0]),
    ),
  getCredential: optionsJson =>
    awaitCredential(get(JSON.parse(optionsJson) as Parameters<typeof get>[0])),
};
