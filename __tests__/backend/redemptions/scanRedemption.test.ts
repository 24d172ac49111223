import {formatRedemptionCode} from '@zuckerl/contracts';
import {
  getQuotaCollection,
  getRedemptionCollection,
} from '../../../backend/src/redemptions/redemptionStore';
import {buildRefusal, DEFAULT_TEST_TIME} from '../../support/testBackend';
import {countOutcomes} from '../support/outcomes';
import {createRedemptionFixture, EXPIRY_TIME} from './redemptionFixture';

describe('scanRedemption', () => {
  it('answers with the offer and nothing about the user', async () => {
    const {offer, redeemOffer, scanCode} = await createRedemptionFixture();
    const {id, code} = await redeemOffer();
    const {partnerName, title, discountText, conditions} = offer;

    await expect(scanCode(code)).resolves.toEqual({
      id,
      code,
      offerId: offer.id,
      status: 'used',
      usedAt: DEFAULT_TEST_TIME,
      offer: {partnerName, title, discountText, conditions},
    });
  });

  it('ignores case, spaces and the hyphen', async () => {
    const {redeemOffer, scanCode} = await createRedemptionFixture();
    const {code} = await redeemOffer();
    const typedCode = formatRedemptionCode(code)
      .toLowerCase()
      .replace('-', ' - ');

    await expect(scanCode(typedCode)).resolves.toMatchObject({code});
  });

  it('accepts and counts exactly one of two parallel scans', async () => {
    const {backend, offer, redeemOffer, scanCode} =
      await createRedemptionFixture();
    const {code} = await redeemOffer();

    const outcomes = await countOutcomes([scanCode(code), scanCode(code)]);

    expect(outcomes).toEqual({accepted: 1, 'code-used': 1});
    await expect(
      backend.call('getOffer', {offerId: offer.id}),
    ).resolves.toMatchObject({redemptionCount: 1});
  });

  it('rejects a second scan with code-used and the time of the first', async () => {
    const {backend, redeemOffer, scanCode} = await createRedemptionFixture();
    const {code} = await redeemOffer();
    const {usedAt} = await scanCode(code, 'first');
    backend.setCurrentTime(EXPIRY_TIME);

    await expect(scanCode(code, 'second')).rejects.toMatchObject(
      buildRefusal('code-used', {usedAt}),
    );
  });

  it('repeats its answer for the same requestId after the expiry', async () => {
    const {backend, redeemOffer, scanCode} = await createRedemptionFixture();
    const {code} = await redeemOffer();
    const scan = await scanCode(code, 'request');
    backend.setCurrentTime(EXPIRY_TIME);

    await expect(scanCode(code, 'request')).resolves.toEqual(scan);
  });

  it('rejects a code at its expiry with code-expired', async () => {
    const {backend, redeemOffer, scanCode} = await createRedemptionFixture();
    const {code} = await redeemOffer();
    backend.setCurrentTime(EXPIRY_TIME);

    await expect(scanCode(code)).rejects.toMatchObject(
      buildRefusal('code-expired'),
    );
  });

  it('rejects a replaced code on an instance whose clock is behind', async () => {
    const {backend, redeemOffer, scanCode} = await createRedemptionFixture();
    const {code} = await redeemOffer();
    backend.setCurrentTime(EXPIRY_TIME);
    await redeemOffer();
    backend.setCurrentTime('2027-06-15T10:09:59.999Z');

    await expect(scanCode(code)).rejects.toMatchObject(
      buildRefusal('code-expired'),
    );
  });

  it("rejects another partner's code with invalid-code", async () => {
    const {backend, redeemOffer} = await createRedemptionFixture();
    const {code} = await redeemOffer();
    const otherPartner = await backend.createUser({
      role: 'partner',
      partnerId: 'other',
    });

    await expect(
      backend.call('scanRedemption', {code}, otherPartner),
    ).rejects.toMatchObject(buildRefusal('invalid-code'));
  });

  it.each(['K7M49QXD', 'https://menu.invalid/a', '-', '__ABCD__'])(
    'rejects the unknown code %s with invalid-code',
    async code => {
      const {scanCode} = await createRedemptionFixture();

      await expect(scanCode(code)).rejects.toMatchObject(
        buildRefusal('invalid-code'),
      );
    },
  );

  it("accepts a deleted account's code without storing its uid again", async () => {
    const {backend, user, redeemOffer, scanCode} =
      await createRedemptionFixture();
    const {code} = await redeemOffer();
    await backend.call('deleteAccount', {}, user);

    await expect(scanCode(code)).resolves.toMatchObject({status: 'used'});

    const redemption = await getRedemptionCollection(backend.firestore)
      .doc(code)
      .get();
    expect(JSON.stringify(redemption.data())).not.toContain(user.uid);
    expect((await getQuotaCollection(backend.firestore).get()).size).toBe(0);
  });
});
