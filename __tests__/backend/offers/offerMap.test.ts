import {
  AUSTRIA_BOUNDS,
  type Bounds,
  type ClusterMarker,
  type OfferMarker,
} from '@zuckerl/contracts';
import {buildBranch} from '../../support/builders';
import {createTestBackend, type TestBackend} from '../../support/testBackend';
import {listTitles} from './listTitles';

const GRAZ_BOUNDS = {north: 47.12, south: 47.02, east: 15.5, west: 15.38};
const LEND = {lat: 47.0745, lng: 15.4302};
const LIEBENAU = {lat: 47.04, lng: 15.47};
const LINZ = {lat: 48.3, lng: 14.29};

async function listMarkers(
  backend: TestBackend,
  bounds: Bounds,
  query?: string,
): Promise<OfferMarker[]> {
  const {markers = []} = await backend.call('listOffers', {
    cityId: 'wien',
    bounds,
    query,
  });
  return markers;
}

describe('listOffers with bounds', () => {
  it('lists no clustered offer for itemScope pins', async () => {
    const backend = createTestBackend();
    await backend.createOffer({
      branches: [buildBranch(LEND), buildBranch(LEND)],
    });
    const {id} = await backend.createOffer({branches: [buildBranch(LIEBENAU)]});

    const {items, markers} = await backend.call('listOffers', {
      cityId: 'graz',
      bounds: GRAZ_BOUNDS,
      itemScope: 'pins',
    });

    expect(items).toMatchObject([{id}]);
    expect(markers).toHaveLength(2);
  });

  it("returns a pin with the card's fields for a branch inside the bounds, whatever the city", async () => {
    const backend = createTestBackend();
    const {id, partnerName, title, discountText, category, imageUrl} =
      await backend.createOffer({
        branches: [buildBranch(LEND), buildBranch(LINZ)],
      });

    expect(await listMarkers(backend, GRAZ_BOUNDS)).toEqual([
      {
        id: expect.any(String),
        ...LEND,
        branchCount: 1,
        offerId: id,
        partnerName,
        title,
        discountText,
        category,
        imageUrl,
      },
    ]);
  });

  it('omits online offers and offers without a branch inside the bounds', async () => {
    const backend = createTestBackend();
    await backend.createOffer({
      kind: 'online',
      onlineUrl: 'https://shop.invalid',
    });
    await backend.createOffer({
      branches: [buildBranch(LINZ), buildBranch({lat: 46.7, lng: 16})],
    });

    expect(await listTitles(backend, {bounds: GRAZ_BOUNDS})).toEqual([]);
  });

  it('takes nearestBranch from inside the bounds', async () => {
    const backend = createTestBackend();
    await backend.createOffer({
      branches: [buildBranch(LINZ), buildBranch(LEND)],
    });

    const {items} = await backend.call('listOffers', {
      cityId: 'linz',
      bounds: GRAZ_BOUNDS,
    });

    expect(items).toMatchObject([{nearestBranch: LEND, branchCount: 2}]);
  });

  it('applies the query to the markers', async () => {
    const backend = createTestBackend();
    await backend.createOffer({title: 'Pizza'});
    await backend.createOffer({title: 'Kino'});

    expect(await listMarkers(backend, GRAZ_BOUNDS, 'kino')).toMatchObject([
      {title: 'Kino', branchCount: 1},
    ]);
  });

  it('splits a cluster into pins at its own bounds', async () => {
    const backend = createTestBackend();
    await backend.createOffer({
      branches: [buildBranch(LEND), buildBranch(LIEBENAU)],
    });
    const [cluster] = await listMarkers(backend, AUSTRIA_BOUNDS);

    const markers = await listMarkers(
      backend,
      (cluster as ClusterMarker).bounds,
    );

    expect(markers).toMatchObject([{branchCount: 1}, {branchCount: 1}]);
  });

  it("lists exactly the ten offers at one coordinate for their cluster's bounds", async () => {
    const backend = createTestBackend();
    const {partnerId} = await backend.createOffer({
      branches: [buildBranch(LIEBENAU)],
    });
    const titles = Array.from({length: 10}, (_, index) => `Mall ${index}`);
    for (const title of titles) {
      await backend.createOffer({
        partnerId,
        title,
        branches: [buildBranch(LEND)],
      });
    }
    const markers = await listMarkers(backend, GRAZ_BOUNDS);

    const {bounds} = markers.find(
      marker => marker.branchCount === 10,
    ) as ClusterMarker;

    expect((await listTitles(backend, {bounds})).sort()).toEqual(titles);
  });

  it('keeps the ids of pins and clusters when the map is panned', async () => {
    const backend = createTestBackend();
    await backend.createOffer({
      branches: [buildBranch(LEND), buildBranch(LEND), buildBranch(LIEBENAU)],
    });

    const markers = await listMarkers(backend, GRAZ_BOUNDS);
    const pannedMarkers = await listMarkers(backend, {
      ...GRAZ_BOUNDS,
      east: 15.52,
      west: 15.4,
    });

    expect(markers).toHaveLength(2);
    expect(pannedMarkers).toEqual(markers);
  });
});
