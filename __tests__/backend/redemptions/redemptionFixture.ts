import type {ContentInput, Offer, Redemption, Scan} from '@zuckerl/contracts';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';

interface RedemptionFixture {
  backend: TestBackend;
  offer: Offer;
  user: TestUser;
  partner: TestUser;
  redeemOffer: (requestId?: string) => Promise<Redemption>;
  scanCode: (code: string, requestId?: string) => Promise<Scan>;
}

/** When a code that was issued at `DEFAULT_TEST_TIME` expires. */
export const EXPIRY_TIME = '2027-06-15T10:10:00.000Z';

export async function createRedemptionFixture(
  overrides: Partial<ContentInput<'offers'>> = {},
): Promise<RedemptionFixture> {
  const backend = createTestBackend();
  const offer = await backend.createOffer(overrides);
  const user = await backend.createUser();
  const partner = await backend.createUser({
    role: 'partner',
    partnerId: offer.partnerId,
  });
  return {
    backend,
    offer,
    user,
    partner,
    redeemOffer: requestId =>
      backend.call('redeem', {offerId: offer.id, requestId}, user),
    scanCode: (code, requestId) =>
      backend.call('scanRedemption', {code, requestId}, partner),
  };
}
