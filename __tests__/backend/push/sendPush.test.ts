import {buildContest} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {
  buildContestTarget,
  buildOfferTarget,
  createPushFixture,
  PUSH_TEXT,
} from './pushFixture';

describe('sendPush', () => {
  it("posts one notification for each platform in the relay's format", async () => {
    const {backend, relay, createProfiles, runCampaign} =
      await createPushFixture();
    await createProfiles([
      {userId: 'apns-token', pushPlatform: 'ios'},
      {userId: 'fcm-token', pushPlatform: 'android'},
    ]);

    await runCampaign(
      buildOfferTarget(await backend.createOffer({id: 'pizza'})),
    );

    expect(relay.requests).toEqual([
      {
        path: '/api/push',
        authorization: 'Bearer relay-secret',
        notifications: [
          {
            ...PUSH_TEXT,
            tokens: ['apns-token'],
            platform: 1,
            topic: 'at.zuckerl.app',
            sound: 'default',
            data: {body: {deepLink: 'zuckerl://offers/pizza'}},
          },
          {
            ...PUSH_TEXT,
            tokens: ['fcm-token'],
            platform: 2,
            android: {notification: {channel_id: 'offers'}},
            data: {body: '{"deepLink":"zuckerl://offers/pizza"}'},
          },
        ],
      },
    ]);
  });

  it('sends once for two parallel requests with one requestId', async () => {
    const {backend, relay, editor, createProfiles, deliverCampaign} =
      await createPushFixture();
    await createProfiles([{userId: 'recipient'}]);
    const request = {
      ...buildOfferTarget(await backend.createOffer()),
      ...PUSH_TEXT,
      requestId: 'click',
    };

    const [campaign] = await Promise.all([
      backend.call('sendPush', request, editor),
      backend.call('sendPush', request, editor),
    ]);
    await deliverCampaign(campaign.id);

    expect(relay.tokens).toEqual(['recipient']);
  });

  it.each([
    {state: 'a draft', overrides: {publishedAt: null}},
    {state: 'archived', overrides: {isArchived: true}},
    {state: 'not yet valid', overrides: {validFrom: '2027-06-16'}},
    {state: 'no longer valid', overrides: {validTo: '2027-06-14'}},
  ])('rejects an offer that is $state with closed', async ({overrides}) => {
    const {backend, startCampaign} = await createPushFixture();
    backend.setCurrentTime('2027-06-15T10:00:00Z');
    const offer = await backend.createOffer(overrides);

    await expect(startCampaign(buildOfferTarget(offer))).rejects.toMatchObject(
      buildRefusal('closed'),
    );
  });

  it('rejects an ended contest with closed', async () => {
    const {backend, startCampaign} = await createPushFixture();
    const contest = await backend.saveContent(
      'contests',
      buildContest({endsAt: '2001-01-01T00:00:00Z'}),
    );

    await expect(
      startCampaign(buildContestTarget(contest)),
    ).rejects.toMatchObject(buildRefusal('closed'));
  });

  it('rejects an unknown record with not-found', async () => {
    const {startCampaign} = await createPushFixture();

    await expect(
      startCampaign(buildOfferTarget({id: 'unknown'})),
    ).rejects.toMatchObject(buildRefusal('not-found'));
  });

  it('is refused with not-configured without PUSH_RELAY_URL', async () => {
    const backend = createTestBackend({PUSH_RELAY_URL: ''});
    const editor = await backend.createUser({role: 'editor'});
    const target = buildOfferTarget(await backend.createOffer());

    await expect(
      backend.call('sendPush', {...target, ...PUSH_TEXT}, editor),
    ).rejects.toMatchObject(buildRefusal('not-configured'));
  });
});

describe('listPushCampaigns', () => {
  it('lists the newest campaign first', async () => {
    const {backend, editor, runCampaign} = await createPushFixture();
    const target = buildOfferTarget(await backend.createOffer());
    backend.setCurrentTime('2027-06-15T10:00:00Z');
    const olderCampaign = await runCampaign(target);
    backend.setCurrentTime('2027-06-15T11:00:00Z');
    const newerCampaign = await runCampaign(target);

    await expect(
      backend.call('listPushCampaigns', {}, editor),
    ).resolves.toEqual({
      items: [newerCampaign, olderCampaign],
      nextCursor: null,
    });
  });
});
