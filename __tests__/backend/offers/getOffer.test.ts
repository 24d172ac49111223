import {buildRefusal, createTestBackend} from '../../support/testBackend';

describe('getOffer', () => {
  it('returns the offer with its branches and whole conditions', async () => {
    const backend = createTestBackend();
    const offer = await backend.createOffer({
      conditions: 'x'.repeat(20_000),
      validTo: '2027-12-31',
    });

    await expect(
      backend.call('getOffer', {offerId: offer.id}),
    ).resolves.toEqual({
      ...offer,
      expiresAt: '2027-12-31T23:00:00.000Z',
      isEarlyAccess: false,
      redemptionCount: 0,
      userRedemptionCount: 0,
    });
  });

  it("counts the caller's active code", async () => {
    const backend = createTestBackend();
    const user = await backend.createUser();
    const {id: offerId} = await backend.createOffer();
    await backend.call('redeem', {offerId}, user);

    await expect(
      backend.call('getOffer', {offerId}, user),
    ).resolves.toMatchObject({redemptionCount: 0, userRedemptionCount: 1});
  });

  it('rejects an unknown offerId with not-found', async () => {
    await expect(
      createTestBackend().call('getOffer', {offerId: 'unknown'}),
    ).rejects.toMatchObject(buildRefusal('not-found'));
  });
});
