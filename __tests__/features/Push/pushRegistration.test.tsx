import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, waitFor} from '@testing-library/react-native';
import type {EmulatorAccount} from '../../../dev/emulators/emulatorClient';
import {createAccount} from '../../support/emulatorBackend';
import {
  listRequests,
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  setConnected,
} from '../../support/renderApp';
import {createPhoneWithNotifications} from '../../support/tasks';

async function getPushToken(
  account: EmulatorAccount,
): Promise<string | null | undefined> {
  return (await account.call('getProfile', {}))?.pushToken;
}

async function waitUntilStored(
  fieldName: string,
  expectedValue: unknown,
): Promise<void> {
  await waitFor(async () => {
    const storedFields = JSON.parse(
      String(await AsyncStorage.getItem('zuckerl:push')),
    );
    expect(JSON.parse(storedFields[fieldName])).toEqual(expectedValue);
  });
}

async function renderRegisteredApp() {
  const account = await createAccount();
  const app = await renderApp({
    path: 'profile',
    account,
    phone: createPhoneWithNotifications(),
  });
  await waitUntilStored('registeredToken', app.pushToken);
  return {app, account};
}

describe('the push token', () => {
  it('is saved in the profile with its platform', async () => {
    const {app, account} = await renderRegisteredApp();

    expect(await account.call('getProfile', {})).toMatchObject({
      pushToken: app.pushToken,
      pushPlatform: 'ios',
    });
  });

  it('is saved only once the permission is granted', async () => {
    const account = await createAccount();
    const app = await renderApp({path: 'profile', account});
    await waitFor(async () => expect(await getPushToken(account)).toBeNull());

    await pressControl('City offers', 'switch');

    await waitFor(async () =>
      expect(await getPushToken(account)).toBe(app.pushToken),
    );
  });

  it('follows a refresh', async () => {
    const {app, account} = await renderRegisteredApp();
    const newToken = `${app.pushToken}-refreshed`;

    await act(async () => app.pushGateway.emitTokenRefresh(newToken));

    await waitFor(async () =>
      expect(await getPushToken(account)).toBe(newToken),
    );
  });

  it('is removed when the permission is withdrawn, and saved again when it returns', async () => {
    const {app, account} = await renderRegisteredApp();

    app.notificationPermission.status = 'denied';
    await setAppState('active');
    await waitFor(async () => expect(await getPushToken(account)).toBeNull());

    app.notificationPermission.status = 'granted';
    await setAppState('active');
    await waitFor(async () =>
      expect(await getPushToken(account)).toBe(app.pushToken),
    );
  });

  it.each(['no-network', 'timeout', 'server-error', 'lost-response'] as const)(
    'is registered after the fault %s',
    async fault => {
      const account = await createAccount();
      await account.call('saveProfile', {cityId: 'graz', language: 'en'});
      const phone = createPhoneWithNotifications();
      phone.network.setFault('saveProfile', fault);
      await renderApp({path: 'profile', account, phone});
      await waitFor(() =>
        expect(listRequests(phone, 'saveProfile')).not.toEqual([]),
      );

      phone.network.setFault('saveProfile', null);
      await setAppState('active');

      await waitUntilStored('registeredToken', phone.pushToken);
      expect(await getPushToken(account)).toBe(phone.pushToken);
    },
  );
});

describe('sign-out', () => {
  it('unregisters the token', async () => {
    const {account} = await renderRegisteredApp();

    await pressControl('Sign out');

    await waitFor(async () => expect(await getPushToken(account)).toBeNull());
  });

  it.each(['timeout', 'server-error', 'lost-response'] as const)(
    'unregisters the token after the fault %s',
    async fault => {
      const {app, account} = await renderRegisteredApp();
      app.network.setFault('unregisterPushToken', fault);
      await pressControl('Sign out');
      await waitFor(() =>
        expect(listRequests(app, 'unregisterPushToken')).not.toEqual([]),
      );

      app.network.setFault('unregisterPushToken', null);
      await setAppState('active');

      await waitFor(async () => expect(await getPushToken(account)).toBeNull());
      await waitUntilStored('staleTokens', []);
    },
  );

  it('offline unregisters the token after a restart', async () => {
    const {app, account} = await renderRegisteredApp();
    await setConnected(app, false);
    await pressControl('Sign out');
    await waitUntilStored('staleTokens', [app.pushToken]);
    await restartApp(app, 'profile');

    await setConnected(app, true);

    await waitFor(async () => expect(await getPushToken(account)).toBeNull());
  });

  it("does not remove the next user's registration", async () => {
    const {app, account} = await renderRegisteredApp();
    const nextAccount = await createAccount();
    app.network.setFault('unregisterPushToken', 'server-error');
    await pressControl('Sign out');
    await waitUntilStored('staleTokens', [app.pushToken]);
    await app.authGateway.signInWithPassword(
      nextAccount.email,
      nextAccount.password,
    );
    await waitFor(async () =>
      expect(await getPushToken(nextAccount)).toBeDefined(),
    );

    app.network.setFault('unregisterPushToken', null);
    await setAppState('active');

    await waitUntilStored('registeredToken', app.pushToken);
    await waitUntilStored('staleTokens', []);
    expect(await getPushToken(nextAccount)).toBe(app.pushToken);
    expect(await getPushToken(account)).toBeNull();
  });
});
