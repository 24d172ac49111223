import {
  getRedemptionStatus,
  type Redemption,
  type Scan,
} from '@zuckerl/contracts';
import type {StoredRedemption} from './redemptionStore';

export type UsedRedemption = StoredRedemption & {usedAt: string};

export function convertToRedemption(
  redemption: StoredRedemption,
  userId: string,
  currentTime: Date,
): Redemption {
  const {code, offerId, createdAt, expiresAt, usedAt} = redemption;
  const {conditions, ...offer} = redemption.offer;
  return {
    id: code,
    offerId,
    userId,
    code,
    createdAt,
    expiresAt,
    usedAt,
    offer,
    status: getRedemptionStatus(redemption, currentTime),
    serverTime: currentTime.toISOString(),
  };
}

export function convertToScan(redemption: UsedRedemption): Scan {
  const {code, offerId, usedAt} = redemption;
  const {category, imageUrl, ...offer} = redemption.offer;
  return {id: code, offerId, code, status: 'used', usedAt, offer};
}
