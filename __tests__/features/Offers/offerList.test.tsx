import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DISTANT_PAST} from '../../support/builders';
import {createOffer} from '../../support/emulatorBackend';
import {
  createSearchWord,
  getHeartName,
  refreshOfferList,
  searchOffers,
} from '../../support/offerControls';
import {
  listRequests,
  pressControl,
  renderApp,
  typeText,
} from '../../support/renderApp';
import {createTestPhone} from '../../support/testPhone';
import {buildOfferSummary, createPhoneWithOfferList} from './offerFixtures';

const SEARCH_LABEL = 'Search offers or partners';
const PIZZA = buildOfferSummary({id: 'pizza', title: 'Pizza'});
const KEBAB = buildOfferSummary({id: 'kebab', title: 'Kebab'});

describe('the offer filters', () => {
  it('send one search for several keystrokes', async () => {
    const phone = await renderApp({path: 'offers'});
    const input = await screen.findByLabelText(SEARCH_LABEL);

    await act(async () =>
      ['p', 'pi', 'piz'].forEach(text => fireEvent.changeText(input, text)),
    );

    await waitFor(() =>
      expect(
        listRequests(phone, 'listOffers')
          .map(request => request.query)
          .filter(Boolean),
      ).toEqual(['piz']),
    );
  });

  it.each([
    ['Cinema', {category: 'cinema'}],
    ['Online', {kind: 'online', onlineUrl: 'https://shop.invalid'}],
  ] as const)(
    'narrow the list and its count with "%s"',
    async (filterName, fields) => {
      const partnerName = createSearchWord();
      const otherOffer = await createOffer({partnerName});
      const expectedOffer = await createOffer({
        partnerId: otherOffer.partnerId,
        ...fields,
      });
      await renderApp({path: 'offers'});
      await searchOffers(partnerName);
      await screen.findByText('2 offers in Graz');

      await pressControl(filterName, 'radio');

      await screen.findByText('1 offer in Graz');
      expect(await screen.findByText(expectedOffer.title)).toBeOnTheScreen();
      expect(screen.queryByText(otherOffer.title)).not.toBeOnTheScreen();
    },
  );

  it('are reset from the message of a search without matches', async () => {
    const offer = await createOffer();
    await renderApp({path: 'offers'});
    await searchOffers(createSearchWord());

    await pressControl('Show all offers');

    expect(await screen.findByText(offer.title)).toBeOnTheScreen();
    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});

describe('the offer list', () => {
  it('appends the next page at its end', async () => {
    const phone = createTestPhone();
    phone.network.setResponse('listOffers', {
      items: [PIZZA],
      nextCursor: '30',
      totalCount: 2,
    });
    await renderApp({phone, path: 'offers'});
    const firstTitle = await screen.findByText('Pizza');
    phone.network.setResponse('listOffers', {
      items: [KEBAB],
      nextCursor: null,
      totalCount: 2,
    });

    await waitFor(() => {
      fireEvent(firstTitle, 'endReached');
      expect(screen.getAllByText(/^(Pizza|Kebab)$/)).toHaveLength(2);
    });
    expect(listRequests(phone, 'listOffers').at(-1)).toMatchObject({
      cursor: '30',
    });
  });

  it('shows a new offer after pull-to-refresh', async () => {
    const oldOffer = await createOffer();
    await renderApp({path: 'offers'});
    await screen.findByText(oldOffer.title);
    const newOffer = await createOffer();

    await refreshOfferList();

    expect(await screen.findByText(newOffer.title)).toBeOnTheScreen();
  });

  it('neither shows nor counts an offer that has expired since it was loaded', async () => {
    const phone = createPhoneWithOfferList([
      PIZZA,
      {...KEBAB, expiresAt: DISTANT_PAST},
    ]);

    await renderApp({phone, path: 'offers'});

    await screen.findByText('Pizza');
    expect(screen.getByText('1 offer in Graz')).toBeVisible();
    expect(screen.queryByText('Kebab')).not.toBeOnTheScreen();
  });

  it('tags an offer in early access', async () => {
    const phone = createPhoneWithOfferList([{...PIZZA, isEarlyAccess: true}]);

    await renderApp({phone, path: 'offers'});

    expect(await screen.findByText('Early access')).toBeOnTheScreen();
  });
});

describe.each([
  ['the list', 'offers'],
  ['the carousel on Home', ''],
])('%s', (_name, path) => {
  it('says when the city has no offers', async () => {
    await renderApp({phone: createPhoneWithOfferList([]), path});

    expect(await screen.findByText('No offers in Graz yet')).toBeVisible();
  });

  it('loads with "Retry" after a server error', async () => {
    const phone = createPhoneWithOfferList([PIZZA]);
    phone.network.setFault('listOffers', 'server-error');
    await renderApp({phone, path});
    await screen.findByText('That didn’t load');
    phone.network.setFault('listOffers', null);

    await pressControl('Retry');

    expect(await screen.findByText('Pizza')).toBeOnTheScreen();
  });
});

// React gives an element a new props object each time that its parent renders.
describe('an unrelated row', () => {
  it.each([
    ['a keystroke', () => typeText(SEARCH_LABEL, ' ')],
    ['a heart', () => pressControl(getHeartName(PIZZA), 'switch')],
  ])('does not render again for %s', async (_name, performAction) => {
    await renderApp({
      phone: createPhoneWithOfferList([PIZZA, KEBAB]),
      path: 'offers',
    });
    const {props: initialProps} = await screen.findByText('Kebab');

    await performAction();

    expect(screen.getByText('Kebab').props).toBe(initialProps);
  });
});
