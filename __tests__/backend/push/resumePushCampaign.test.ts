import {buildRefusal} from '../../support/testBackend';
import {buildOfferTarget, createPushFixture} from './pushFixture';

jest.mock('firebase-functions/logger');

describe('resumePushCampaign', () => {
  it('reaches 20,000 profiles after a relay failure midway and repeats one batch', async () => {
    const {
      backend,
      relay,
      editor,
      createProfiles,
      runCampaign,
      deliverCampaign,
    } = await createPushFixture();
    const profiles = Array.from({length: 20_000}, (_, index) => ({
      userId: `user-${index}`,
    }));
    for (let index = 0; index < profiles.length; index += 2_000) {
      await createProfiles(profiles.slice(index, index + 2_000));
    }
    relay.failingRequestIndex = 20;
    const failedCampaign = await runCampaign(
      buildOfferTarget(await backend.createOffer()),
    );

    await backend.call(
      'resumePushCampaign',
      {campaignId: failedCampaign.id},
      editor,
    );
    const campaign = await deliverCampaign(failedCampaign.id);

    expect(failedCampaign).toMatchObject({status: 'failed', sentCount: 10_000});
    expect(campaign).toMatchObject({status: 'completed', sentCount: 20_000});
    expect(new Set(relay.tokens).size).toBe(20_000);
    expect(relay.tokens).toHaveLength(20_500);
  });

  it('resumes a campaign whose trigger crashed after it claimed the batch', async () => {
    const {backend, editor, createProfiles, startCampaign, deliverCampaign} =
      await createPushFixture();
    await createProfiles([{userId: 'recipient'}]);
    backend.setCurrentTime('2027-06-15T10:00:00Z');
    const {id: campaignId} = await startCampaign(
      buildOfferTarget(await backend.createOffer()),
    );
    jest
      .spyOn(backend.firestore, 'runTransaction')
      .mockRejectedValueOnce(new Error('crash'));
    await expect(deliverCampaign(campaignId)).rejects.toThrow('crash');
    backend.setCurrentTime('2027-06-15T10:03:01Z');

    await backend.call('resumePushCampaign', {campaignId}, editor);

    await expect(deliverCampaign(campaignId)).resolves.toMatchObject({
      status: 'completed',
      sentCount: 1,
    });
  });

  it('ignores the late event of a batch from before the resumption', async () => {
    const {
      backend,
      relay,
      editor,
      createProfiles,
      startCampaign,
      listBatchIds,
      runTrigger,
    } = await createPushFixture();
    await createProfiles([{userId: 'recipient'}]);
    backend.setCurrentTime('2027-06-15T10:00:00Z');
    const {id: campaignId} = await startCampaign(
      buildOfferTarget(await backend.createOffer()),
    );
    const lateBatchIds = await listBatchIds();
    backend.setCurrentTime('2027-06-15T10:03:01Z');
    await backend.call('resumePushCampaign', {campaignId}, editor);

    await Promise.all(lateBatchIds.map(runTrigger));

    expect(relay.tokens).toEqual([]);
  });

  it('adds no batch to a campaign that is still sending', async () => {
    const {backend, editor, startCampaign, listBatchIds} =
      await createPushFixture();
    const {id: campaignId} = await startCampaign(
      buildOfferTarget(await backend.createOffer()),
    );

    await backend.call('resumePushCampaign', {campaignId}, editor);

    await expect(listBatchIds()).resolves.toHaveLength(1);
  });

  it('is refused with closed once the offer is archived', async () => {
    const {backend, relay, editor, createProfiles, runCampaign} =
      await createPushFixture();
    await createProfiles([{userId: 'recipient'}]);
    relay.failingRequestIndex = 0;
    const offer = await backend.createOffer();
    const {id: campaignId} = await runCampaign(buildOfferTarget(offer));
    await backend.saveContent('offers', {...offer, isArchived: true});

    await expect(
      backend.call('resumePushCampaign', {campaignId}, editor),
    ).rejects.toMatchObject(buildRefusal('closed'));
  });
});
