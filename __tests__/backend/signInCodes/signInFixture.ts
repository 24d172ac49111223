import type {CallableInput, CallableResponse} from '@zuckerl/contracts';
import type {EnvironmentVariables} from '../../../backend/src/core/configuration';
import {startSmtpServer, type TestSmtpServer} from '../../support/smtpServer';
import {createTestBackend, type TestBackend} from '../../support/testBackend';

export const EMAIL = 'lena@example.com';

type CodeRequest = CallableInput<'requestSignInCode'>;

interface SignInFixture {
  backend: TestBackend;
  smtpServer: TestSmtpServer;
  /** Resolves to the code in the mail. The recipient defaults to `EMAIL`, in `verifyCode` too. */
  requestCode: (request?: CodeRequest) => Promise<string>;
  verifyCode: (
    code: string,
    recipient?: CodeRequest,
  ) => Promise<CallableResponse<'verifySignInCode'>>;
  submitWrongCodes: (code: string, attemptCount: number) => Promise<void>;
  advanceClock: (seconds: number) => void;
}

export function buildWrongCode(code: string, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

export async function createSignInFixture(
  variables: EnvironmentVariables = {},
): Promise<SignInFixture> {
  const smtpServer = await startSmtpServer();
  const backend = createTestBackend({SMTP_URL: smtpServer.url, ...variables});
  const fixture: SignInFixture = {
    backend,
    smtpServer,
    async requestCode(request = {email: EMAIL}) {
      await backend.call('requestSignInCode', request);
      return smtpServer.mails.at(-1)?.text?.match(/\b\d{6}\b/)?.[0] ?? '';
    },
    verifyCode: (code, recipient = {email: EMAIL}) =>
      backend.call('verifySignInCode', {...recipient, code}),
    async submitWrongCodes(code, attemptCount) {
      for (let index = 0; index < attemptCount; index++) {
        await Promise.allSettled([fixture.verifyCode(buildWrongCode(code))]);
      }
    },
    advanceClock(seconds) {
      backend.setCurrentTime(
        new Date(
          backend.getCurrentTime().getTime() + seconds * 1000,
        ).toISOString(),
      );
    },
  };
  return fixture;
}
