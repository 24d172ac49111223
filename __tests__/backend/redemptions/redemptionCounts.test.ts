import {createServerContext} from '../../../backend/src/core/serverContext';
import {readRedemptionCounts} from '../../../backend/src/redemptions/redemptionCounts';
import {createRedemptionFixture, EXPIRY_TIME} from './redemptionFixture';

describe('readRedemptionCounts', () => {
  it('counts used codes for the offer, and used and active codes for the user', async () => {
    const {backend, offer, user, redeemOffer, scanCode} =
      await createRedemptionFixture({maxRedemptionsPerUser: 2});
    await scanCode((await redeemOffer()).code);
    await redeemOffer();

    await expect(
      readRedemptionCounts(createServerContext(backend), offer.id, user.uid),
    ).resolves.toEqual({redemptionCount: 1, userRedemptionCount: 2});
  });

  it('does not count an expired code', async () => {
    const {backend, offer, user, redeemOffer} = await createRedemptionFixture();
    await redeemOffer();
    backend.setCurrentTime(EXPIRY_TIME);

    await expect(
      readRedemptionCounts(createServerContext(backend), offer.id, user.uid),
    ).resolves.toEqual({redemptionCount: 0, userRedemptionCount: 0});
  });

  it('counts a retried scan once', async () => {
    const {backend, offer, redeemOffer, scanCode} =
      await createRedemptionFixture();
    const {code} = await redeemOffer();
    await scanCode(code, 'request');
    await scanCode(code, 'request');

    await expect(
      readRedemptionCounts(createServerContext(backend), offer.id, null),
    ).resolves.toEqual({redemptionCount: 1, userRedemptionCount: 0});
  });
});
