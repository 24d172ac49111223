import type {Coordinates, OfferSummary} from '@zuckerl/contracts';
import {omitStorageFields} from '../content/contentStore';
import {findNearestBranch} from './nearestBranch';
import type {OfferMatch} from './offerMatches';
import {getOfferExpiry} from './offerValidity';

const SUMMARY_CONDITIONS_LENGTH = 200;
/** White space, or the first half of an emoji's surrogate pair. */
const INCOMPLETE_END_PATTERN = /[\s\ud800-\udbff]+$/;

function truncateConditions(conditions: string): string {
  if (conditions.length <= SUMMARY_CONDITIONS_LENGTH) {
    return conditions;
  }
  return `${conditions.slice(0, SUMMARY_CONDITIONS_LENGTH).replace(INCOMPLETE_END_PATTERN, '')}…`;
}

/** Without an `origin`, `nearestBranch` is the first branch. */
export function createOfferSummary(
  {offer, points, isEarlyAccess}: OfferMatch,
  origin: Coordinates | undefined,
): OfferSummary {
  const {branches, ...fields} = omitStorageFields(offer);
  return {
    ...fields,
    conditions: truncateConditions(offer.conditions),
    nearestBranch: origin
      ? findNearestBranch(points, origin).branch
      : (points[0]?.branch ?? null),
    branchCount: branches.length,
    expiresAt: getOfferExpiry(offer),
    isEarlyAccess,
  };
}
