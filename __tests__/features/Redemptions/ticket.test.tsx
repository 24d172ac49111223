import {screen, waitFor} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {createAccount} from '../../support/emulatorBackend';
import {expireCode, issueCode, scanCode} from '../../support/redemptionCodes';
import {pressControl, renderApp} from '../../support/renderApp';
import {submitCredentials} from '../../support/signInSteps';
import {openActiveTicket} from './openActiveTicket';

describe('an active ticket', () => {
  it('encodes only the code in the QR code', async () => {
    const {redemption} = await openActiveTicket();

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(redemption.code);
  });

  it('says that it is valid once scanned', async () => {
    await openActiveTicket();

    expect(
      screen.getByText('It’s valid once it has been scanned.'),
    ).toBeVisible();
  });

  it('spells the code for a screen reader', async () => {
    const {redemption} = await openActiveTicket();

    expect(
      screen.getByLabelText(`Code ${redemption.code.split('').join(' ')}`),
    ).toBeVisible();
  });

  it('keeps the screen bright until it is closed', async () => {
    const {app} = await openActiveTicket();
    expect(app.restoreBrightness).not.toHaveBeenCalled();

    await pressControl('Close');

    expect(app.restoreBrightness).toHaveBeenCalledTimes(1);
  });
});

describe('a scanned ticket', () => {
  it('turns to "Redeemed" with one haptic signal', async () => {
    const {app, offer, redemption} = await openActiveTicket();

    await scanCode(offer, redemption);

    expect(
      await screen.findByRole('heading', {name: 'Redeemed'}),
    ).toBeVisible();
    await pressControl('Done');
    expect(app.playSuccessHaptics).toHaveBeenCalledTimes(1);
  });

  it('restores the brightness', async () => {
    const {app, offer, redemption} = await openActiveTicket();

    await scanCode(offer, redemption);

    await waitFor(() => expect(app.restoreBrightness).toHaveBeenCalled());
  });

  it('plays no haptic signal when it is opened later', async () => {
    const {account, offer, redemption} = await issueCode();
    await scanCode(offer, redemption);

    const app = await renderApp({
      path: `redemptions/${redemption.id}`,
      account,
    });

    await pressControl('Done');
    expect(app.playSuccessHaptics).not.toHaveBeenCalled();
  });
});

describe('an expired ticket', () => {
  it('is replaced by "Get a new code"', async () => {
    const {account, redemption} = await issueCode();
    await expireCode(redemption);
    await renderApp({path: `redemptions/${redemption.id}`, account});

    await pressControl('Get a new code');

    expect(await screen.findByRole('img', {name: 'QR code'})).toBeVisible();
  });

  it('explains a refusal of a new code at the limit', async () => {
    const {account, offer, redemption} = await issueCode();
    await expireCode(redemption);
    await scanCode(offer, await account.call('redeem', {offerId: offer.id}));
    await renderApp({path: `redemptions/${redemption.id}`, account});

    await pressControl('Get a new code');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'You have already redeemed this offer.',
    );
  });
});

describe('a link to a ticket', () => {
  it("does not open another user's code", async () => {
    const {redemption} = await issueCode();

    await renderApp({
      path: `redemptions/${redemption.id}`,
      account: await createAccount(),
    });

    expect(await screen.findByText('Code not found')).toBeVisible();
  });

  it('opens for a guest after the sign-in', async () => {
    const {account, redemption} = await issueCode();
    await renderApp({path: `redemptions/${redemption.id}`});

    await pressControl('Sign in');
    await submitCredentials(account);

    expect(await screen.findByRole('img', {name: 'QR code'})).toBeVisible();
  });
});
