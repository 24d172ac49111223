import {screen, waitFor} from '@testing-library/react-native';
import {formatRedemptionCode} from '@zuckerl/contracts';
import {
  createAccount,
  createOffer,
  saveContent,
} from '../../support/emulatorBackend';
import {expireCode, issueCode, scanCode} from '../../support/redemptionCodes';
import {pressControl, renderApp, setConnected} from '../../support/renderApp';

describe("an offer's footer", () => {
  it('opens an active code that another phone requested', async () => {
    const {account, offer, redemption} = await issueCode();
    await renderApp({path: `offers/${offer.id}`, account});

    await pressControl('Show code');

    expect(
      await screen.findByText(formatRedemptionCode(redemption.code)),
    ).toBeVisible();
  });

  it('says that an unscanned code can be replaced', async () => {
    const {account, offer} = await issueCode();

    await renderApp({path: `offers/${offer.id}`, account});

    expect(
      await screen.findByText(/expires unscanned, you can get a new one/),
    ).toBeVisible();
  });

  it('keeps "Redeem" beside an active code below the limit', async () => {
    const {account, offer} = await issueCode({maxRedemptionsPerUser: 2});

    await renderApp({path: `offers/${offer.id}`, account});

    await screen.findByRole('button', {name: 'Show code'});
    expect(screen.getByRole('button', {name: 'Redeem'})).toBeEnabled();
  });

  it('shows only "Already redeemed" after the scan', async () => {
    const {account, offer, redemption} = await issueCode();
    await renderApp({path: `offers/${offer.id}`, account});
    await pressControl('Show code');

    await scanCode(offer, redemption);
    await pressControl('Done');

    expect(
      await screen.findByRole('button', {name: 'Already redeemed'}),
    ).toBeDisabled();
    expect(screen.queryByText('Show code')).not.toBeOnTheScreen();
  });

  it('returns to "Redeem" when the code expires', async () => {
    const {account, offer, redemption} = await issueCode();
    await renderApp({path: `offers/${offer.id}`, account});
    await pressControl('Show code');

    await expireCode(redemption);
    await screen.findByText('Code expired');
    await pressControl('Close');

    expect(await screen.findByRole('button', {name: 'Redeem'})).toBeEnabled();
  });

  it('disables "Redeem" offline and gives the reason', async () => {
    const offer = await createOffer();
    const app = await renderApp({path: `offers/${offer.id}`});
    await screen.findByRole('button', {name: 'Redeem'});

    await setConnected(app, false);

    await waitFor(() =>
      expect(screen.getByRole('button', {name: 'Redeem'})).toBeDisabled(),
    );
    expect(
      screen.getByText('You need a connection to get a code.'),
    ).toBeVisible();
  });

  it('reports an offer that ended while it was open', async () => {
    const [account, offer] = await Promise.all([
      createAccount(),
      createOffer(),
    ]);
    await renderApp({path: `offers/${offer.id}`, account});
    await screen.findByText(/You: 0 of 1/);
    await saveContent('offers', {...offer, validTo: offer.validFrom});

    await pressControl('Redeem');

    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});

describe('a failed redeem request', () => {
  it.each([
    ['no-network', /No connection/],
    ['timeout', /No connection/],
    ['server-error', /Something went wrong/],
  ] as const)(
    'is reported after the fault %s',
    async (fault, expectedMessage) => {
      const [account, offer] = await Promise.all([
        createAccount(),
        createOffer(),
      ]);
      const app = await renderApp({path: `offers/${offer.id}`, account});
      app.network.setFault('redeem', fault);

      await pressControl('Redeem');

      expect(await screen.findByRole('alert')).toHaveTextContent(
        expectedMessage,
      );
    },
  );

  it('opens the ticket when only the response was lost', async () => {
    const [account, offer] = await Promise.all([
      createAccount(),
      createOffer(),
    ]);
    const app = await renderApp({path: `offers/${offer.id}`, account});
    app.network.setFault('redeem', 'lost-response');

    await pressControl('Redeem');

    expect(await screen.findByRole('img', {name: 'QR code'})).toBeVisible();
  });

  it('issues no second code when it is retried', async () => {
    const [account, offer] = await Promise.all([
      createAccount(),
      createOffer({maxRedemptionsPerUser: 2}),
    ]);
    const app = await renderApp({path: `offers/${offer.id}`, account});
    app.network.setFault('redeem', 'lost-response');
    app.network.setFault('listRedemptions', 'server-error');
    await pressControl('Redeem');
    await screen.findByRole('alert');
    app.network.setFault('redeem', null);

    await pressControl('Redeem');

    await screen.findByRole('img', {name: 'QR code'});
    expect(await account.call('listRedemptions', {})).toMatchObject({
      totalCount: 1,
    });
  });
});
