import {AUSTRIA_BOUNDS} from '@zuckerl/contracts';
import {DISTANT_FUTURE} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {listTitles} from './listTitles';

describe.each([
  ['a draft', {publishedAt: null}],
  ['a scheduled offer', {publishedAt: DISTANT_FUTURE}],
  ['an archived offer', {isArchived: true}],
  ['an expired offer', {validTo: '2020-01-01'}],
  ['an offer that is not yet valid', {validFrom: '2098-01-01'}],
])('%s', (_description, overrides) => {
  it('is in no list, search, map or list of saved offers', async () => {
    const backend = createTestBackend();
    const {id, title} = await backend.createOffer(overrides);

    expect(await listTitles(backend)).toEqual([]);
    expect(await listTitles(backend, {query: title})).toEqual([]);
    expect(await listTitles(backend, {offerIds: [id]})).toEqual([]);
    expect(
      await backend.call('listOffers', {
        cityId: 'graz',
        bounds: AUSTRIA_BOUNDS,
      }),
    ).toMatchObject({totalCount: 0, markers: []});
  });

  it('is refused by getOffer with not-found', async () => {
    const backend = createTestBackend();
    const {id} = await backend.createOffer(overrides);

    await expect(backend.call('getOffer', {offerId: id})).rejects.toMatchObject(
      buildRefusal('not-found'),
    );
  });
});

describe('an offer that is valid for one day', () => {
  it.each([
    // Daylight saving time starts.
    ['2027-03-28', '2027-03-27T23:59+01:00', false],
    ['2027-03-28', '2027-03-28T00:01+01:00', true],
    ['2027-03-28', '2027-03-28T23:59+02:00', true],
    ['2027-03-28', '2027-03-29T00:00+02:00', false],
    // Daylight saving time ends.
    ['2027-10-31', '2027-10-30T23:59+02:00', false],
    ['2027-10-31', '2027-10-31T00:01+02:00', true],
    ['2027-10-31', '2027-10-31T23:59+01:00', true],
    ['2027-10-31', '2027-11-01T00:00+01:00', false],
  ])('on %s has at %s the visibility %s', async (date, instant, isVisible) => {
    const backend = createTestBackend();
    const {id} = await backend.createOffer({validFrom: date, validTo: date});
    backend.setCurrentTime('2027-01-01T00:00Z');
    await listTitles(backend);

    backend.setCurrentTime(instant);

    const [detail] = await Promise.allSettled([
      backend.call('getOffer', {offerId: id}),
    ]);
    expect(await listTitles(backend)).toHaveLength(isVisible ? 1 : 0);
    expect(detail.status).toBe(isVisible ? 'fulfilled' : 'rejected');
  });
});

describe('a warm instance', () => {
  it('lists a scheduled offer from its publishedAt', async () => {
    const backend = createTestBackend();
    const publishedAt = '2027-07-01T08:00:00.000Z';
    await backend.createOffer({title: 'Scheduled', publishedAt});
    await listTitles(backend);

    backend.setCurrentTime(publishedAt);

    expect(await listTitles(backend)).toEqual(['Scheduled']);
  });

  it('stops listing an offer as soon as it is archived', async () => {
    const backend = createTestBackend();
    const offer = await backend.createOffer();
    await listTitles(backend);

    await backend.saveContent('offers', {...offer, isArchived: true});

    expect(await listTitles(backend)).toEqual([]);
  });
});
