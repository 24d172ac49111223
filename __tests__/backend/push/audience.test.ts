import {buildContest} from '../../support/builders';
import {
  buildContestTarget,
  buildOfferTarget,
  createPushFixture,
} from './pushFixture';

describe('push audience', () => {
  it.each([
    {rule: 'in another city', overrides: {cityId: 'linz'}},
    {rule: 'with pushCityOffers off', overrides: {pushCityOffers: false}},
    {rule: 'without a token', overrides: {pushToken: null, pushPlatform: null}},
  ])('excludes a profile $rule from a city offer', async ({overrides}) => {
    const {backend, relay, createProfiles, runCampaign} =
      await createPushFixture();
    await createProfiles([
      {userId: 'included', pushContests: false},
      {userId: 'excluded', ...overrides},
    ]);
    const offer = await backend.createOffer({cityIds: ['graz']});

    const campaign = await runCampaign(buildOfferTarget(offer));

    expect(relay.tokens).toEqual(['included']);
    expect(campaign).toMatchObject({
      status: 'completed',
      audienceSize: 1,
      sentCount: 1,
    });
  });

  it('includes every city for a nationwide offer', async () => {
    const {backend, relay, createProfiles, runCampaign} =
      await createPushFixture();
    await createProfiles([
      {userId: 'in-graz', cityId: 'graz'},
      {userId: 'in-linz', cityId: 'linz'},
    ]);

    await runCampaign(
      buildOfferTarget(await backend.createOffer({cityIds: []})),
    );

    expect(relay.tokens).toEqual(['in-graz', 'in-linz']);
  });

  it('selects by pushContests alone for a contest', async () => {
    const {backend, relay, createProfiles, runCampaign} =
      await createPushFixture();
    await createProfiles([
      {userId: 'included', cityId: 'linz', pushCityOffers: false},
      {userId: 'excluded', pushContests: false},
    ]);

    await runCampaign(
      buildContestTarget(await backend.saveContent('contests', buildContest())),
    );

    expect(relay.tokens).toEqual(['included']);
  });

  it('reaches each profile once for an offer in 70 cities', async () => {
    const {backend, relay, createProfiles, runCampaign} =
      await createPushFixture();
    const cityIds = Array.from({length: 70}, (_, index) => `city-${index}`);
    await createProfiles(cityIds.map(cityId => ({userId: cityId, cityId})));
    const offer = await backend.createOffer({cityIds: [...cityIds, 'city-0']});

    await runCampaign(buildOfferTarget(offer));

    expect(relay.tokens.sort()).toEqual(cityIds.sort());
  });

  it('is counted by getPushAudience', async () => {
    const {backend, editor, createProfiles} = await createPushFixture();
    await createProfiles([
      {userId: 'first'},
      {userId: 'second'},
      {userId: 'third', cityId: 'linz'},
    ]);
    const offer = await backend.createOffer({cityIds: ['graz']});

    await expect(
      backend.call('getPushAudience', buildOfferTarget(offer), editor),
    ).resolves.toEqual({
      audienceSize: 2,
      isEarlyAccess: false,
    });
  });

  it('causes no relay request when it is empty', async () => {
    const {backend, relay, runCampaign} = await createPushFixture();

    const campaign = await runCampaign(
      buildOfferTarget(await backend.createOffer()),
    );

    expect(campaign.status).toBe('completed');
    expect(relay.requests).toEqual([]);
  });
});
