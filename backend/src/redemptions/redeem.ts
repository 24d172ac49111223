import {
  getRedemptionStatus,
  REDEMPTION_LIFETIME_MS,
  type CallableInput,
  type Offer,
  type Redemption,
  type RedemptionStatus,
} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import type {Firestore, WriteBatch} from 'firebase-admin/firestore';
import {tryWrite} from '../core/conditionalWrites';
import type {CallContext} from '../core/endpoint';
import {createRefusal} from '../core/refusal';
import {isOfferValidOn} from '../offers/offerValidity';
import {readAccessible} from '../push/earlyAccess';
import {incrementDailyCounter} from '../statistics/dailyCounters';
import {
  countConsumedCodes,
  readQuotaUsage,
  type QuotaUsage,
} from './quotaUsage';
import {generateRedemptionCode} from './redemptionCode';
import {convertToRedemption} from './redemptionResponses';
import {
  getQuotaDocument,
  getRedemptionCollection,
  type StoredRedemption,
} from './redemptionStore';

async function readRedeemableOffer(
  context: CallContext<'redeem'>,
  offerId: string,
): Promise<Offer> {
  const offer = await readAccessible(
    context,
    'offers',
    offerId,
    context.caller.userId,
  );
  if (offer.kind !== 'in_store') {
    throw createRefusal(
      'invalid-request',
      `offerId ${offerId} names an online offer`,
      {field: 'offerId'},
    );
  }
  const currentDate = getViennaDate(context.getCurrentTime());
  if (!isOfferValidOn(offer, currentDate)) {
    throw createRefusal(
      'closed',
      `offer ${offerId} is not valid on ${currentDate}`,
    );
  }
  return offer;
}

export function buildRedemption(
  offer: Offer,
  currentTime: Date,
): StoredRedemption {
  const {partnerName, title, discountText, category, imageUrl, conditions} =
    offer;
  return {
    code: generateRedemptionCode(),
    offerId: offer.id,
    partnerId: offer.partnerId,
    offer: {partnerName, title, discountText, category, imageUrl, conditions},
    createdAt: currentTime.toISOString(),
    expiresAt: new Date(
      currentTime.getTime() + REDEMPTION_LIFETIME_MS,
    ).toISOString(),
  };
}

/** Adds the new code to the quota and takes the used and the expired ones out of `pendingCodes`. */
function writeQuota(
  firestore: Firestore,
  batch: WriteBatch,
  usage: QuotaUsage,
  {code, offerId, userId, createdAt}: StoredRedemption & {userId: string},
): void {
  const filterPending = (
    status: RedemptionStatus,
  ): QuotaUsage['pendingRedemptions'] =>
    usage.pendingRedemptions.filter(
      pending => getRedemptionStatus(pending, new Date(createdAt)) === status,
    );

  const quotaDocument = getQuotaDocument(firestore, offerId, userId);
  const quota = {
    offerId,
    userId,
    usedCount: usage.usedCount + filterPending('used').length,
    pendingCodes: [...filterPending('active').map(active => active.code), code],
  };
  if (usage.updateTime) {
    batch.update(quotaDocument, quota, {lastUpdateTime: usage.updateTime});
  } else {
    batch.create(quotaDocument, quota);
  }
  for (const expired of filterPending('expired')) {
    batch.update(
      getRedemptionCollection(firestore).doc(expired.code),
      {isReplaced: true},
      {lastUpdateTime: expired.updateTime},
    );
  }
}

/**
 * An optimistic transaction: the batch commits only if the quota is unchanged since it was read.
 * With `runTransaction`, parallel calls of one user would wait for each other's read locks.
 */
export async function redeemOffer(
  context: CallContext<'redeem'>,
  request: CallableInput<'redeem'>,
): Promise<Redemption> {
  const {firestore, getCurrentTime} = context;
  const {userId} = context.caller;
  const {offerId, requestId} = request;
  // The offer's refusal is deferred, so that a retry gets its code after the offer was withdrawn.
  const offerRead = readRedeemableOffer(context, offerId);
  const [usage] = await Promise.all([
    readQuotaUsage(firestore, {offerId, userId}),
    Promise.allSettled([offerRead]),
  ]);
  const previousResult = usage.pendingRedemptions.find(
    ({redeemRequestId}) => requestId && redeemRequestId === requestId,
  );
  if (previousResult) {
    return convertToRedemption(previousResult, userId, getCurrentTime());
  }

  const offer = await offerRead;
  const currentTime = getCurrentTime();
  if (countConsumedCodes(usage, currentTime) >= offer.maxRedemptionsPerUser) {
    throw createRefusal(
      'already-redeemed',
      `the caller has reached maxRedemptionsPerUser ${offer.maxRedemptionsPerUser}`,
    );
  }

  const redemption = {
    ...buildRedemption(offer, currentTime),
    userId,
    redeemRequestId: requestId,
  };
  const batch = firestore.batch();
  batch.create(
    getRedemptionCollection(firestore).doc(redemption.code),
    redemption,
  );
  writeQuota(firestore, batch, usage, redemption);
  incrementDailyCounter(firestore, batch, 'issuedCount', redemption);

  // The commit fails when another call came first or the generated code is taken.
  const isIssued = await tryWrite(batch.commit());
  return isIssued
    ? convertToRedemption(redemption, userId, getCurrentTime())
    : redeemOffer(context, request);
}
