import type {Redemption, Scan} from '@zuckerl/contracts';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';

/** The document id is the code, which makes codes unique and a scan one document read. */
export interface StoredRedemption extends Pick<
  Redemption,
  'offerId' | 'code' | 'createdAt' | 'expiresAt' | 'usedAt'
> {
  /** Removed by account deletion. */
  userId?: string;
  partnerId: string;
  offer: Redemption['offer'] & Scan['offer'];
  redeemRequestId?: string;
  scanRequestId?: string;
  /** Set when the code expired and `redeem` issued another, so that no slower clock accepts both. */
  isReplaced?: boolean;
}

/** One user's codes for one offer. Only `redeem` writes it, so a scan never recreates a deleted one. */
export interface RedemptionQuota {
  offerId: string;
  userId: string;
  /** The used codes that are no longer in `pendingCodes`. */
  usedCount: number;
  /** The codes that were active at the last `redeem`; their documents hold the current status. */
  pendingCodes: string[];
}

export function getRedemptionCollection(
  firestore: Firestore,
): CollectionReference<StoredRedemption> {
  return getCollection(firestore, 'redemptions');
}

export function getQuotaCollection(
  firestore: Firestore,
): CollectionReference<RedemptionQuota> {
  return getCollection(firestore, 'redemptionQuotas');
}

export function getQuotaDocument(
  firestore: Firestore,
  offerId: string,
  userId: string,
): DocumentReference<RedemptionQuota> {
  return getQuotaCollection(firestore).doc(`${offerId}_${userId}`);
}

/** The shards of an offer's total of used codes. */
export function getUsedCounterCollection(
  firestore: Firestore,
  offerId: string,
): CollectionReference<{usedCount: number}> {
  return getCollection(firestore, `offers/${offerId}/usedCounters`);
}
