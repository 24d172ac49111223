import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {formatRedemptionCode} from '@zuckerl/contracts';
import {createAccount} from '../../support/emulatorBackend';
import {expireCode, issueCode, scanCode} from '../../support/redemptionCodes';
import {pressControl, renderApp} from '../../support/renderApp';
import {submitCredentials} from '../../support/signInSteps';
import {createTestPhone} from '../../support/testPhone';
import {openActiveTicket} from './openActiveTicket';

describe('"My redemptions"', () => {
  it('reopens an active code', async () => {
    const {account, redemption} = await issueCode();
    await renderApp({path: 'redemptions', account});

    await pressControl(/, Active,/);

    expect(
      await screen.findByText(formatRedemptionCode(redemption.code)),
    ).toBeVisible();
  });

  it('labels used and expired codes', async () => {
    const {account, offer, redemption} = await issueCode();
    await expireCode(redemption);
    await scanCode(offer, await account.call('redeem', {offerId: offer.id}));

    await renderApp({path: 'redemptions', account});

    expect(
      await screen.findByRole('button', {name: /, Redeemed,/}),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: /, Expired,/})).toBeOnTheScreen();
  });

  it('leads from its empty state to the offers', async () => {
    await renderApp({path: 'redemptions', account: await createAccount()});

    await pressControl('Browse offers');

    expect(await screen.findByRole('heading', {name: 'Offers'})).toBeVisible();
  });

  it('loads on "Retry" after a server error', async () => {
    const phone = createTestPhone();
    phone.network.setFault('listRedemptions', 'server-error');
    await renderApp({
      path: 'redemptions',
      account: await createAccount(),
      phone,
    });
    await screen.findByText('That didn’t load');
    phone.network.setFault('listRedemptions', null);

    await pressControl('Retry');

    expect(await screen.findByText('Nothing redeemed yet')).toBeVisible();
  });

  it('asks a guest to sign in', async () => {
    await renderApp({path: 'redemptions'});

    expect(await screen.findByText('Sign in first')).toBeVisible();
  });
});

describe('the banner on Home', () => {
  it('is gone once the code is scanned', async () => {
    const {offer, redemption} = await openActiveTicket();
    await pressControl('Close');
    await pressControl(/Show your code/);

    await scanCode(offer, redemption);
    await pressControl('Done');

    await screen.findByText('New in your city');
    expect(screen.queryByText('Your code is ready')).not.toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it("hides the previous user's code from the next user", async () => {
    const {app} = await openActiveTicket();
    await act(() => app.authGateway.signOut());

    await pressControl('Sign in');
    await submitCredentials(await createAccount());

    expect(await screen.findByText('Code not found')).toBeVisible();
  });

  it("removes the code from the phone's storage", async () => {
    const {app, redemption} = await openActiveTicket();

    await act(() => app.authGateway.signOut());

    await waitFor(async () =>
      expect(
        JSON.stringify(
          await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
        ),
      ).not.toContain(redemption.code),
    );
  });
});
