import type {Endpoints} from '../core/endpoint';
import {
  getPushAudience,
  getPushCampaign,
  listPushCampaigns,
  resumePushCampaign,
  sendPush,
} from './campaigns';
import {sendTestPush} from './sendTestPush';

export const pushEndpoints = {
  getPushAudience: {handleRequest: getPushAudience},
  sendTestPush: {handleRequest: sendTestPush, secrets: ['PUSH_RELAY_SECRET']},
  sendPush: {handleRequest: sendPush, secrets: ['PUSH_RELAY_SECRET']},
  resumePushCampaign: {
    handleRequest: resumePushCampaign,
    secrets: ['PUSH_RELAY_SECRET'],
  },
  getPushCampaign: {handleRequest: getPushCampaign},
  listPushCampaigns: {handleRequest: listPushCampaigns},
} satisfies Partial<Endpoints>;
