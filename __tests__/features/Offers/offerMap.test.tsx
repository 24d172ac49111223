import {act, screen} from '@testing-library/react-native';
import type {Coordinates, Offer} from '@zuckerl/contracts';
import {buildBranch} from '../../support/builders';
import {createOffer} from '../../support/emulatorBackend';
import {
  buildBounds,
  createPhoneWithLocation,
  createSearchWord,
  getCardName,
  getHeartName,
  getMapProps,
  getPinName,
  openMap,
  panMap,
  searchOffers,
} from '../../support/offerControls';
import {
  listRequests,
  pressControl,
  renderApp,
  setConnected,
  type RunningApp,
} from '../../support/renderApp';

const LEND = {lat: 47.0745, lng: 15.4302};
const VIENNA = {lat: 48.2, lng: 16.37};

function createOfferAt(...positions: Coordinates[]): Promise<Offer> {
  return createOffer({
    partnerName: createSearchWord(),
    branches: positions.map(position => buildBranch(position)),
  });
}

/** Opens the map of Graz, filtered to the partner of `offer`. */
async function renderMap(offer: Offer): Promise<RunningApp> {
  const phone = await renderApp({
    phone: createPhoneWithLocation('denied'),
    path: 'offers',
  });
  await searchOffers(offer.partnerName);
  await openMap();
  return phone;
}

describe('a pin', () => {
  it('opens a card that leads to the offer', async () => {
    const offer = await createOfferAt(LEND);
    await renderMap(offer);

    await pressControl(getPinName(offer));
    await pressControl(getCardName(offer));

    expect(
      await screen.findByRole('heading', {name: offer.title}),
    ).toBeVisible();
  });

  it('has a card that saves the offer', async () => {
    const offer = await createOfferAt(LEND);
    await renderMap(offer);
    await pressControl(getPinName(offer));

    await pressControl(getHeartName(offer), 'switch');

    expect(screen.getByLabelText(getHeartName(offer))).toBeChecked();
  });

  it('at the edge moves the map until it is clear of the edge and its card', async () => {
    const offer = await createOfferAt(LEND);
    await renderMap(offer);
    await screen.findByLabelText(getPinName(offer));
    await panMap({lat: LEND.lat + 0.019, lng: LEND.lng + 0.019});

    await pressControl(getPinName(offer));

    const {north, south, east, west} = getMapProps().targetBounds;
    expect((LEND.lat - south) / (north - south)).toBeCloseTo(0.42);
    expect((LEND.lng - west) / (east - west)).toBeCloseTo(0.22);
  });

  it('in the middle leaves the map where it is', async () => {
    const offer = await createOfferAt(LEND);
    await renderMap(offer);
    await panMap(LEND);
    const {targetBounds} = getMapProps();

    await pressControl(getPinName(offer));

    expect(getMapProps().targetBounds).toBe(targetBounds);
  });

  it('is deselected by a press on the background', async () => {
    const offer = await createOfferAt(LEND);
    await renderMap(offer);
    await pressControl(getPinName(offer));
    await screen.findByText(offer.title);

    await act(async () => getMapProps().onBackgroundPress());

    expect(screen.queryByText(offer.title)).not.toBeOnTheScreen();
  });
});

describe('a cluster', () => {
  it('zooms in until its branches are pins', async () => {
    const offer = await createOfferAt(LEND, {...LEND, lat: 47.0755});
    await renderMap(offer);

    await pressControl('2 places with offers');

    expect(await screen.findAllByLabelText(getPinName(offer))).toHaveLength(2);
  });

  it('shows a card for each of ten offers at one coordinate', async () => {
    const firstOffer = await createOfferAt(LEND);
    const offers = [firstOffer];
    while (offers.length < 10) {
      offers.push(
        await createOffer({
          partnerId: firstOffer.partnerId,
          branches: [buildBranch(LEND)],
        }),
      );
    }
    await renderMap(firstOffer);

    await pressControl('10 places with offers');

    for (const offer of offers) {
      expect(await screen.findByLabelText(getCardName(offer))).toBeEnabled();
    }
  });
});

describe('the map search', () => {
  it('sends the visible bounds and the text with "Search this area"', async () => {
    const offer = await createOfferAt(VIENNA);
    const phone = await renderMap(offer);
    await panMap(VIENNA);

    await pressControl('Search this area');

    expect(await screen.findByLabelText(getPinName(offer))).toBeVisible();
    expect(listRequests(phone, 'listOffers').at(-1)).toMatchObject({
      bounds: buildBounds(VIENNA),
      query: offer.partnerName,
    });
  });

  it('applies a new category to the visible area', async () => {
    const offer = await createOfferAt(VIENNA);
    await renderMap(offer);
    await panMap(VIENNA);

    await pressControl('Food', 'radio');

    expect(await screen.findByLabelText(getPinName(offer))).toBeVisible();
  });

  it('asks to zoom out when the area has no offers', async () => {
    await renderMap(await createOfferAt(VIENNA));

    expect(await screen.findByText('No offers here – zoom out')).toBeVisible();
  });

  it('can be retried after a server error', async () => {
    const offer = await createOfferAt(VIENNA);
    const phone = await renderMap(offer);
    await panMap(VIENNA);
    phone.network.setFault('listOffers', 'server-error');
    await pressControl('Search this area');
    await screen.findByText('That didn’t load – try again');
    phone.network.setFault('listOffers', null);

    await pressControl('That didn’t load – try again');

    expect(await screen.findByLabelText(getPinName(offer))).toBeVisible();
  });

  it('keeps its pins offline, and their offers open', async () => {
    const offer = await createOfferAt(LEND);
    const phone = await renderMap(offer);
    await screen.findByLabelText(getPinName(offer));
    await setConnected(phone, false);
    await screen.findByText('The map search needs a connection');

    await pressControl(getPinName(offer));
    await pressControl(getCardName(offer));

    expect(await screen.findByText(offer.conditions)).toBeVisible();
  });
});
