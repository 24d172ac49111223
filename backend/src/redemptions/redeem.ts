import {
  getRedemptionStatus,
  REDEMPTION_LIFETIME_MS,
  type CallableInput,
  type Offer,
  type Redemption,
  type RedemptionStatus,
} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import {
  GrpcStatus,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type {CallContext} from '../core/endpoint';
import {hasErrorCode} from '../core/hasErrorCode';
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
  transaction: Transaction,
  usage: QuotaUsage,
  {code, offerId, userId, createdAt}: StoredRedemption & {userId: string},
): void {
  const getCodes = (status: RedemptionStatus): string[] =>
    usage.pendingRedemptions
      .filter(
        pending => getRedemptionStatus(pending, new Date(createdAt)) === status,
      )
      .map(pending => pending.code);

  transaction.set(getQuotaDocument(firestore, offerId, userId), {
    offerId,
    userId,
    usedCount: usage.usedCount + getCodes('used').length,
    pendingCodes: [...getCodes('active'), code],
  });
  for (const expiredCode of getCodes('expired')) {
    transaction.update(getRedemptionCollection(firestore).doc(expiredCode), {
      isReplaced: true,
    });
  }
}

async function issueCode(
  context: CallContext<'redeem'>,
  transaction: Transaction,
  {offerId, requestId}: CallableInput<'redeem'>,
): Promise<StoredRedemption> {
  const {firestore, getCurrentTime} = context;
  const {userId} = context.caller;
  // The offer is read in parallel and without a lock. Its refusal is deferred until the quota
  // reads end, because a read after the rollback would open a transaction that nothing closes.
  const offerRead = readRedeemableOffer(context, offerId);
  const [usage] = await Promise.all([
    readQuotaUsage(firestore, {offerId, userId}, transaction),
    Promise.allSettled([offerRead]),
  ]);
  const previousResult = usage.pendingRedemptions.find(
    ({redeemRequestId}) => requestId && redeemRequestId === requestId,
  );
  if (previousResult) {
    return previousResult;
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
  transaction.create(
    getRedemptionCollection(firestore).doc(redemption.code),
    redemption,
  );
  writeQuota(firestore, transaction, usage, redemption);
  incrementDailyCounter(firestore, transaction, 'issuedCount', redemption);
  return redemption;
}

export async function redeemOffer(
  context: CallContext<'redeem'>,
  request: CallableInput<'redeem'>,
): Promise<Redemption> {
  const {firestore, caller, getCurrentTime} = context;
  try {
    const redemption = await firestore.runTransaction(transaction =>
      issueCode(context, transaction, request),
    );
    return convertToRedemption(redemption, caller.userId, getCurrentTime());
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) {
      // The generated code is taken and nothing was written.
      return redeemOffer(context, request);
    }
    throw error;
  }
}
