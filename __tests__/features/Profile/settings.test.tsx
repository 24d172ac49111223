import {screen, waitFor} from '@testing-library/react-native';
import {operatorLinks} from '../../../dev/standIns/operatorLinks';
import {createAccount} from '../../support/emulatorBackend';
import {pressControl, renderApp, setAppState} from '../../support/renderApp';
import {createTestPhone, type TestPhone} from '../../support/testPhone';

function createPhoneWithNotifications(status: 'granted' | 'denied'): TestPhone {
  const phone = createTestPhone();
  phone.notificationPermission.status = status;
  return phone;
}

describe("a guest's settings", () => {
  it('changes the city', async () => {
    await renderApp({path: 'profile'});

    await pressControl('City, Graz');
    await pressControl('Linz, Oberösterreich', 'radio');

    expect(
      await screen.findByRole('button', {name: 'City, Linz'}),
    ).toBeVisible();
  });

  it('follows topics', async () => {
    await renderApp({path: 'profile'});

    await pressControl('Topics followed, None');
    await pressControl('Music', 'checkbox');
    await pressControl('Science', 'checkbox');
    await pressControl('Save');

    expect(
      await screen.findByRole('button', {name: 'Topics followed, Music +1'}),
    ).toBeVisible();
  });

  it('hides the screen behind a sheet from screen readers', async () => {
    await renderApp({path: 'profile'});

    await pressControl('Topics followed, None');

    await screen.findByRole('checkbox', {name: 'Music'});
    expect(screen.queryByRole('button', {name: 'City, Graz'})).toBeNull();
  });

  it('switches the language', async () => {
    await renderApp({path: 'profile'});

    await pressControl('Language, Same as phone');
    await pressControl('Deutsch', 'radio');

    expect(await screen.findByRole('tab', {name: 'Angebote'})).toBeVisible();
  });

  it('applies the chosen appearance to system dialogs too', async () => {
    const app = await renderApp({path: 'profile'});

    await pressControl('Appearance, Same as phone');
    await pressControl('Dark', 'radio');

    expect(app.setSystemAppearance).toHaveBeenLastCalledWith('dark');
  });

  it('shares the store link', async () => {
    const app = await renderApp({path: 'profile'});

    await pressControl('Share app');

    expect(app.shareText).toHaveBeenCalledWith(
      expect.stringContaining(operatorLinks.storeUrl),
    );
  });

  it("opens the operator's privacy policy from About", async () => {
    const app = await renderApp({path: 'about'});

    await pressControl('Privacy policy');

    expect(app.openBrowser).toHaveBeenCalledWith(operatorLinks.privacyUrl);
  });
});

describe('the notification switches', () => {
  it('save to the profile', async () => {
    const account = await createAccount();
    await renderApp({path: 'profile', account});

    await pressControl('Contests', 'switch');

    await waitFor(async () =>
      expect(await account.call('getProfile', {})).toMatchObject({
        pushContests: true,
        pushCityOffers: false,
      }),
    );
  });

  it('are disabled with a link to the system settings while permission is denied', async () => {
    const app = await renderApp({
      path: 'profile',
      phone: createPhoneWithNotifications('denied'),
    });

    await pressControl('Open settings');

    expect(screen.getAllByRole('switch', {disabled: true})).toHaveLength(2);
    expect(app.openSystemSettings).toHaveBeenCalled();
  });

  it('recover on return from the system settings', async () => {
    const app = await renderApp({
      path: 'profile',
      phone: createPhoneWithNotifications('denied'),
    });
    await screen.findByRole('button', {name: 'Open settings'});

    app.notificationPermission.status = 'granted';
    await setAppState('active');

    expect(
      await screen.findAllByRole('switch', {disabled: false}),
    ).toHaveLength(2);
  });

  it.each(['no-network', 'timeout', 'server-error'] as const)(
    'restore the previous value and say so after the fault %s',
    async fault => {
      const account = await createAccount();
      await account.call('saveProfile', {cityId: 'graz'});
      const app = await renderApp({
        path: 'profile',
        account,
        phone: createPhoneWithNotifications('granted'),
      });
      app.network.setFault('saveProfile', fault);

      await pressControl('Contests', 'switch');

      await waitFor(() =>
        expect(app.showSnackbar).toHaveBeenCalledWith(
          'That couldn’t be saved. Your previous setting is back.',
        ),
      );
      expect(
        await screen.findByRole('switch', {name: 'Contests', checked: false}),
      ).toBeVisible();
    },
  );

  it("show the server's value on reconnection after a lost response", async () => {
    const account = await createAccount();
    await account.call('saveProfile', {cityId: 'graz'});
    const app = await renderApp({
      path: 'profile',
      account,
      phone: createPhoneWithNotifications('granted'),
    });
    app.network.setFault('saveProfile', 'lost-response');
    await pressControl('Contests', 'switch');
    await waitFor(() => expect(app.showSnackbar).toHaveBeenCalled());

    app.network.setFault('saveProfile', null);
    await setAppState('active');

    expect(
      await screen.findByRole('switch', {name: 'Contests', checked: true}),
    ).toBeVisible();
  });
});
