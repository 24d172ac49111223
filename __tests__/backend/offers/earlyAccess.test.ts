import type {UserProfile} from '@zuckerl/contracts';
import {buildBranch, DISTANT_FUTURE} from '../../support/builders';
import {
  buildRefusal,
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';
import {grantEarlyAccess} from '../support/content';
import {createUserWithProfile} from '../support/users';
import {listTitles} from './listTitles';

async function createPushedOffer(
  backend: TestBackend,
  overrides: Parameters<TestBackend['createOffer']>[0] = {},
): Promise<string> {
  const offer = await backend.createOffer({
    title: 'Pushed',
    publishedAt: DISTANT_FUTURE,
    ...overrides,
  });
  await grantEarlyAccess(backend, 'offers', offer);
  return offer.id;
}

function createSubscriber(
  backend: TestBackend,
  overrides: Partial<UserProfile> = {},
): Promise<TestUser> {
  return createUserWithProfile(backend, {pushCityOffers: true, ...overrides});
}

describe('an offer in early access', () => {
  it('is listed first and flagged for the audience, before a nearer offer', async () => {
    const backend = createTestBackend();
    const userCoordinates = {lat: 47, lng: 15};
    await backend.createOffer({
      title: 'Near',
      branches: [buildBranch(userCoordinates)],
    });
    await createPushedOffer(backend);

    const {items} = await backend.call(
      'listOffers',
      {cityId: 'graz', userCoordinates},
      await createSubscriber(backend),
    );

    expect(items).toMatchObject([
      {title: 'Pushed', isEarlyAccess: true},
      {title: 'Near', isEarlyAccess: false},
    ]);
  });

  it('is returned by getOffer to the audience', async () => {
    const backend = createTestBackend();
    const offerId = await createPushedOffer(backend);

    await expect(
      backend.call('getOffer', {offerId}, await createSubscriber(backend)),
    ).resolves.toMatchObject({isEarlyAccess: true});
  });

  it('is hidden from a guest', async () => {
    const backend = createTestBackend();
    const offerId = await createPushedOffer(backend);

    expect(await listTitles(backend)).toEqual([]);
    await expect(backend.call('getOffer', {offerId})).rejects.toMatchObject(
      buildRefusal('not-found'),
    );
  });

  it.each([
    ['in another city', {cityId: 'linz'}],
    ['with city offers switched off', {pushCityOffers: false}],
    ['without a push token', {pushToken: null}],
  ])('is hidden from a user %s', async (_description, profile) => {
    const backend = createTestBackend();
    await createPushedOffer(backend);

    expect(
      await listTitles(backend, {}, await createSubscriber(backend, profile)),
    ).toEqual([]);
  });

  it.each([{isArchived: true}, {publishedAt: null}])(
    'is hidden from the audience with %j',
    async overrides => {
      const backend = createTestBackend();
      await createPushedOffer(backend, overrides);

      expect(
        await listTitles(backend, {}, await createSubscriber(backend)),
      ).toEqual([]);
    },
  );

  it('is public and no longer flagged from its publishedAt', async () => {
    const backend = createTestBackend();
    const publishedAt = '2027-07-01T08:00:00.000Z';
    await createPushedOffer(backend, {publishedAt});

    backend.setCurrentTime(publishedAt);

    const {items} = await backend.call('listOffers', {cityId: 'graz'});
    expect(items).toMatchObject([{title: 'Pushed', isEarlyAccess: false}]);
  });
});
