import {readProfile} from '../../../backend/src/profiles/profileStore';
import {buildOfferTarget, createPushFixture} from './pushFixture';

jest.mock('firebase-functions/logger');

describe('deliverBatch', () => {
  it('sends once when its event is delivered twice', async () => {
    const {
      backend,
      relay,
      createProfiles,
      startCampaign,
      listBatchIds,
      runTrigger,
    } = await createPushFixture();
    await createProfiles([{userId: 'recipient'}]);
    await startCampaign(buildOfferTarget(await backend.createOffer()));
    const batchIds = await listBatchIds();

    await Promise.all([...batchIds, ...batchIds].map(runTrigger));

    expect(relay.tokens).toEqual(['recipient']);
  });

  it('marks the campaign as failed when the relay fails', async () => {
    const {backend, relay, createProfiles, runCampaign} =
      await createPushFixture();
    await createProfiles([{userId: 'recipient'}]);
    relay.failingRequestIndex = 0;

    await expect(
      runCampaign(buildOfferTarget(await backend.createOffer())),
    ).resolves.toMatchObject({
      status: 'failed',
      sentCount: 0,
      failureMessage: expect.stringContaining('HTTP status 502'),
    });
  });

  it('counts rejected tokens apart from sent ones', async () => {
    const {backend, relay, createProfiles, runCampaign} =
      await createPushFixture();
    await createProfiles([
      {userId: 'first'},
      {userId: 'second'},
      {userId: 'rejected'},
    ]);
    relay.errorsByToken = {rejected: 'TooManyRequests'};

    await expect(
      runCampaign(buildOfferTarget(await backend.createOffer())),
    ).resolves.toMatchObject({
      status: 'completed',
      sentCount: 2,
      failedCount: 1,
    });
  });

  it.each([
    {error: 'Unregistered', expectedToken: null},
    {error: 'NotRegistered', expectedToken: null},
    {error: 'Requested entity was not found.', expectedToken: null},
    {error: 'BadDeviceToken', expectedToken: 'recipient'},
    {error: 'ExpiredProviderToken', expectedToken: 'recipient'},
  ])(
    'leaves the token $expectedToken after the error $error',
    async ({error, expectedToken}) => {
      const {backend, relay, createProfiles, runCampaign} =
        await createPushFixture();
      await createProfiles([{userId: 'recipient'}]);
      relay.errorsByToken = {recipient: error};

      await runCampaign(buildOfferTarget(await backend.createOffer()));

      await expect(
        readProfile(backend.firestore, 'recipient'),
      ).resolves.toMatchObject({pushToken: expectedToken});
    },
  );

  it('keeps a token that replaced the unregistered one during the request', async () => {
    const {backend, relay, createProfiles, runCampaign} =
      await createPushFixture();
    await createProfiles([{userId: 'recipient', pushToken: 'previous'}]);
    relay.errorsByToken = {previous: 'Unregistered'};
    relay.onRequest = () =>
      createProfiles([{userId: 'recipient', pushToken: 'refreshed'}]);

    await runCampaign(buildOfferTarget(await backend.createOffer()));

    await expect(
      readProfile(backend.firestore, 'recipient'),
    ).resolves.toMatchObject({pushToken: 'refreshed'});
  });
});
