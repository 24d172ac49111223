import {object} from 'yup';
import type {CallableContracts, EmptyResponse, Page} from './callableContract';
import {createEnumField, idField, pageRequestSchema, textField} from './fields';
import {LIMITS} from './limits';

export const PUSH_COLLECTION_NAMES = ['offers', 'contests'] as const;
export const DEEP_LINK_PREFIX = 'zuckerl://';

export interface PushTarget {
  collectionName: (typeof PUSH_COLLECTION_NAMES)[number];
  recordId: string;
}

export interface PushCampaign extends PushTarget {
  id: string;
  title: string;
  message: string;
  status: 'sending' | 'completed' | 'failed';
  isEarlyAccess: boolean;
  audienceSize: number;
  sentCount: number;
  failedCount: number;
  failureMessage?: string;
  createdAt: string;
}

export function buildDeepLink({collectionName, recordId}: PushTarget): string {
  return `${DEEP_LINK_PREFIX}${collectionName}/${recordId}`;
}

const pushTargetSchema = object({
  collectionName: createEnumField(PUSH_COLLECTION_NAMES).required(),
  recordId: idField.required(),
});

export const pushMessageSchema = pushTargetSchema.shape({
  title: textField.max(LIMITS.pushTitleLength).required(),
  message: textField.max(LIMITS.pushMessageLength).required(),
});

export interface PushCampaignResponses {
  /** Refused with `closed` for a draft and for a record that is not yet or no longer valid. */
  getPushAudience: Pick<PushCampaign, 'audienceSize' | 'isEarlyAccess'>;
  /** Sends to the caller's own phone; `not-found` when their profile has no token. */
  sendTestPush: EmptyResponse;
  sendPush: PushCampaign;
  resumePushCampaign: PushCampaign;
  getPushCampaign: PushCampaign;
  listPushCampaigns: Page<PushCampaign>;
}

const campaignRequestSchema = object({campaignId: idField.required()});

export const pushCampaignCallables = {
  getPushAudience: {access: 'editor', schema: pushTargetSchema},
  sendTestPush: {access: 'editor', schema: pushMessageSchema},
  // Requests with the same requestId create one campaign.
  sendPush: {
    access: 'editor',
    schema: pushMessageSchema.shape({requestId: idField}),
  },
  resumePushCampaign: {access: 'editor', schema: campaignRequestSchema},
  getPushCampaign: {access: 'editor', schema: campaignRequestSchema},
  listPushCampaigns: {access: 'editor', schema: pageRequestSchema},
} satisfies CallableContracts<PushCampaignResponses>;
