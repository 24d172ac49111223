import {createDrawFixture} from '../draws/drawFixture';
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

  it('hides the exclusion of an entry before the draw', async () => {
    const {backend, entrants, setExcluded} = await createDrawFixture({
      entrantCount: 1,
    });

    await setExcluded(entrants, true);

    await expect(
      backend.call('exportAccountData', {}, entrants[0]),
    ).resolves.toMatchObject({contestEntries: [{isExcluded: false}]});
  });

  it('contains the exclusion of an entry after the draw', async () => {
    const {backend, entrants, setExcluded, drawWinners} =
      await createDrawFixture({entrantCount: 2});
    await setExcluded([entrants[0]], true);

    await drawWinners(1);

    await expect(
      backend.call('exportAccountData', {}, entrants[0]),
    ).resolves.toMatchObject({contestEntries: [{isExcluded: true}]});
  });
});
