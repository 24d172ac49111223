import type {
  CallableInput,
  CallableResponse,
  Page,
  PushCampaign,
  PushTarget,
} from '@zuckerl/contracts';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {readPage} from '../core/paging';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';
import {countAudience, INITIAL_AUDIENCE_CURSOR} from './audience';
import {
  describeCampaign,
  enqueueNextBatch,
  getCampaignCollection,
  type StoredCampaign,
} from './campaignStore';
import {grantEarlyAccess, resolvePushTarget} from './pushTarget';

function requireCampaign(
  snapshot: DocumentSnapshot<StoredCampaign>,
): StoredCampaign {
  const campaign = snapshot.data();
  if (!campaign) {
    throw createRefusal(
      'not-found',
      `campaignId ${snapshot.id} names no campaign`,
    );
  }
  return campaign;
}

export async function getPushAudience(
  context: ServerContext,
  target: PushTarget,
): Promise<CallableResponse<'getPushAudience'>> {
  const {audience, isEarlyAccess} = await resolvePushTarget(context, target);
  return {
    audienceSize: await countAudience(context.firestore, audience),
    isEarlyAccess,
  };
}

export async function sendPush(
  context: ServerContext,
  {requestId, ...message}: CallableInput<'sendPush'>,
): Promise<PushCampaign> {
  const {firestore, pushSender, getCurrentTime} = context;
  pushSender.requireConfiguration();
  const {audience, isEarlyAccess} = await resolvePushTarget(context, message);
  const audienceSize = await countAudience(firestore, audience);
  const collection = getCampaignCollection(firestore);
  const document = requestId ? collection.doc(requestId) : collection.doc();

  const campaign = await firestore.runTransaction(async transaction => {
    const existingCampaign = (await transaction.get(document)).data();
    if (existingCampaign) {
      return existingCampaign;
    }
    if (isEarlyAccess) {
      await grantEarlyAccess(firestore, transaction, message);
    }
    const createdAt = getCurrentTime().toISOString();
    return enqueueNextBatch(firestore, transaction, {
      ...message,
      ...audience,
      id: document.id,
      isEarlyAccess,
      audienceSize,
      sentCount: 0,
      failedCount: 0,
      cursor: INITIAL_AUDIENCE_CURSOR,
      batchNumber: 0,
      createdAt,
      updatedAt: createdAt,
    });
  });
  return describeCampaign(campaign, getCurrentTime());
}

export async function getPushCampaign(
  {firestore, getCurrentTime}: ServerContext,
  {campaignId}: CallableInput<'getPushCampaign'>,
): Promise<PushCampaign> {
  const snapshot = await getCampaignCollection(firestore).doc(campaignId).get();
  return describeCampaign(requireCampaign(snapshot), getCurrentTime());
}

/** Returns a campaign that has not failed unchanged, so a repeated request resumes once. */
export function resumePushCampaign(
  context: ServerContext,
  {campaignId}: CallableInput<'resumePushCampaign'>,
): Promise<PushCampaign> {
  const {firestore, pushSender, getCurrentTime} = context;
  pushSender.requireConfiguration();
  const document = getCampaignCollection(firestore).doc(campaignId);
  return firestore.runTransaction(async transaction => {
    const currentTime = getCurrentTime();
    const storedCampaign = requireCampaign(await transaction.get(document));
    const campaign = describeCampaign(storedCampaign, currentTime);
    if (campaign.status !== 'failed') {
      return campaign;
    }
    await resolvePushTarget(context, campaign);
    const resumedCampaign = enqueueNextBatch(firestore, transaction, {
      ...storedCampaign,
      updatedAt: currentTime.toISOString(),
    });
    return describeCampaign(resumedCampaign, currentTime);
  });
}

export async function listPushCampaigns(
  {firestore, getCurrentTime}: ServerContext,
  {cursor}: CallableInput<'listPushCampaigns'>,
): Promise<Page<PushCampaign>> {
  const {items, nextCursor} = await readPage(getCampaignCollection(firestore), {
    sortFields: ['createdAt'],
    direction: 'desc',
    cursor,
  });
  return {
    items: items.map(campaign => describeCampaign(campaign, getCurrentTime())),
    nextCursor,
  };
}
