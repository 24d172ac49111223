import type {Offer} from '@zuckerl/contracts';
import {getViennaDayEnd} from '@zuckerl/contracts/viennaTime';
import {getCachedValue} from '../core/getCachedValue';

/** Time zone conversion is slow, and offers share few dates. */
const expiryInstantsByDate = new Map<string, string>();

export function isOfferValidOn(
  {validFrom, validTo}: Offer,
  calendarDate: string,
): boolean {
  return validFrom <= calendarDate && calendarDate <= validTo;
}

/** The exclusive end of `validTo` in Vienna. */
export function getOfferExpiry({validTo}: Offer): string {
  return getCachedValue(expiryInstantsByDate, validTo, () =>
    getViennaDayEnd(validTo).toISOString(),
  );
}
