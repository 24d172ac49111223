import {screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import type {EmulatorAccount} from '../../../dev/emulators/emulatorClient';
import {createAuthenticator} from '../../backend/passkeys/softwareAuthenticator';
import {createAccount} from '../../support/emulatorBackend';
import {
  pressControl,
  renderApp,
  setConnected,
  type RunningApp,
} from '../../support/renderApp';
import {openSignIn} from '../../support/signInSteps';
import {createTestPhone, type TestPhone} from '../../support/testPhone';
import {TEST_PORTS} from '../../support/testPorts';

const RELYING_PARTY = {
  rpId: 'localhost',
  origin: `http://localhost:${TEST_PORTS.preview}`,
};
const REMOVE_BUTTON = {name: /^Remove passkey/};

function createPhoneWithAuthenticator(): TestPhone {
  const phone = createTestPhone();
  const authenticator = createAuthenticator();
  phone.passkeyGateway.createCredential.mockImplementation(async optionsJson =>
    authenticator.createCredential(optionsJson, RELYING_PARTY),
  );
  phone.passkeyGateway.getCredential.mockImplementation(async optionsJson =>
    authenticator.createAssertion(optionsJson, RELYING_PARTY),
  );
  return phone;
}

async function createAccountWithPasskey({
  passkeyGateway,
}: TestPhone): Promise<EmulatorAccount> {
  const account = await createAccount();
  const {challengeId, optionsJson} = await account.call(
    'startPasskeyRegistration',
    {},
  );
  await account.call('finishPasskeyRegistration', {
    challengeId,
    credentialJson: String(await passkeyGateway.createCredential(optionsJson)),
    name: 'Pixel 8',
  });
  return account;
}

async function openEmptyList(): Promise<RunningApp> {
  return renderApp({
    path: 'passkeys',
    account: await createAccount(),
    phone: createPhoneWithAuthenticator(),
  });
}

async function waitForFailureMessage(app: RunningApp): Promise<void> {
  await waitFor(() =>
    expect(app.showSnackbar).toHaveBeenCalledWith(
      expect.stringContaining('try again'),
    ),
  );
}

describe('adding a passkey', () => {
  beforeAll(() => {
    // An Android phone reports its model, which names the passkey. Jest's preset does not.
    Object.assign(Platform.constants, {Model: 'Pixel 8'});
  });

  it.each(['no-network', 'timeout', 'server-error'] as const)(
    'lists one passkey on a retry after the fault %s',
    async fault => {
      const app = await openEmptyList();
      app.network.setFault('finishPasskeyRegistration', fault);
      await pressControl('Add a passkey');
      await waitForFailureMessage(app);
      app.network.setFault('finishPasskeyRegistration', null);
      await setConnected(app, true);

      await pressControl('Add a passkey');

      expect(await screen.findAllByRole('button', REMOVE_BUTTON)).toHaveLength(
        1,
      );
    },
  );

  it('lists the passkey although the response was lost', async () => {
    const app = await openEmptyList();
    app.network.setFault('finishPasskeyRegistration', 'lost-response');

    await pressControl('Add a passkey');

    expect(await screen.findByRole('button', REMOVE_BUTTON)).toBeVisible();
  });
});

describe('removing a passkey', () => {
  it('drops it from the list although the response was lost', async () => {
    const phone = createPhoneWithAuthenticator();
    const account = await createAccountWithPasskey(phone);
    await renderApp({path: 'passkeys', account, phone});
    phone.network.setFault('removePasskey', 'lost-response');

    await pressControl('Remove passkey Pixel 8');

    await waitFor(() =>
      expect(screen.queryByText('Pixel 8')).not.toBeOnTheScreen(),
    );
  });
});

describe('signing in with a passkey', () => {
  it.each(['no-network', 'timeout', 'server-error', 'lost-response'] as const)(
    'succeeds on a retry after the fault %s',
    async fault => {
      const phone = createPhoneWithAuthenticator();
      await createAccountWithPasskey(phone);
      await openSignIn({phone});
      phone.network.setFault('finishPasskeySignIn', fault);
      await pressControl('Use a passkey');
      await screen.findByRole('alert');
      phone.network.setFault('finishPasskeySignIn', null);

      await pressControl('Use a passkey');

      expect(
        await screen.findByRole('button', {name: 'Sign out'}),
      ).toBeVisible();
    },
  );
});
