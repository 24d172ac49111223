import {screen} from '@testing-library/react-native';
import {buildBranch} from '../support/builders';
import {createOffer} from '../support/emulatorBackend';
import {
  createPhoneWithLocation,
  createSearchWord,
  getMapCenter,
  getMapProps,
  getPinName,
  openMap,
  searchOffers,
} from '../support/offerControls';
import {listRequests, renderApp} from '../support/renderApp';

describe('the map with location denied', () => {
  it('is centred on the chosen city and loads the pins of the visible area', async () => {
    const offer = await createOffer({
      partnerName: createSearchWord(),
      cityIds: ['linz'],
      branches: [buildBranch({city: 'Linz', lat: 48.3, lng: 14.29})],
    });
    const phone = createPhoneWithLocation('denied');
    await renderApp({phone, path: 'offers', preferences: {cityId: 'linz'}});
    await searchOffers(offer.partnerName);

    await openMap();

    expect(getMapCenter()).toEqual({lat: 48.306, lng: 14.286});
    expect(await screen.findByLabelText(getPinName(offer))).toBeVisible();
    expect(listRequests(phone, 'listOffers').at(-1)).toMatchObject({
      bounds: getMapProps().targetBounds,
    });
  });
});
