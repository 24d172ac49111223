import type {OfferDetail} from '@zuckerl/contracts';
import {AggregateField} from 'firebase-admin/firestore';
import type {ServerContext} from '../core/serverContext';
import {countConsumedCodes, readQuotaUsage} from './quotaUsage';
import {getUsedCounterCollection} from './redemptionStore';

export async function readRedemptionCounts(
  {firestore, getCurrentTime}: ServerContext,
  offerId: string,
  userId: string | null,
): Promise<Pick<OfferDetail, 'redemptionCount' | 'userRedemptionCount'>> {
  const [totals, usage] = await Promise.all([
    getUsedCounterCollection(firestore, offerId)
      .aggregate({usedCount: AggregateField.sum('usedCount')})
      .get(),
    userId === null ? null : readQuotaUsage(firestore, {offerId, userId}),
  ]);
  return {
    redemptionCount: totals.data().usedCount,
    userRedemptionCount: usage
      ? countConsumedCodes(usage, getCurrentTime())
      : 0,
  };
}
