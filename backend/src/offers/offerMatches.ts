import {isOfferInCity, type CallableInput} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import type {CallContext} from '../core/endpoint';
import {readProfile} from '../profiles/profileStore';
import {isInEarlyAccess, isInPushAudience} from '../push/earlyAccess';
import {loadOfferCatalog, type StoredOffer} from './offerCatalog';
import {
  findPointsInside,
  getOfferEntries,
  getOfferEntry,
  type BranchPoint,
  type OfferEntry,
} from './offerEntries';

export interface OfferMatch {
  offer: StoredOffer;
  /** The offer's branches inside the request's `bounds`, or all of them without `bounds`. */
  points: BranchPoint[];
  isEarlyAccess: boolean;
}

type EntryFilter = (entry: OfferEntry) => boolean;

function createRequestFilter({
  cityId,
  bounds,
  category,
  kind,
  offerIds,
}: CallableInput<'listOffers'>): EntryFilter {
  const requestedIds = offerIds && new Set(offerIds);
  const isInArea: EntryFilter = bounds
    ? entry => findPointsInside(entry, bounds).length > 0
    : entry => requestedIds !== undefined || isOfferInCity(entry, cityId);
  return entry =>
    (!category || entry.category === category) &&
    (!kind || entry.kind === kind) &&
    (!requestedIds || requestedIds.has(entry.id)) &&
    isInArea(entry);
}

/** Reads the caller's profile only when one of `entries` is in early access. */
async function filterVisibleEntries(
  {firestore, caller}: CallContext<'listOffers'>,
  entries: OfferEntry[],
  currentTime: Date,
): Promise<OfferEntry[]> {
  const currentDay = Date.parse(getViennaDate(currentTime));
  const currentTimeMs = currentTime.getTime();
  const isPublic: EntryFilter = entry => entry.publicationTime <= currentTimeMs;
  const isPushed: EntryFilter = entry =>
    !isPublic(entry) && isInEarlyAccess(entry.offer, currentTime);
  const profile = entries.some(isPushed)
    ? await readProfile(firestore, caller.userId)
    : null;
  return entries.filter(
    entry =>
      entry.firstDay <= currentDay &&
      currentDay <= entry.lastDay &&
      (isPublic(entry) ||
        (isPushed(entry) && isInPushAudience(profile, entry.offer))),
  );
}

/** The offers that match `request` and that the caller may see now, by relevance or newest first. */
export async function findOfferMatches(
  context: CallContext<'listOffers'>,
  request: CallableInput<'listOffers'>,
): Promise<OfferMatch[]> {
  const {query, bounds} = request;
  const catalog = await loadOfferCatalog(context);
  const currentTime = context.getCurrentTime();
  const requestedEntries = getOfferEntries(catalog.getRecords()).filter(
    createRequestFilter(request),
  );
  let entries = await filterVisibleEntries(
    context,
    requestedEntries,
    currentTime,
  );
  if (query) {
    const offers = entries.map(entry => entry.offer);
    entries = catalog.searchRecords(offers, query).map(getOfferEntry);
  }
  const currentTimeMs = currentTime.getTime();
  return entries.map(entry => ({
    offer: entry.offer,
    points: bounds ? findPointsInside(entry, bounds) : entry.points,
    isEarlyAccess: entry.publicationTime > currentTimeMs,
  }));
}
