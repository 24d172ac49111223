import {screen} from '@testing-library/react-native';
import {formatRedemptionCode} from '@zuckerl/contracts';
import {createAccount, createOffer} from '../support/emulatorBackend';
import {freezeClock} from '../support/frozenClock';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {
  readSignInCode,
  requestEmailCode,
  submitCredentials,
} from '../support/signInSteps';

afterEach(() => jest.useRealTimers());

describe('redeeming a coupon', () => {
  it('shows the issued code as text and as a QR code', async () => {
    const [account, offer] = await Promise.all([
      createAccount(),
      createOffer(),
    ]);
    await renderApp({path: `offers/${offer.id}`, account});

    await pressControl('Redeem');

    expect(await screen.findByRole('img', {name: 'QR code'})).toBeVisible();
    const {items} = await account.call('listRedemptions', {});
    expect(
      screen.getByText(formatRedemptionCode(String(items[0]?.code))),
    ).toBeVisible();
  });

  it('starts the countdown at 10:00', async () => {
    const [account, offer] = await Promise.all([
      createAccount(),
      createOffer(),
    ]);
    const app = await renderApp({path: `offers/${offer.id}`, account});
    // A poll would correct the frozen clock.
    app.network.setFault('getRedemption', 'no-response');
    app.network.setFault('listRedemptions', 'no-response');
    freezeClock(Date.now());

    await pressControl('Redeem');

    expect(await screen.findByText('10:00')).toBeVisible();
  });

  it('reads "Already redeemed" on return to an offer with limit 1', async () => {
    const [account, offer] = await Promise.all([
      createAccount(),
      createOffer({maxRedemptionsPerUser: 1}),
    ]);
    await renderApp({path: `offers/${offer.id}`, account});
    await pressControl('Redeem');

    await pressControl('Close');

    expect(
      await screen.findByRole('button', {name: 'Already redeemed'}),
    ).toBeDisabled();
  });
});

describe('a guest who taps "Redeem"', () => {
  it('returns to the offer after signing in with a password', async () => {
    const [account, offer] = await Promise.all([
      createAccount(),
      createOffer(),
    ]);
    await renderApp({path: `offers/${offer.id}`});
    await pressControl('Redeem');

    await submitCredentials(account);

    expect(
      await screen.findByRole('heading', {name: offer.title}),
    ).toBeVisible();
    expect(await screen.findByText(/You: 0 of 1/)).toBeVisible();
  });

  it('returns to the offer after signing in with an emailed code', async () => {
    const [{email}, offer] = await Promise.all([
      createAccount(),
      createOffer(),
    ]);
    await renderApp({path: `offers/${offer.id}`});
    await pressControl('Redeem');
    await requestEmailCode(email);

    await typeText('6-digit code', await readSignInCode(email));

    expect(
      await screen.findByRole('heading', {name: offer.title}),
    ).toBeVisible();
    expect(await screen.findByText(/You: 0 of 1/)).toBeVisible();
  });
});
