import crypto from 'node:crypto';
import {buildRefusal} from '../../support/testBackend';
import {grantEarlyAccess, HIDDEN_STATES} from '../support/content';
import {countOutcomes} from '../support/outcomes';
import {createUserWithProfile} from '../support/users';
import {createRedemptionFixture, EXPIRY_TIME} from './redemptionFixture';

afterEach(() => jest.restoreAllMocks());

describe('redeem', () => {
  it('issues an active code that expires after 10 minutes', async () => {
    const {redeemOffer, offer, user} = await createRedemptionFixture();

    await expect(redeemOffer()).resolves.toMatchObject({
      offerId: offer.id,
      userId: user.uid,
      status: 'active',
      code: expect.stringMatching(/^[2-9A-HJKMNP-Z]{8}$/),
      createdAt: '2027-06-15T10:00:00.000Z',
      expiresAt: '2027-06-15T10:10:00.000Z',
      offer: {title: offer.title, partnerName: offer.partnerName},
    });
  });

  it('issues exactly one code for 50 parallel calls with limit 1', async () => {
    const {backend, user, redeemOffer} = await createRedemptionFixture({
      maxRedemptionsPerUser: 1,
    });

    const outcomes = await countOutcomes(
      Array.from({length: 50}, () => redeemOffer()),
    );

    expect(outcomes).toEqual({accepted: 1, 'already-redeemed': 49});
    await expect(
      backend.call('listRedemptions', {}, user),
    ).resolves.toMatchObject({totalCount: 1});
  });

  it('frees the limit when a code expires', async () => {
    const {backend, redeemOffer} = await createRedemptionFixture();
    await redeemOffer();
    backend.setCurrentTime(EXPIRY_TIME);

    await expect(redeemOffer()).resolves.toMatchObject({
      status: 'active',
      createdAt: EXPIRY_TIME,
    });
  });

  it('keeps counting used codes after their expiry', async () => {
    const {backend, redeemOffer, scanCode} = await createRedemptionFixture({
      maxRedemptionsPerUser: 2,
    });
    await scanCode((await redeemOffer()).code);
    await scanCode((await redeemOffer()).code);
    backend.setCurrentTime(EXPIRY_TIME);

    await expect(redeemOffer()).rejects.toMatchObject(
      buildRefusal('already-redeemed'),
    );
  });

  it('counts every active code toward the limit', async () => {
    const {redeemOffer} = await createRedemptionFixture({
      maxRedemptionsPerUser: 2,
    });
    await redeemOffer('first');
    await redeemOffer('second');

    await expect(redeemOffer('third')).rejects.toMatchObject(
      buildRefusal('already-redeemed'),
    );
  });

  it('returns the same code for a repeated requestId', async () => {
    const {redeemOffer} = await createRedemptionFixture({
      maxRedemptionsPerUser: 2,
    });
    const redemption = await redeemOffer('request');

    await expect(redeemOffer('request')).resolves.toEqual(redemption);
  });

  it('returns the issued code to a retry after the offer was withdrawn', async () => {
    const {backend, offer, redeemOffer} = await createRedemptionFixture();
    const redemption = await redeemOffer('request');
    await backend.saveContent('offers', {...offer, isArchived: true});

    await expect(redeemOffer('request')).resolves.toEqual(redemption);
  });

  it('generates another code when the first one is taken', async () => {
    const {redeemOffer} = await createRedemptionFixture({
      maxRedemptionsPerUser: 2,
    });
    const randomInt = jest
      .spyOn(crypto, 'randomInt')
      .mockImplementation(() => 0);
    const first = await redeemOffer();
    randomInt
      .mockClear()
      .mockImplementation(() =>
        randomInt.mock.calls.length <= first.code.length ? 0 : 1,
      );

    const second = await redeemOffer();

    expect([first.code, second.code]).toEqual(['22222222', '33333333']);
  });

  it('rejects a guest with unauthenticated', async () => {
    const {backend, offer} = await createRedemptionFixture();

    await expect(
      backend.call('redeem', {offerId: offer.id}),
    ).rejects.toMatchObject(buildRefusal('unauthenticated'));
  });

  it('rejects an online offer with invalid-request', async () => {
    const {redeemOffer} = await createRedemptionFixture({
      kind: 'online',
      onlineUrl: 'https://shop.invalid',
    });

    await expect(redeemOffer()).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'offerId'}),
    );
  });

  it.each(HIDDEN_STATES)(
    'rejects an offer in state $state with not-found',
    async ({metadata}) => {
      const {redeemOffer} = await createRedemptionFixture(metadata);

      await expect(redeemOffer()).rejects.toMatchObject(
        buildRefusal('not-found'),
      );
    },
  );

  it.each([
    {pushCityOffers: true, outcome: 'accepted'},
    {pushCityOffers: false, outcome: 'not-found'},
  ])(
    'answers $outcome during early access when pushCityOffers is $pushCityOffers',
    async ({pushCityOffers, outcome}) => {
      const {backend, offer} = await createRedemptionFixture({
        publishedAt: '2027-06-16T10:00:00.000Z',
      });
      await grantEarlyAccess(backend, 'offers', offer);
      const user = await createUserWithProfile(backend, {pushCityOffers});

      const outcomes = await countOutcomes([
        backend.call('redeem', {offerId: offer.id}, user),
      ]);

      expect(outcomes).toEqual({[outcome]: 1});
    },
  );
});

describe.each([
  {
    date: '2027-01-15',
    validTimes: ['2027-01-15T00:01+01:00', '2027-01-15T23:59+01:00'],
    invalidTimes: ['2027-01-14T23:59+01:00', '2027-01-16T00:00+01:00'],
  },
  // Daylight saving time starts.
  {
    date: '2027-03-28',
    validTimes: ['2027-03-28T00:01+01:00', '2027-03-28T23:59+02:00'],
    invalidTimes: ['2027-03-27T23:59+01:00', '2027-03-29T00:00+02:00'],
  },
  // Daylight saving time ends.
  {
    date: '2027-10-31',
    validTimes: ['2027-10-31T00:01+02:00', '2027-10-31T23:59+01:00'],
    invalidTimes: ['2027-10-30T23:59+02:00', '2027-11-01T00:00+01:00'],
  },
])(
  'redeem of an offer that is valid only on $date',
  ({date, validTimes, invalidTimes}) => {
    it.each(validTimes)('issues a code at %s', async time => {
      const {backend, redeemOffer} = await createRedemptionFixture({
        validFrom: date,
        validTo: date,
      });
      backend.setCurrentTime(time);

      await expect(redeemOffer()).resolves.toMatchObject({status: 'active'});
    });

    it.each(invalidTimes)('rejects with closed at %s', async time => {
      const {backend, redeemOffer} = await createRedemptionFixture({
        validFrom: date,
        validTo: date,
      });
      backend.setCurrentTime(time);

      await expect(redeemOffer()).rejects.toMatchObject(buildRefusal('closed'));
    });
  },
);
