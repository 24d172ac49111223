import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {createAccount, emulatorClient} from '../../support/emulatorBackend';
import {
  listRequests,
  pressControl,
  renderApp,
  setConnected,
  waitUntilCached,
} from '../../support/renderApp';

const GUEST_TEXT = 'You’re browsing as a guest';

describe('the profile at sign-in', () => {
  it("is created from the guest's preferences", async () => {
    const account = await createAccount();

    await renderApp({
      account,
      preferences: {cityId: 'linz', birthYear: 2006, topics: ['music']},
    });

    await waitFor(async () =>
      expect(await account.call('getProfile', {})).toMatchObject({
        cityId: 'linz',
        birthYear: 2006,
        topics: ['music'],
        language: 'en',
      }),
    );
  });

  it("replaces the guest's preferences when it exists", async () => {
    const account = await createAccount();
    await account.call('saveProfile', {cityId: 'salzburg'});

    await renderApp({path: 'profile', account, preferences: {cityId: 'linz'}});

    expect(
      await screen.findByRole('button', {name: 'City, Salzburg'}),
    ).toBeVisible();
  });
});

describe('sign-out', () => {
  it('completes offline', async () => {
    const app = await renderApp({
      path: 'profile',
      account: await createAccount(),
    });
    await setConnected(app, false);

    await pressControl('Sign out');

    expect(await screen.findByText(GUEST_TEXT)).toBeVisible();
  });

  it('leaves no user id in the storage', async () => {
    const account = await createAccount();
    await renderApp({path: 'profile', account});
    await waitUntilCached(account.userId);

    await pressControl('Sign out');

    await waitFor(async () =>
      expect(
        JSON.stringify(
          await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
        ),
      ).not.toContain(account.userId),
    );
  });

  it('removes the birth year', async () => {
    await renderApp({
      path: 'profile',
      account: await createAccount(),
      preferences: {birthYear: 2006},
    });

    await pressControl('Sign out');

    expect(
      await screen.findByRole('button', {name: 'Birth year, Not set'}),
    ).toBeVisible();
  });

  it('follows the first refused call of an account that was deleted elsewhere', async () => {
    const account = await createAccount();
    await account.call('saveProfile', {cityId: 'linz', language: 'en'});
    await renderApp({path: 'profile', account});
    await screen.findByRole('button', {name: 'City, Linz'});
    await account.call('deleteAccount', {});

    await pressControl('Download my data');

    expect(await screen.findByText(GUEST_TEXT)).toBeVisible();
  });
});

describe('"Download my data"', () => {
  it('passes the export as JSON to the share sheet', async () => {
    const account = await createAccount();
    await account.call('saveProfile', {cityId: 'linz'});
    const app = await renderApp({path: 'profile', account});

    await pressControl('Download my data');

    await waitFor(() => expect(app.shareText).toHaveBeenCalled());
    expect(JSON.parse(String(app.shareText.mock.lastCall))).toMatchObject({
      profile: {cityId: 'linz'},
    });
  });
});

describe('"Delete account"', () => {
  it('deletes the account and signs out', async () => {
    const account = await createAccount();
    await renderApp({path: 'profile', account});
    await pressControl('Delete account');
    await screen.findByText('This is deleted for good');

    await pressControl('Delete account');

    expect(await screen.findByText(GUEST_TEXT)).toBeVisible();
    await expect(
      emulatorClient.signIn(account.email, account.password),
    ).rejects.toThrow('EMAIL_NOT_FOUND');
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const app = await renderApp({
      path: 'delete-account',
      account: await createAccount(),
    });
    app.requestConfirmation.mockResolvedValue(false);

    await pressControl('Delete account');

    expect(listRequests(app, 'deleteAccount')).toEqual([]);
  });

  it.each(['no-network', 'timeout', 'server-error'] as const)(
    'shows the failure after the fault %s',
    async fault => {
      const app = await renderApp({
        path: 'delete-account',
        account: await createAccount(),
      });
      app.network.setFault('deleteAccount', fault);

      await pressControl('Delete account');

      expect(await screen.findByRole('alert')).toHaveTextContent(/try again/);
    },
  );

  it('reports the deletion when only its response was lost', async () => {
    const app = await renderApp({
      path: 'delete-account',
      account: await createAccount(),
    });
    app.network.setFault('deleteAccount', 'lost-response');

    await pressControl('Delete account');

    await waitFor(() =>
      expect(app.showSnackbar).toHaveBeenCalledWith(
        'Your account was deleted.',
      ),
    );
  });
});
