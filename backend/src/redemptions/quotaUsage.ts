import {getRedemptionStatus} from '@zuckerl/contracts';
import type {Firestore, Timestamp} from 'firebase-admin/firestore';
import {
  getQuotaDocument,
  getRedemptionCollection,
  type RedemptionQuota,
  type StoredRedemption,
} from './redemptionStore';

/** Each `updateTime` is the precondition for writing that document. */
export interface QuotaUsage extends Pick<RedemptionQuota, 'usedCount'> {
  /** Undefined while the quota document does not exist. */
  updateTime?: Timestamp;
  pendingRedemptions: (StoredRedemption & {updateTime?: Timestamp})[];
}

export async function readQuotaUsage(
  firestore: Firestore,
  {offerId, userId}: Pick<RedemptionQuota, 'offerId' | 'userId'>,
): Promise<QuotaUsage> {
  const quota = await getQuotaDocument(firestore, offerId, userId).get();
  const {usedCount = 0, pendingCodes = []} = quota.data() ?? {};
  const snapshots = await Promise.all(
    pendingCodes.map(code =>
      getRedemptionCollection(firestore).doc(code).get(),
    ),
  );
  return {
    usedCount,
    updateTime: quota.updateTime,
    pendingRedemptions: snapshots.map(snapshot => ({
      ...(snapshot.data() as StoredRedemption),
      updateTime: snapshot.updateTime,
    })),
  };
}

/** Counts the used and the active codes: those that count toward `maxRedemptionsPerUser`. */
export function countConsumedCodes(
  {usedCount, pendingRedemptions}: QuotaUsage,
  currentTime: Date,
): number {
  const unexpiredRedemptions = pendingRedemptions.filter(
    redemption => getRedemptionStatus(redemption, currentTime) !== 'expired',
  );
  return usedCount + unexpiredRedemptions.length;
}
