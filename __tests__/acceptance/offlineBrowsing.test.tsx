import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {QUERY_CACHE_STORAGE_KEY} from '@/store/queryCache';
import {createAccount, createOffer} from '../support/emulatorBackend';
import {
  getCardName,
  openMap,
  panMap,
  refreshOfferList,
} from '../support/offerControls';
import {
  listRequests,
  pressControl,
  renderApp,
  restartApp,
  setConnected,
  waitUntilCached,
} from '../support/renderApp';

const MAP_SEARCH_COUNT = 200;

async function waitUntilCacheIsStored(sinceTime: number): Promise<void> {
  await waitFor(async () => {
    const storedText = await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY);
    expect(JSON.parse(storedText ?? '{}').timestamp).toBeGreaterThanOrEqual(
      sinceTime,
    );
  });
}

describe('offline browsing', () => {
  it('shows the cached list with the Offline banner, and disables Redeem', async () => {
    const account = await createAccount();
    const offer = await createOffer();
    const phone = await renderApp({account, path: 'offers'});
    await screen.findByText(offer.title);
    await pressControl('Profile', 'tab');

    await setConnected(phone, false);
    await pressControl('Offers', 'tab');

    expect(await screen.findByText('Offline')).toBeVisible();
    await pressControl(getCardName(offer));
    expect(await screen.findByRole('button', {name: 'Redeem'})).toBeDisabled();
  });

  it('keeps the list through a failed refetch and two offline restarts', async () => {
    const offer = await createOffer();
    const phone = await renderApp({path: 'offers'});
    await waitUntilCached(offer.title);
    phone.network.setFault('all', 'timeout');
    const refetchTime = Date.now();
    await refreshOfferList();
    await screen.findByText('Offline');
    await waitUntilCacheIsStored(refetchTime);
    await setConnected(phone, false);

    const restartTime = Date.now();
    await restartApp(phone, 'offers');
    await screen.findByText(offer.title);
    await refreshOfferList();
    await waitUntilCacheIsStored(restartTime);
    await restartApp(phone, 'offers');

    expect(await screen.findByText(offer.title)).toBeOnTheScreen();
  });

  it('keeps the list through 200 map searches', async () => {
    const offer = await createOffer();
    const phone = await renderApp({path: 'offers'});
    await waitUntilCached(offer.title);
    phone.network.setResponse('listOffers', {
      items: [],
      nextCursor: null,
      totalCount: 0,
      markers: [],
    });
    await openMap();

    let lastSearchTime = 0;
    for (let searchIndex = 0; searchIndex < MAP_SEARCH_COUNT; searchIndex++) {
      lastSearchTime = Date.now();
      await panMap({lat: 47.5, lng: 12 + searchIndex / 100});
      // A query by role, polled at the default interval, is too slow for this many rounds.
      fireEvent.press(
        await screen.findByLabelText('Search this area', {}, {interval: 1}),
      );
    }
    await waitFor(() =>
      expect(listRequests(phone, 'listOffers').length).toBeGreaterThan(
        MAP_SEARCH_COUNT,
      ),
    );
    await waitUntilCacheIsStored(lastSearchTime);
    await setConnected(phone, false);
    await restartApp(phone, 'offers');

    expect(await screen.findByText(offer.title)).toBeOnTheScreen();
    expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).not.toContain(
      'bounds',
    );
  });
});
