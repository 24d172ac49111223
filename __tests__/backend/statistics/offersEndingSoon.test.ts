import {createServerContext} from '../../../backend/src/core/serverContext';
import {loadOffersEndingSoon} from '../../../backend/src/statistics/offersEndingSoon';
import {createTestBackend, type TestBackend} from '../../support/testBackend';
import {countReads} from '../support/countReads';

describe('a repeated loadOffersEndingSoon', () => {
  let backend: TestBackend;

  beforeEach(() => {
    backend = createTestBackend();
  });

  async function loadOfferIds(): Promise<string[]> {
    const offers = await loadOffersEndingSoon(createServerContext(backend));
    return offers.map(({id}) => id);
  }

  it('reads one document while nothing changed', async () => {
    await backend.createOffer({validTo: '2027-06-16'});
    await loadOfferIds();

    expect(await countReads(loadOfferIds)).toBe(1);
  });

  it('drops an offer that an editor extended', async () => {
    const offer = await backend.createOffer({validTo: '2027-06-16'});
    await loadOfferIds();

    await backend.saveContent('offers', {...offer, validTo: '2027-12-31'});

    expect(await loadOfferIds()).toEqual([]);
  });

  it('drops an offer at the midnight after its last day', async () => {
    await backend.createOffer({validTo: '2027-06-15'});
    await loadOfferIds();

    backend.setCurrentTime('2027-06-16T00:00+02:00');

    expect(await loadOfferIds()).toEqual([]);
  });

  it('adds a scheduled offer at its publishedAt', async () => {
    const publishedAt = '2027-06-15T11:00:00.000Z';
    const {id} = await backend.createOffer({
      validTo: '2027-06-16',
      publishedAt,
    });
    await loadOfferIds();

    backend.setCurrentTime(publishedAt);

    expect(await loadOfferIds()).toEqual([id]);
  });
});
