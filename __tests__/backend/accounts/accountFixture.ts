import {buildContest, buildPoll} from '../../support/builders';
import {startSmtpServer} from '../../support/smtpServer';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';
import {PASSKEY_SETTINGS, registerPasskey} from '../passkeys/ceremonies';
import {createAuthenticator} from '../passkeys/softwareAuthenticator';

interface AccountFixture {
  backend: TestBackend;
  offerId: string;
  contestId: string;
  pollId: string;
  /** Creates a user who has used every feature that stores personal data. */
  createActiveUser: () => Promise<TestUser>;
}

export async function createAccountFixture(): Promise<AccountFixture> {
  const smtpServer = await startSmtpServer();
  const backend = createTestBackend({
    ...PASSKEY_SETTINGS,
    SMTP_URL: smtpServer.url,
  });
  const {id: offerId} = await backend.createOffer();
  const {id: contestId} = await backend.saveContent('contests', buildContest());
  const {id: pollId} = await backend.saveContent('polls', buildPoll());

  async function createActiveUser(): Promise<TestUser> {
    const user = await backend.createUser();
    await backend.call('saveProfile', {cityId: 'graz', birthYear: 2005}, user);
    await backend.call('redeem', {offerId}, user);
    await backend.call('enterContest', {contestId, consent: true}, user);
    await backend.call('vote', {pollId, optionId: 'bike'}, user);
    await registerPasskey(backend, user, createAuthenticator());
    await backend.call('startPasskeyRegistration', {}, user);
    await backend.call('requestSignInCode', {email: user.email});
    return user;
  }

  return {backend, offerId, contestId, pollId, createActiveUser};
}
