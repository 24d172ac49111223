import {getRedemptionStatus} from '@zuckerl/contracts';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  getQuotaDocument,
  getRedemptionCollection,
  type RedemptionQuota,
  type StoredRedemption,
} from './redemptionStore';

export interface QuotaUsage extends Pick<RedemptionQuota, 'usedCount'> {
  pendingRedemptions: StoredRedemption[];
}

export async function readQuotaUsage(
  firestore: Firestore,
  {offerId, userId}: Pick<RedemptionQuota, 'offerId' | 'userId'>,
  transaction?: Transaction,
): Promise<QuotaUsage> {
  const quotaDocument = getQuotaDocument(firestore, offerId, userId);
  const quota = await (transaction?.get(quotaDocument) ?? quotaDocument.get());
  const {usedCount = 0, pendingCodes = []} = quota.data() ?? {};
  if (pendingCodes.length === 0) {
    return {usedCount, pendingRedemptions: []};
  }
  const snapshots = await (transaction ?? firestore).getAll(
    ...pendingCodes.map(code => getRedemptionCollection(firestore).doc(code)),
  );
  return {
    usedCount,
    pendingRedemptions: snapshots.map(
      snapshot => snapshot.data() as StoredRedemption,
    ),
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
