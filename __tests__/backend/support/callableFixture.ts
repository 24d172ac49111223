import {
  CALLABLE_NAMES,
  callableContracts,
  type CallableName,
} from '@zuckerl/contracts';
import {startSmtpServer} from '../../support/smtpServer';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';
import {PASSKEY_SETTINGS} from '../passkeys/ceremonies';
import {startRelayServer} from '../push/relayServer';
import {seedRequestTargets, type Accounts} from './seedRequestTargets';
import {buildValidRequests} from './validRequests';

export interface Call {
  name: CallableName;
  request: unknown;
}

interface CallableFixture {
  backend: TestBackend;
  /** At least one for each callable. */
  validCalls: Call[];
  /** Calls as a signed-in user with the role that the callable requires. */
  sendCall: (call: Call) => Promise<unknown>;
}

export async function createCallableFixture(): Promise<CallableFixture> {
  const smtpServer = await startSmtpServer();
  const backend = createTestBackend({
    ...PASSKEY_SETTINGS,
    SMTP_URL: smtpServer.url,
    PUSH_RELAY_URL: (await startRelayServer()).url,
  });
  const accounts: Accounts = {
    user: await backend.createUser(),
    editor: await backend.createUser({role: 'editor'}),
    partner: await backend.createUser({role: 'partner', partnerId: 'partner'}),
  };
  const requests = buildValidRequests(
    await seedRequestTargets(backend, smtpServer, accounts),
  );

  async function getCaller(name: CallableName): Promise<TestUser> {
    const {access} = callableContracts[name];
    if (access === 'editor' || access === 'partner') {
      return accounts[access];
    }
    return name === 'deleteAccount' ? backend.createUser() : accounts.user;
  }

  return {
    backend,
    validCalls: CALLABLE_NAMES.flatMap(name =>
      requests[name].map(request => ({name, request})),
    ),
    sendCall: async ({name, request}) =>
      backend.callUnchecked(name, request, await getCaller(name)),
  };
}
