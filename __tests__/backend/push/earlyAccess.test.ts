import type {Offer} from '@zuckerl/contracts';
import {buildContest, DISTANT_FUTURE} from '../../support/builders';
import {
  buildRefusal,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';
import {
  buildContestTarget,
  buildOfferTarget,
  createPushFixture,
  type PushFixture,
} from './pushFixture';

describe('a push before publishedAt', () => {
  let fixture: PushFixture;
  let backend: TestBackend;
  let recipient: TestUser;
  let otherUser: TestUser;
  let offer: Offer;

  beforeEach(async () => {
    fixture = await createPushFixture();
    backend = fixture.backend;
    recipient = await backend.createUser();
    otherUser = await backend.createUser();
    await fixture.createProfiles([
      {userId: recipient.uid},
      {userId: otherUser.uid, pushCityOffers: false},
    ]);
    offer = await backend.createOffer({publishedAt: DISTANT_FUTURE});
    await fixture.startCampaign(buildOfferTarget(offer));
  });

  it('lists the offer for a recipient with the early access tag', async () => {
    const {items} = await backend.call(
      'listOffers',
      {cityId: 'graz'},
      recipient,
    );

    expect(items).toMatchObject([{id: offer.id, isEarlyAccess: true}]);
  });

  it('lets a recipient open the offer', async () => {
    await expect(
      backend.call('getOffer', {offerId: offer.id}, recipient),
    ).resolves.toMatchObject({isEarlyAccess: true});
  });

  it('lets a recipient redeem the offer', async () => {
    await expect(
      backend.call('redeem', {offerId: offer.id}, recipient),
    ).resolves.toMatchObject({status: 'active'});
  });

  it('lets a recipient enter a contest', async () => {
    const contest = await backend.saveContent(
      'contests',
      buildContest({publishedAt: DISTANT_FUTURE}),
    );

    await fixture.startCampaign(buildContestTarget(contest));

    await expect(
      backend.call(
        'enterContest',
        {contestId: contest.id, consent: true},
        recipient,
      ),
    ).resolves.toMatchObject({contestId: contest.id});
  });

  it('answers a guest with not-found', async () => {
    await expect(
      backend.call('getOffer', {offerId: offer.id}),
    ).rejects.toMatchObject(buildRefusal('not-found'));
  });

  it.each(['getOffer', 'redeem'] as const)(
    'answers %s outside the audience with not-found',
    async name => {
      await expect(
        backend.call(name, {offerId: offer.id}, otherUser),
      ).rejects.toMatchObject(buildRefusal('not-found'));
    },
  );

  it('causes no conflict for an editor who has the offer open', async () => {
    await expect(
      backend.saveContent('offers', {...offer, title: 'Edited'}),
    ).resolves.toMatchObject({revision: 2});
  });

  it('keeps the access when the offer is edited before its publication', async () => {
    await backend.saveContent('offers', {...offer, title: 'Edited'});

    await expect(
      backend.call('getOffer', {offerId: offer.id}, recipient),
    ).resolves.toMatchObject({title: 'Edited', isEarlyAccess: true});
  });

  it('gives no access when the offer is scheduled again after its publication', async () => {
    backend.setCurrentTime(DISTANT_FUTURE);

    await backend.saveContent('offers', {
      ...offer,
      publishedAt: '2099-02-01T00:00:00.000Z',
      validTo: '2099-03-01',
    });

    await expect(
      backend.call('getOffer', {offerId: offer.id}, recipient),
    ).rejects.toMatchObject(buildRefusal('not-found'));
  });
});
