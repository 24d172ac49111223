import {
  getRedemptionStatus,
  normalizeRedemptionCode,
  type CallableInput,
  type Scan,
} from '@zuckerl/contracts';
import {FieldValue} from 'firebase-admin/firestore';
import type {CallContext} from '../core/endpoint';
import {createRefusal} from '../core/refusal';
import {pickShardId} from '../core/shardedCounters';
import {incrementDailyCounter} from '../statistics/dailyCounters';
import {isRedemptionCode} from './redemptionCode';
import {convertToScan} from './redemptionResponses';
import {
  getRedemptionCollection,
  getUsedCounterCollection,
} from './redemptionStore';

export async function scanRedemption(
  {firestore, caller, getCurrentTime}: CallContext<'scanRedemption'>,
  {code: scannedText, requestId}: CallableInput<'scanRedemption'>,
): Promise<Scan> {
  const code = normalizeRedemptionCode(scannedText);
  if (!isRedemptionCode(code)) {
    throw createRefusal(
      'invalid-code',
      'code is not in the format of a redemption code',
    );
  }
  const document = getRedemptionCollection(firestore).doc(code);

  return firestore.runTransaction(async transaction => {
    const redemption = (await transaction.get(document)).data();
    if (redemption?.partnerId !== caller.partnerId) {
      throw createRefusal(
        'invalid-code',
        `code names no redemption of partner ${caller.partnerId}`,
      );
    }
    if (redemption.usedAt) {
      const {usedAt, scanRequestId} = redemption;
      if (requestId && requestId === scanRequestId) {
        return convertToScan({...redemption, usedAt});
      }
      throw createRefusal('code-used', `code was used at ${usedAt}`, {usedAt});
    }
    const currentTime = getCurrentTime();
    if (
      redemption.isReplaced ||
      getRedemptionStatus(redemption, currentTime) === 'expired'
    ) {
      throw createRefusal(
        'code-expired',
        `code expired at ${redemption.expiresAt}`,
      );
    }

    const usedAt = currentTime.toISOString();
    transaction.update(document, {usedAt, scanRequestId: requestId});
    transaction.set(
      getUsedCounterCollection(firestore, redemption.offerId).doc(
        pickShardId(),
      ),
      {usedCount: FieldValue.increment(1)},
      {merge: true},
    );
    incrementDailyCounter(firestore, transaction, 'scannedCount', redemption);
    return convertToScan({...redemption, usedAt});
  });
}
