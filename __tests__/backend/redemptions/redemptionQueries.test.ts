import {buildRefusal, DEFAULT_TEST_TIME} from '../../support/testBackend';
import {createRedemptionFixture, EXPIRY_TIME} from './redemptionFixture';

describe('getRedemption', () => {
  it('reports a scanned code as used', async () => {
    const {backend, user, redeemOffer, scanCode} =
      await createRedemptionFixture();
    const {id, code} = await redeemOffer();
    await scanCode(code);

    await expect(
      backend.call('getRedemption', {redemptionId: id}, user),
    ).resolves.toMatchObject({status: 'used', usedAt: DEFAULT_TEST_TIME});
  });

  it('reports an unscanned code as expired at expiresAt', async () => {
    const {backend, user, redeemOffer} = await createRedemptionFixture();
    const {id} = await redeemOffer();
    backend.setCurrentTime(EXPIRY_TIME);

    await expect(
      backend.call('getRedemption', {redemptionId: id}, user),
    ).resolves.toMatchObject({status: 'expired', serverTime: EXPIRY_TIME});
  });

  it('rejects anyone but the owner with not-found', async () => {
    const {backend, partner, redeemOffer} = await createRedemptionFixture();
    const {id} = await redeemOffer();

    await expect(
      backend.call('getRedemption', {redemptionId: id}, partner),
    ).rejects.toMatchObject(buildRefusal('not-found'));
  });
});

describe('listRedemptions', () => {
  it("lists only the caller's codes, newest first", async () => {
    const {backend, offer, user, redeemOffer} = await createRedemptionFixture();
    await backend.call(
      'redeem',
      {offerId: offer.id},
      await backend.createUser(),
    );
    const older = await redeemOffer();
    backend.setCurrentTime(EXPIRY_TIME);
    const newer = await redeemOffer();

    await expect(
      backend.call('listRedemptions', {}, user),
    ).resolves.toMatchObject({
      items: [
        {id: newer.id, status: 'active'},
        {id: older.id, status: 'expired'},
      ],
      totalCount: 2,
      nextCursor: null,
    });
  });
});

describe('listTodaysScans', () => {
  it('lists the scans since midnight in Vienna, newest first', async () => {
    const {backend, partner, redeemOffer, scanCode} =
      await createRedemptionFixture({maxRedemptionsPerUser: 4});
    backend.setCurrentTime('2027-06-14T23:59+02:00');
    await scanCode((await redeemOffer()).code);
    backend.setCurrentTime('2027-06-15T00:00+02:00');
    const older = await scanCode((await redeemOffer()).code);
    backend.setCurrentTime('2027-06-15T09:00+02:00');
    const newer = await scanCode((await redeemOffer()).code);
    await redeemOffer();

    await expect(backend.call('listTodaysScans', {}, partner)).resolves.toEqual(
      {items: [newer, older], totalCount: 2, nextCursor: null},
    );
  });

  it("leaves out another partner's scans", async () => {
    const {backend, redeemOffer, scanCode} = await createRedemptionFixture();
    await scanCode((await redeemOffer()).code);
    const otherPartner = await backend.createUser({
      role: 'partner',
      partnerId: 'other',
    });

    await expect(
      backend.call('listTodaysScans', {}, otherPartner),
    ).resolves.toMatchObject({items: [], totalCount: 0});
  });
});
