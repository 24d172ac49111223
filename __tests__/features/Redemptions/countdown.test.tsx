import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {MINUTE_MS} from '../../support/builders';
import {createAccount, createOffer} from '../../support/emulatorBackend';
import {freezeClock} from '../../support/frozenClock';
import {
  pressControl,
  renderApp,
  restartApp,
  setAppState,
  setConnected,
  type RunningApp,
} from '../../support/renderApp';

/** Redeems on a phone whose clock is frozen at `clockErrorMs` after the server's time. */
async function redeemWithFrozenClock(clockErrorMs = 0): Promise<RunningApp> {
  const [account, offer] = await Promise.all([
    createAccount(),
    createOffer({partnerName: 'Forno'}),
  ]);
  freezeClock(Date.now() + clockErrorMs);
  const app = await renderApp({path: `offers/${offer.id}`, account});
  // A later response would correct the frozen clock.
  app.network.setFault('getRedemption', 'no-response');
  app.network.setFault('listRedemptions', 'no-response');
  await pressControl('Redeem');
  await screen.findByRole('img', {name: 'QR code'});
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('zuckerl:issuedCodes')).toContain(
      offer.id,
    ),
  );
  return app;
}

function advanceClock(durationMs: number): void {
  jest.setSystemTime(Date.now() + durationMs);
}

afterEach(() => jest.useRealTimers());

describe("the ticket's countdown", () => {
  it.each([5, -5, 15])(
    "starts at 10:00 when the phone's clock is wrong by %i minutes",
    async minutes => {
      await redeemWithFrozenClock(minutes * MINUTE_MS);

      expect(screen.getByText('10:00')).toBeVisible();
    },
  );

  it('resumes at 07:00 after an offline restart 3 minutes in', async () => {
    const app = await redeemWithFrozenClock(5 * MINUTE_MS);
    await setConnected(app, false);
    advanceClock(3 * MINUTE_MS);

    await restartApp(app);
    await pressControl('Show your code for Forno');

    expect(await screen.findByRole('img', {name: 'QR code'})).toBeVisible();
    expect(screen.getByText('07:00')).toBeVisible();
  });

  it('ticks without rendering the QR code again', async () => {
    await redeemWithFrozenClock();
    const propsBeforeTick = screen.getByRole('img', {name: 'QR code'}).props;

    advanceClock(1000);

    await screen.findByText('09:59');
    expect(
      screen.getByRole('img', {name: 'QR code'}).props === propsBeforeTick,
    ).toBe(true);
  });

  it('tells a screen reader whole minutes', async () => {
    await redeemWithFrozenClock();

    advanceClock(2.5 * MINUTE_MS);

    expect(await screen.findByLabelText('Expires in 8 minutes')).toBeVisible();
  });

  it('hides the QR code when the time ran out in the background', async () => {
    await redeemWithFrozenClock();
    await setAppState('background');
    advanceClock(10 * MINUTE_MS);

    await setAppState('active');

    expect(await screen.findByText('Code expired')).toBeVisible();
    expect(screen.queryByRole('img', {name: 'QR code'})).not.toBeOnTheScreen();
  });
});
