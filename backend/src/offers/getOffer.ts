import type {CallableInput, OfferDetail} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import {omitStorageFields} from '../content/contentStore';
import {createNotFoundRefusal} from '../content/visibility';
import type {CallContext} from '../core/endpoint';
import {isInEarlyAccess, readAccessible} from '../push/earlyAccess';
import {readRedemptionCounts} from '../redemptions/redemptionCounts';
import {getOfferExpiry, isOfferValidOn} from './offerValidity';

export async function getOffer(
  context: CallContext<'getOffer'>,
  {offerId}: CallableInput<'getOffer'>,
): Promise<OfferDetail> {
  const {userId} = context.caller;
  const [offer, redemptionCounts] = await Promise.all([
    readAccessible(context, 'offers', offerId, userId),
    readRedemptionCounts(context, offerId, userId),
  ]);
  const currentTime = context.getCurrentTime();
  if (!isOfferValidOn(offer, getViennaDate(currentTime))) {
    throw createNotFoundRefusal('offers', offerId);
  }
  return {
    ...omitStorageFields(offer),
    ...redemptionCounts,
    expiresAt: getOfferExpiry(offer),
    isEarlyAccess: isInEarlyAccess(offer, currentTime),
  };
}
