import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {buildBranch} from '../../support/builders';
import {createOffer} from '../../support/emulatorBackend';
import {
  createPhoneWithLocation,
  getCardName,
  getMapCenter,
  getMapProps,
  openMap,
  panMap,
  searchOffers,
} from '../../support/offerControls';
import {
  listRequests,
  pressControl,
  renderApp,
  setAppState,
  waitUntilCached,
} from '../../support/renderApp';

const ROUNDED_USER_COORDINATES = {lat: 47.071, lng: 15.433};
const LINZ_CENTER = {lat: 48.306, lng: 14.286};

describe('the offer list with location', () => {
  it('shows the distance to the nearest branch', async () => {
    const offer = await createOffer({
      branches: [
        buildBranch({lat: 47.068, lng: 15.445}),
        buildBranch({lat: 47.0741, lng: 15.433}),
      ],
    });
    await renderApp({
      phone: createPhoneWithLocation('granted'),
      path: 'offers',
    });

    await searchOffers(offer.title);

    expect(
      await screen.findByLabelText(`${offer.title}, 2 for 1, Forno, 350 m`),
    ).toBeOnTheScreen();
  });

  it('reloads with rounded coordinates once the system settings grant the permission', async () => {
    const phone = createPhoneWithLocation('denied');
    await renderApp({phone, path: 'offers'});
    await screen.findByText(/^\d+ offers? in Graz$/);

    phone.locationPermission.status = 'granted';
    await setAppState('active');

    await waitFor(() =>
      expect(listRequests(phone, 'listOffers').at(-1)?.userCoordinates).toEqual(
        ROUNDED_USER_COORDINATES,
      ),
    );
  });

  it('replaces a pending first request when the position arrives', async () => {
    const phone = createPhoneWithLocation('granted');
    phone.network.setFault('listOffers', 'no-response');

    await renderApp({phone, path: 'offers'});

    await waitFor(() =>
      expect(
        listRequests(phone, 'listOffers').map(
          request => request.userCoordinates,
        ),
      ).toEqual([undefined, ROUNDED_USER_COORDINATES]),
    );
  });

  it('never stores the coordinates', async () => {
    const offer = await createOffer({
      branches: [buildBranch({lat: 46.81, lng: 15.11})],
    });
    const phone = createPhoneWithLocation('granted');
    phone.getCoordinates.mockResolvedValue({lat: 46.8123, lng: 15.1123});
    await renderApp({phone, path: 'offers'});
    await screen.findByLabelText(`${offer.title}, 2 for 1, Forno, 250 m`);
    await pressControl(getCardName(offer));
    await waitUntilCached('getOffer');

    const storedEntries = await AsyncStorage.multiGet(
      await AsyncStorage.getAllKeys(),
    );

    expect(JSON.stringify(storedEntries)).not.toMatch(
      /userCoordinates|":46\.812/,
    );
  });
});

describe('the map with location', () => {
  it('asks for the permission and then centres on the user', async () => {
    const phone = await renderApp({path: 'offers'});
    expect(phone.locationPermission.promptCount).toBe(0);

    await openMap();

    await waitFor(() =>
      expect(getMapCenter()).toEqual(ROUNDED_USER_COORDINATES),
    );
    expect(phone.locationPermission.promptCount).toBe(1);
  });

  it('stays on the chosen city for a user abroad', async () => {
    const phone = createPhoneWithLocation('granted');
    phone.getCoordinates.mockResolvedValue({lat: 41.9, lng: 12.5});
    await renderApp({phone, path: 'offers', preferences: {cityId: 'linz'}});

    await openMap();

    await waitFor(() => expect(getMapProps().userCoordinates).toBeDefined());
    expect(getMapCenter()).toEqual(LINZ_CENTER);
  });

  it('is not moved by a position that arrives after the user has panned', async () => {
    const phone = createPhoneWithLocation('denied');
    await renderApp({phone, path: 'offers'});
    await openMap();
    const {targetBounds} = getMapProps();
    await panMap({lat: 48.2, lng: 16.37});

    phone.locationPermission.status = 'granted';
    await setAppState('active');

    await waitFor(() => expect(getMapProps().userCoordinates).toBeDefined());
    expect(getMapProps().targetBounds).toBe(targetBounds);
  });
});

describe('"Show my location"', () => {
  it('moves the map to the current position', async () => {
    const phone = createPhoneWithLocation('granted');
    await renderApp({phone, path: 'offers'});
    await openMap();
    await panMap({lat: 48.2, lng: 16.37});
    phone.getCoordinates.mockResolvedValue({lat: 47.1, lng: 15.4});

    await pressControl('Show my location');

    await waitFor(() => expect(getMapCenter()).toEqual({lat: 47.1, lng: 15.4}));
  });

  it('offers the system settings while the permission is denied', async () => {
    const phone = createPhoneWithLocation('denied');
    await renderApp({phone, path: 'offers'});
    await openMap();

    await pressControl('Show my location');

    await waitFor(() =>
      expect(phone.showSnackbar).toHaveBeenCalledWith(
        'Allow location access to see offers near you.',
        {label: 'Open settings', onPress: phone.openSystemSettings},
      ),
    );
  });

  it('says when the phone has no position', async () => {
    const phone = createPhoneWithLocation('granted');
    phone.getCoordinates.mockResolvedValue(null);
    await renderApp({phone, path: 'offers'});
    await openMap();

    await pressControl('Show my location');

    await waitFor(() =>
      expect(phone.showSnackbar).toHaveBeenCalledWith(
        'We can’t find you. Is location switched on?',
      ),
    );
  });
});
