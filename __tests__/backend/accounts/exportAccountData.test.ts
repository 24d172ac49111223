import {createAccountFixture} from './accountFixture';

describe('exportAccountData', () => {
  it("returns the caller's data and nobody else's", async () => {
    const {backend, offerId, contestId, pollId, createActiveUser} =
      await createAccountFixture();
    const user = await createActiveUser();
    await createActiveUser();
    const userId = user.uid;

    await expect(
      backend.call('exportAccountData', {}, user),
    ).resolves.toMatchObject({
      account: {userId, email: user.email, isEmailVerified: true},
      profile: {userId, cityId: 'graz', birthYear: 2005},
      redemptions: [{userId, offerId}],
      redemptionQuotas: [{userId, offerId}],
      contestEntries: [{userId, contestId}],
      votes: [{userId, pollId, optionId: 'bike'}],
      passkeys: [{name: 'iPhone'}],
    });
  });
});
