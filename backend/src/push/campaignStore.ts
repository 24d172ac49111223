import type {PushCampaign} from '@zuckerl/contracts';
import type {
  CollectionReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';
import type {Audience, AudienceCursor} from './audience';

export const BATCH_TIMEOUT_SECONDS = 90;
/** After this time without progress, the trigger has crashed or its event was lost. */
const PROGRESS_TIMEOUT_SECONDS = 2 * BATCH_TIMEOUT_SECONDS;

export interface StoredCampaign extends PushCampaign, Audience {
  /** Where the current batch starts; null once the campaign is completed. */
  cursor: AudienceCursor | null;
  /** Only the batch with this number may send and advance the cursor. */
  batchNumber: number;
  updatedAt: string;
}

/** Exists from its creation, which fires the trigger, until the trigger claims it. */
interface PushBatch {
  campaignId: string;
  batchNumber: number;
}

export function getCampaignCollection(
  firestore: Firestore,
): CollectionReference<StoredCampaign> {
  return getCollection(firestore, 'pushCampaigns');
}

export function getBatchCollection(
  firestore: Firestore,
): CollectionReference<PushBatch> {
  return getCollection(firestore, 'pushBatches');
}

/** Stores the campaign as sending, and creates the batch that continues from its cursor. */
export function enqueueNextBatch(
  firestore: Firestore,
  transaction: Transaction,
  campaign: Omit<StoredCampaign, 'status'>,
): StoredCampaign {
  const batchNumber = campaign.batchNumber + 1;
  const sendingCampaign: StoredCampaign = {
    ...campaign,
    batchNumber,
    status: 'sending',
    failureMessage: undefined,
  };
  transaction.set(
    getCampaignCollection(firestore).doc(campaign.id),
    sendingCampaign,
  );
  transaction.create(getBatchCollection(firestore).doc(), {
    campaignId: campaign.id,
    batchNumber,
  });
  return sendingCampaign;
}

/** A campaign that makes no progress is reported as failed, so that an editor can resume it. */
export function describeCampaign(
  {cityIds, cursor, batchNumber, updatedAt, ...campaign}: StoredCampaign,
  currentTime: Date,
): PushCampaign {
  const idleSeconds = (currentTime.getTime() - Date.parse(updatedAt)) / 1000;
  if (campaign.status === 'sending' && idleSeconds > PROGRESS_TIMEOUT_SECONDS) {
    return {
      ...campaign,
      status: 'failed',
      failureMessage: `no batch finished within ${PROGRESS_TIMEOUT_SECONDS} seconds`,
    };
  }
  return campaign;
}
