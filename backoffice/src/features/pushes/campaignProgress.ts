import type {PushCampaign} from '@zuckerl/contracts';

const POLL_INTERVAL_MS = 1_500;

export function getPollInterval(campaigns: PushCampaign[]): number | false {
  return campaigns.some(({status}) => status === 'sending') && POLL_INTERVAL_MS;
}

/** The audience can grow or shrink during delivery, so the counts need not add up to `audienceSize`. */
export function getProgressPercentage({
  status,
  audienceSize,
  sentCount,
  failedCount,
}: Pick<
  PushCampaign,
  'status' | 'audienceSize' | 'sentCount' | 'failedCount'
>): number {
  return status === 'completed'
    ? 100
    : Math.min(
        100,
        (100 * (sentCount + failedCount)) / Math.max(1, audienceSize),
      );
}
