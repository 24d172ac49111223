import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import {consumeDocument, tryWrite} from '../core/conditionalWrites';
import type {ServerContext} from '../core/serverContext';
import {NO_PUSH_TOKEN} from '../profiles/pushTokens';
import {readAudiencePage, type AudienceCursor} from './audience';
import {
  enqueueNextBatch,
  getBatchCollection,
  getCampaignCollection,
  type StoredCampaign,
} from './campaignStore';
import type {PushRecipient} from './pushSender';

/** Deletes the batch document, so that only one delivery of an event gets the campaign. */
async function claimBatch(
  firestore: Firestore,
  batchId: string,
): Promise<StoredCampaign | undefined> {
  const batch = await consumeDocument(
    getBatchCollection(firestore).doc(batchId),
  );
  if (!batch) {
    return undefined;
  }
  const campaign = (
    await getCampaignCollection(firestore).doc(batch.campaignId).get()
  ).data();
  return campaign?.batchNumber === batch.batchNumber ? campaign : undefined;
}

/** A profile that changed since it was read is skipped, because it may hold a new token. */
async function removeTokens(
  profileDocuments: QueryDocumentSnapshot[],
  pushTokens: string[],
): Promise<void> {
  await Promise.all(
    profileDocuments
      .filter(document =>
        pushTokens.includes(String(document.get('pushToken'))),
      )
      .map(({ref, updateTime}) =>
        tryWrite(ref.update(NO_PUSH_TOKEN, {lastUpdateTime: updateTime})),
      ),
  );
}

async function sendPage(
  {firestore, pushSender}: ServerContext,
  campaign: StoredCampaign,
  cursor: AudienceCursor,
): Promise<StoredCampaign> {
  const {profileDocuments, nextCursor} = await readAudiencePage(
    firestore,
    campaign,
    cursor,
  );
  const recipients = profileDocuments.map(
    document => document.data() as PushRecipient,
  );
  const failures = await pushSender.sendMessage(campaign, recipients);
  await removeTokens(
    profileDocuments,
    failures
      .filter(({isUnregistered}) => isUnregistered)
      .map(({pushToken}) => pushToken),
  );
  return {
    ...campaign,
    status: nextCursor ? 'sending' : 'completed',
    cursor: nextCursor,
    sentCount: campaign.sentCount + recipients.length - failures.length,
    failedCount: campaign.failedCount + failures.length,
  };
}

function markFailed(campaign: StoredCampaign, error: unknown): StoredCampaign {
  logger.error(
    `batch ${campaign.batchNumber} of campaign ${campaign.id} failed`,
    error,
  );
  return {
    ...campaign,
    status: 'failed',
    failureMessage:
      error instanceof HttpsError
        ? error.message
        : 'deliverPushBatch failed; see its logs',
  };
}

async function saveProgress(
  {firestore, getCurrentTime}: ServerContext,
  campaign: StoredCampaign,
): Promise<void> {
  const document = getCampaignCollection(firestore).doc(campaign.id);
  const updatedCampaign = {
    ...campaign,
    updatedAt: getCurrentTime().toISOString(),
  };
  await firestore.runTransaction(async transaction => {
    const wasResumed =
      (await transaction.get(document)).data()?.batchNumber !==
      campaign.batchNumber;
    if (wasResumed) {
      return;
    }
    if (campaign.status === 'sending') {
      enqueueNextBatch(firestore, transaction, updatedCampaign);
    } else {
      transaction.set(document, updatedCampaign);
    }
  });
}

/** Sends one page of the audience and creates the next batch. A failure keeps the cursor. */
export async function deliverBatch(
  context: ServerContext,
  batchId: string,
): Promise<void> {
  const campaign = await claimBatch(context.firestore, batchId);
  if (!campaign?.cursor) {
    return;
  }
  const updatedCampaign = await sendPage(
    context,
    campaign,
    campaign.cursor,
  ).catch((error: unknown) => markFailed(campaign, error));
  await saveProgress(context, updatedCampaign);
}
