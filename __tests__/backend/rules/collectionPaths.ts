import {CONTENT_COLLECTION_NAMES} from '@zuckerl/contracts';

/** Every collection except `profiles`. `parent` stands for a parent document's id. */
export const SERVER_ONLY_COLLECTION_PATHS = [
  ...CONTENT_COLLECTION_NAMES,
  'contentVersions',
  'contestEntries',
  'dailyCodeCounters',
  'draws',
  'images',
  'offers/parent/usedCounters',
  'passkeyChallenges',
  'passkeys',
  'polls/parent/voteCounters',
  'pushBatches',
  'pushCampaigns',
  'redemptionQuotas',
  'redemptions',
  'signInCodeTotals',
  'signInCodes',
  'staff',
  'votes',
];
