import {buildBranch, buildCity} from '../../support/builders';
import {createTestBackend, type TestBackend} from '../../support/testBackend';
import {listTitles} from './listTitles';

const GRAZ = {lat: 47.07, lng: 15.44};
const LINZ = {lat: 48.3, lng: 14.29};
const VIENNA = {lat: 48.21, lng: 16.37};

describe('the order of listOffers', () => {
  async function createBackendWithOffers(): Promise<TestBackend> {
    const backend = createTestBackend();
    await backend.createOffer({
      title: 'Reis in Graz',
      publishedAt: '2027-01-01T00:00:00Z',
      branches: [buildBranch(GRAZ)],
    });
    await backend.createOffer({
      title: 'Eis in Linz',
      publishedAt: '2027-02-01T00:00:00Z',
      branches: [buildBranch(LINZ)],
    });
    await backend.createOffer({
      title: 'Eistee online',
      publishedAt: '2027-03-01T00:00:00Z',
      kind: 'online',
      onlineUrl: 'https://shop.invalid',
    });
    return backend;
  }

  it.each([
    {
      order: 'newest first by default',
      request: {},
      expectedTitles: ['Eistee online', 'Eis in Linz', 'Reis in Graz'],
    },
    {
      order: 'nearest first and online last for userCoordinates',
      request: {userCoordinates: GRAZ},
      expectedTitles: ['Reis in Graz', 'Eis in Linz', 'Eistee online'],
    },
    {
      order: 'by relevance for a query',
      request: {userCoordinates: GRAZ, query: 'eis'},
      expectedTitles: ['Eis in Linz', 'Eistee online', 'Reis in Graz'],
    },
    {
      order: 'newest first for sortOrder newest',
      request: {
        userCoordinates: GRAZ,
        query: 'eis',
        sortOrder: 'newest' as const,
      },
      expectedTitles: ['Eistee online', 'Eis in Linz', 'Reis in Graz'],
    },
  ])('is $order', async ({request, expectedTitles}) => {
    const backend = await createBackendWithOffers();

    expect(await listTitles(backend, request)).toEqual(expectedTitles);
  });
});

describe('nearestBranch', () => {
  const branches = [VIENNA, GRAZ, LINZ].map(coordinates =>
    buildBranch(coordinates),
  );

  it.each([
    {origin: 'the city', request: {cityId: 'graz'}, expectedCoordinates: GRAZ},
    {
      origin: 'userCoordinates',
      request: {cityId: 'graz', userCoordinates: LINZ},
      expectedCoordinates: LINZ,
    },
    {
      origin: 'a city that an editor added',
      request: {cityId: 'urfahr'},
      expectedCoordinates: LINZ,
    },
  ])(
    'is the branch nearest to $origin',
    async ({request, expectedCoordinates}) => {
      const backend = createTestBackend();
      await backend.saveContent('cities', buildCity({id: 'urfahr', ...LINZ}));
      await backend.createOffer({cityIds: [], branches});

      const {items} = await backend.call('listOffers', request);

      expect(items).toMatchObject([{nearestBranch: expectedCoordinates}]);
    },
  );
});
