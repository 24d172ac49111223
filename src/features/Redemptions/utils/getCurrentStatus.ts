import {
  getRedemptionStatus,
  type Redemption,
  type RedemptionStatus,
} from '@zuckerl/contracts';

/** The status that the server last reported, or `expired` once an active code's time is up. */
export function getCurrentStatus(
  redemption: Redemption,
  serverTime: Date,
): RedemptionStatus {
  return redemption.status === 'active'
    ? getRedemptionStatus(redemption, serverTime)
    : redemption.status;
}
