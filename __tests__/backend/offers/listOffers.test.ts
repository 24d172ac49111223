import {buildBranch} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {countReads} from '../support/countReads';
import {listTitles} from './listTitles';

describe('listOffers', () => {
  it('returns an empty page for a project without offers', async () => {
    await expect(
      createTestBackend().call('listOffers', {cityId: 'graz'}),
    ).resolves.toEqual({items: [], nextCursor: null, totalCount: 0});
  });

  it("lists the city's and the nationwide offers", async () => {
    const backend = createTestBackend();
    await backend.createOffer({title: 'Graz', cityIds: ['wien', 'graz']});
    await backend.createOffer({title: 'Linz', cityIds: ['linz']});
    await backend.createOffer({title: 'Nationwide', cityIds: []});

    expect((await listTitles(backend)).sort()).toEqual(['Graz', 'Nationwide']);
  });

  it.each([{category: 'fashion'}, {kind: 'online'}] as const)(
    'filters by %j',
    async filter => {
      const backend = createTestBackend();
      await backend.createOffer({category: 'food', kind: 'in_store'});
      await backend.createOffer({
        title: 'Shop',
        category: 'fashion',
        kind: 'online',
        onlineUrl: 'https://shop.invalid',
      });

      expect(await listTitles(backend, filter)).toEqual(['Shop']);
    },
  );

  it('lists the offers in offerIds whatever their city', async () => {
    const backend = createTestBackend();
    await backend.createOffer();
    const {id} = await backend.createOffer({title: 'Linz', cityIds: ['linz']});

    expect(await listTitles(backend, {offerIds: [id, 'unknown']})).toEqual([
      'Linz',
    ]);
  });

  it('lists nothing for empty offerIds', async () => {
    const backend = createTestBackend();
    await backend.createOffer();

    expect(await listTitles(backend, {offerIds: []})).toEqual([]);
  });

  it.each([
    ['partner', 'baeckerei'],
    ['title', 'ticket'],
    ['discount text', 'piza'],
    ['branch address', 'sporgasse 8010'],
  ])('searches the %s', async (_field, query) => {
    const backend = createTestBackend();
    await backend.createOffer();
    await backend.createOffer({
      partnerName: 'Bäckerei Kern',
      title: 'Kinoticket',
      discountText: 'Pizza gratis',
      branches: [buildBranch({street: 'Sporgasse 3', postcode: '8010'})],
    });

    expect(await listTitles(backend, {query})).toEqual(['Kinoticket']);
  });

  it('matches similar spellings when only a draft matches as typed', async () => {
    const backend = createTestBackend();
    await backend.createOffer({title: 'Piza', publishedAt: null});
    await backend.createOffer({title: 'Pizza'});

    expect(await listTitles(backend, {query: 'piza'})).toEqual(['Pizza']);
  });

  it('searches the new text of an edited offer instead of the old', async () => {
    const backend = createTestBackend();
    const offer = await backend.createOffer({title: 'Pizza'});
    await listTitles(backend, {query: 'piza'});

    await backend.saveContent('offers', {...offer, title: 'Burger'});

    expect(await listTitles(backend, {query: 'pizza'})).toEqual([]);
    expect(await listTitles(backend, {query: 'burgr'})).toEqual(['Burger']);
  });

  it('returns each of 31 offers once over two pages', async () => {
    const backend = createTestBackend();
    const {partnerId} = await backend.createOffer();
    for (let index = 0; index < 30; index++) {
      await backend.createOffer({partnerId});
    }

    const firstPage = await backend.call('listOffers', {cityId: 'graz'});
    const secondPage = await backend.call('listOffers', {
      cityId: 'graz',
      cursor: firstPage.nextCursor ?? undefined,
    });

    const offerIds = [...firstPage.items, ...secondPage.items].map(
      ({id}) => id,
    );
    expect(firstPage.items).toHaveLength(30);
    expect(secondPage).toMatchObject({
      items: [{}],
      nextCursor: null,
      totalCount: 31,
    });
    expect(new Set(offerIds).size).toBe(31);
  });

  it('summarises an offer without its branches and storage fields', async () => {
    const backend = createTestBackend();
    const {branches, ...fields} = await backend.createOffer({
      validTo: '2027-06-30',
    });

    const {items} = await backend.call('listOffers', {cityId: 'graz'});

    expect(items).toEqual([
      {
        ...fields,
        nearestBranch: branches[0],
        branchCount: 1,
        expiresAt: '2027-06-30T22:00:00.000Z',
        isEarlyAccess: false,
      },
    ]);
  });

  it('cuts long conditions without splitting an emoji', async () => {
    const backend = createTestBackend();
    await backend.createOffer({conditions: `a${'🍕'.repeat(9_000)}`});

    const {items} = await backend.call('listOffers', {cityId: 'graz'});

    expect(items[0]?.conditions).toBe(`a${'🍕'.repeat(99)}…`);
  });

  it('reads one document for a signed-in user on a warm instance', async () => {
    const backend = createTestBackend();
    const user = await backend.createUser();
    await backend.createOffer();
    await listTitles(backend);

    expect(await countReads(() => listTitles(backend, {}, user))).toBe(1);
  });

  it.each([
    ['query', {query: 'x'.repeat(101)}],
    ['cursor', {cursor: 'next'}],
    ['cityId', {cityId: 'graz/1'}],
    ['bounds.north', {bounds: {north: 46, south: 47, east: 16, west: 15}}],
    ['userCoordinates.lng', {userCoordinates: {lat: 47}}],
  ])('rejects an invalid %s with invalid-request', async (field, request) => {
    await expect(
      createTestBackend().callUnchecked('listOffers', {
        cityId: 'graz',
        ...request,
      }),
    ).rejects.toMatchObject(buildRefusal('invalid-request', {field}));
  });
});
