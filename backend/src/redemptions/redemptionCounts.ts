import type {OfferDetail} from '@zuckerl/contracts';
import type {ServerContext} from '../core/serverContext';
import {readCounterTotals} from '../core/shardedCounters';
import {countConsumedCodes, readQuotaUsage} from './quotaUsage';
import {getUsedCounterCollection} from './redemptionStore';

export async function readRedemptionCounts(
  {firestore, getCurrentTime}: ServerContext,
  offerId: string,
  userId: string | null,
): Promise<Pick<OfferDetail, 'redemptionCount' | 'userRedemptionCount'>> {
  const [totals, usage] = await Promise.all([
    readCounterTotals(getUsedCounterCollection(firestore, offerId)),
    userId === null ? null : readQuotaUsage(firestore, {offerId, userId}),
  ]);
  return {
    redemptionCount: totals.get('usedCount') ?? 0,
    userRedemptionCount: usage
      ? countConsumedCodes(usage, getCurrentTime())
      : 0,
  };
}
