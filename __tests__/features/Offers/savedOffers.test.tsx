import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {LIMITS} from '@zuckerl/contracts';
import {createOffer} from '../../support/emulatorBackend';
import {
  getCardName,
  getHeartName,
  searchOffers,
} from '../../support/offerControls';
import {
  pressControl,
  renderApp,
  restartApp,
  setConnected,
} from '../../support/renderApp';
import {
  buildOfferSummary,
  SAVED_OFFERS_STORAGE_KEY,
  storeSavedOffers,
} from './offerFixtures';

describe('saved offers', () => {
  it('keep a guest’s search result readable after an offline restart', async () => {
    const phone = await renderApp({path: 'offers'});
    await screen.findByText(/^\d+ offers? in Graz$/);
    const offer = await createOffer();
    await searchOffers(offer.title);
    await pressControl(getHeartName(offer), 'switch');
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(SAVED_OFFERS_STORAGE_KEY)).toContain(
        offer.id,
      ),
    );
    await setConnected(phone, false);

    await restartApp(phone, 'saved-offers');
    await pressControl(getCardName(offer));

    expect(await screen.findByText(offer.conditions)).toBeVisible();
  });

  it('show the empty state after the last one is removed', async () => {
    const {id, title} = await createOffer();
    await storeSavedOffers([buildOfferSummary({id, title})]);
    await renderApp({path: 'saved-offers'});

    await pressControl(getHeartName({title}), 'switch');

    expect(await screen.findByText('Nothing saved yet')).toBeVisible();
  });

  it('show an editor’s later change', async () => {
    const offer = await createOffer();
    await storeSavedOffers([
      buildOfferSummary({id: offer.id, title: 'Old title'}),
    ]);

    await renderApp({path: 'saved-offers'});

    expect(await screen.findByText(offer.title)).toBeOnTheScreen();
  });

  it('are counted in Profile without those that were taken down', async () => {
    const {id} = await createOffer();
    await storeSavedOffers([
      buildOfferSummary({id}),
      buildOfferSummary({id: 'taken-down'}),
    ]);

    await renderApp({path: 'profile'});

    expect(await screen.findByLabelText(/^Saved offers\W+1$/)).toBeVisible();
  });

  it('refuse a further offer at the limit with a message', async () => {
    await storeSavedOffers(
      Array.from({length: LIMITS.savedOfferCount}, (_value, index) =>
        buildOfferSummary({id: `offer-${index}`}),
      ),
    );
    const offer = await createOffer();
    const phone = await renderApp({path: `offers/${offer.id}`});

    await pressControl(getHeartName(offer), 'switch');

    expect(phone.showSnackbar).toHaveBeenCalledWith(
      'You can save up to 200 offers. Remove one to make room.',
    );
    expect(screen.getByLabelText(getHeartName(offer))).not.toBeChecked();
  });
});
