import {screen, waitFor} from '@testing-library/react-native';
import {buildBranch, DISTANT_PAST} from '../../support/builders';
import {createAccount, createOffer} from '../../support/emulatorBackend';
import {
  createPhoneWithLocation,
  getCardName,
} from '../../support/offerControls';
import {
  pressControl,
  renderApp,
  setConnected,
  typeText,
} from '../../support/renderApp';
import {createTestPhone} from '../../support/testPhone';
import {buildOfferSummary, storeSavedOffers} from './offerFixtures';

const ONLINE_FIELDS = {
  kind: 'online' as const,
  onlineUrl: 'https://shop.invalid/sale',
  onlineCode: 'ZUCKERL20',
  branches: [],
};

describe('an in-store offer', () => {
  it('shows its validity, conditions, redemption counts and branch', async () => {
    const offer = await createOffer({
      validFrom: '2020-10-01',
      validTo: '2090-11-30',
      conditions: 'Dine-in only.',
      maxRedemptionsPerUser: 2,
    });
    const account = await createAccount();
    const partner = await createAccount({
      role: 'partner',
      partnerId: offer.partnerId,
    });
    const {code} = await account.call('redeem', {offerId: offer.id});
    await partner.call('scanRedemption', {code});

    await renderApp({account, path: `offers/${offer.id}`});

    expect(await screen.findByText('1 so far · You: 1 of 2')).toBeVisible();
    expect(screen.getByText('1 Oct 2020 – 30 Nov 2090')).toBeVisible();
    expect(screen.getByText('Dine-in only.')).toBeVisible();
    expect(screen.getByText('Lendplatz 14, 8020 Graz')).toBeVisible();
  });

  it('opens directions to a branch', async () => {
    const destination = {name: 'Lend', lat: 47.07, lng: 15.43};
    const offer = await createOffer({branches: [buildBranch(destination)]});
    const phone = await renderApp({path: `offers/${offer.id}`});

    await pressControl('Directions to Lend');

    expect(phone.openDirections).toHaveBeenCalledWith(destination);
  });

  it('says when no app can show directions', async () => {
    const phone = await renderApp({path: `offers/${(await createOffer()).id}`});
    phone.openDirections.mockRejectedValue(new Error('No activity found'));

    await pressControl('Directions to Lend');

    expect(phone.showSnackbar).toHaveBeenCalledWith(
      'No maps app found on this phone.',
    );
  });

  it('is shared with its link', async () => {
    const offer = await createOffer();
    const phone = await renderApp({path: `offers/${offer.id}`});

    await pressControl('Share');

    expect(phone.shareText).toHaveBeenCalledWith(
      expect.stringContaining(
        `2 for 1 at Forno: ${offer.title}\nzuckerl://offers/${offer.id}`,
      ),
    );
  });
});

describe('the branches', () => {
  const THOUSAND_BRANCHES = Array.from({length: 1000}, (_value, index) =>
    buildBranch({name: `Filiale ${index}`, lat: 47.1 + index / 1000}),
  );

  it('start with the one nearest to the user', async () => {
    const offer = await createOffer({
      branches: [
        buildBranch({name: 'Far', lat: 47.067, lng: 15.45}),
        buildBranch({name: 'Near', lat: 47.072, lng: 15.433}),
      ],
    });

    await renderApp({
      phone: createPhoneWithLocation('granted'),
      path: `offers/${offer.id}`,
    });

    await waitFor(() =>
      expect(screen.getAllByText(/^(Near|Far)$/)[0]).toHaveTextContent('Near'),
    );
  });

  it('mount only the visible rows of 1,000', async () => {
    const offer = await createOffer({branches: THOUSAND_BRANCHES});
    await renderApp({path: `offers/${offer.id}`});

    await pressControl('All 1,000 branches');

    await screen.findByText('Filiale 5');
    expect(screen.getAllByText(/^Filiale/).length).toBeLessThan(50);
  });

  it('are searched by address', async () => {
    const offer = await createOffer({
      branches: [
        buildBranch({name: 'Lend'}),
        buildBranch({name: 'Bahnhof', city: 'Wörgl'}),
      ],
    });
    await renderApp({path: `offers/${offer.id}/branches`});
    await screen.findByText('Lend');

    await typeText('Search by town or street', 'woergl');

    await waitFor(() =>
      expect(screen.queryByText('Lend')).not.toBeOnTheScreen(),
    );
    expect(await screen.findByText('Bahnhof')).toBeOnTheScreen();
  });
});

describe('an online offer', () => {
  it('opens the shop for a guest', async () => {
    const offer = await createOffer(ONLINE_FIELDS);
    const phone = await renderApp({path: `offers/${offer.id}`});

    await pressControl('Open shop');

    expect(phone.openBrowser).toHaveBeenCalledWith('https://shop.invalid/sale');
  });

  it('copies its code', async () => {
    const offer = await createOffer(ONLINE_FIELDS);
    const phone = await renderApp({path: `offers/${offer.id}`});

    await pressControl('Copy code');

    expect(phone.copyText).toHaveBeenCalledWith('ZUCKERL20');
    expect(phone.showSnackbar).toHaveBeenCalledWith('Code copied');
  });
});

describe('an offer that cannot be loaded', () => {
  it('opens offline from its list item', async () => {
    const offer = await createOffer();
    const phone = await renderApp({path: 'offers'});
    await screen.findByText(offer.title);
    await setConnected(phone, false);

    await pressControl(getCardName(offer));

    expect(await screen.findByText('Lendplatz 14, 8020 Graz')).toBeVisible();
  });

  it('loads its full conditions with "Retry" after a server error', async () => {
    const offer = await createOffer({conditions: 'x'.repeat(300)});
    const phone = await renderApp({path: 'offers'});
    phone.network.setFault('getOffer', 'server-error');
    await pressControl(getCardName(offer));
    await screen.findByText('Some details didn’t load.');
    phone.network.setFault('getOffer', null);

    await pressControl('Retry');

    expect(await screen.findByText(offer.conditions)).toBeVisible();
  });

  it('is no longer available when the server does not find it, despite a saved copy', async () => {
    const offer = buildOfferSummary();
    await storeSavedOffers([offer]);

    await renderApp({path: `offers/${offer.id}`});

    expect(await screen.findByText('No longer available')).toBeVisible();
  });

  it('leads to Home when it is no longer available', async () => {
    await renderApp({path: 'offers/missing'});

    await pressControl('See what’s new');

    expect(await screen.findByText('New in your city')).toBeVisible();
  });

  it('is no longer available offline once its copy has expired', async () => {
    const offer = buildOfferSummary({expiresAt: DISTANT_PAST});
    await storeSavedOffers([offer]);
    const phone = createTestPhone();
    phone.network.setConnected(false);

    await renderApp({phone, path: `offers/${offer.id}`});

    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});
