import {
  isOfferInCity,
  isPublished,
  type Bounds,
  type Branch,
  type CallableInput,
  type Coordinates,
} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import type {CallContext} from '../core/endpoint';
import {readProfile} from '../profiles/profileStore';
import {isInEarlyAccess, isInPushAudience} from '../push/earlyAccess';
import {loadOfferCatalog, type StoredOffer} from './offerCatalog';
import {isOfferValidOn} from './offerValidity';

export interface OfferMatch {
  offer: StoredOffer;
  /** The offer's branches inside the request's `bounds`, or all of them without `bounds`. */
  branches: Branch[];
  isEarlyAccess: boolean;
}

type OfferFilter = (offer: StoredOffer) => boolean;

function isInsideBounds(
  {lat, lng}: Coordinates,
  {north, south, east, west}: Bounds,
): boolean {
  return south <= lat && lat <= north && west <= lng && lng <= east;
}

function createRequestFilter({
  cityId,
  bounds,
  category,
  kind,
  offerIds,
}: CallableInput<'listOffers'>): OfferFilter {
  const requestedIds = offerIds && new Set(offerIds);
  const isInArea: OfferFilter = bounds
    ? offer => offer.branches.some(branch => isInsideBounds(branch, bounds))
    : offer => requestedIds !== undefined || isOfferInCity(offer, cityId);
  return offer =>
    (!category || offer.category === category) &&
    (!kind || offer.kind === kind) &&
    (!requestedIds || requestedIds.has(offer.id)) &&
    isInArea(offer);
}

/** The offers that match `request` and that the caller may see now, by relevance or newest first. */
export async function findOfferMatches(
  context: CallContext<'listOffers'>,
  request: CallableInput<'listOffers'>,
): Promise<OfferMatch[]> {
  const catalog = await loadOfferCatalog(context);
  const currentTime = context.getCurrentTime();
  const currentDate = getViennaDate(currentTime);
  const needsProfile = catalog
    .getRecords()
    .some(offer => isInEarlyAccess(offer, currentTime));
  const profile = needsProfile
    ? await readProfile(context.firestore, context.caller.userId)
    : null;

  const isRequested = createRequestFilter(request);
  const isVisible: OfferFilter = offer =>
    isOfferValidOn(offer, currentDate) &&
    (isInEarlyAccess(offer, currentTime)
      ? isInPushAudience(profile, offer)
      : isPublished(offer, currentTime));

  const {query, bounds} = request;
  return catalog
    .findRecords(query, offer => isRequested(offer) && isVisible(offer))
    .map(offer => ({
      offer,
      branches: bounds
        ? offer.branches.filter(branch => isInsideBounds(branch, bounds))
        : offer.branches,
      isEarlyAccess: isInEarlyAccess(offer, currentTime),
    }));
}
