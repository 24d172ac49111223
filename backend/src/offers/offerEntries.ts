import type {Bounds, Branch, Coordinates} from '@zuckerl/contracts';
import {getCachedValue} from '../catalog/getCachedValue';
import type {StoredOffer} from './offerCatalog';

export interface BranchPoint extends Coordinates {
  branch: Branch;
}

/** What every `listOffers` call scans, in a form that is several times faster than the document. */
export interface OfferEntry extends Pick<
  StoredOffer,
  'id' | 'category' | 'kind' | 'cityIds'
> {
  offer: StoredOffer;
  /** Infinite for a draft and for an archived offer. */
  publicationTime: number;
  /** `validFrom` and `validTo` as `Date.parse` returns them. */
  firstDay: number;
  lastDay: number;
  points: BranchPoint[];
  boundingBox: Bounds;
}

/** One string for each city keeps the scan inside the CPU cache. */
const internedCityIds = new Map<string, string>();
const entriesByOffer = new WeakMap<StoredOffer, OfferEntry>();
const entriesByOfferList = new WeakMap<readonly StoredOffer[], OfferEntry[]>();

function createOfferEntry(offer: StoredOffer): OfferEntry {
  const {id, category, kind, cityIds, isArchived, publishedAt, branches} =
    offer;
  const latitudes = branches.map(branch => branch.lat);
  const longitudes = branches.map(branch => branch.lng);
  return {
    offer,
    id,
    category,
    kind,
    cityIds: cityIds.map(cityId =>
      getCachedValue(internedCityIds, cityId, () => cityId),
    ),
    publicationTime:
      isArchived || publishedAt === null ? Infinity : Date.parse(publishedAt),
    firstDay: Date.parse(offer.validFrom),
    lastDay: Date.parse(offer.validTo),
    points: branches.map(branch => ({
      lat: branch.lat,
      lng: branch.lng,
      branch,
    })),
    boundingBox: {
      north: Math.max(...latitudes),
      south: Math.min(...latitudes),
      east: Math.max(...longitudes),
      west: Math.min(...longitudes),
    },
  };
}

export function getOfferEntry(offer: StoredOffer): OfferEntry {
  return getCachedValue(entriesByOffer, offer, createOfferEntry);
}

/** The catalog replaces its list on each change, so the list's identity is the cache key. */
export function getOfferEntries(offers: readonly StoredOffer[]): OfferEntry[] {
  return getCachedValue(entriesByOfferList, offers, () =>
    offers.map(getOfferEntry),
  );
}

export function findPointsInside(
  {points, boundingBox}: OfferEntry,
  {north, south, east, west}: Bounds,
): BranchPoint[] {
  if (
    boundingBox.south > north ||
    boundingBox.north < south ||
    boundingBox.west > east ||
    boundingBox.east < west
  ) {
    return [];
  }
  if (
    boundingBox.north <= north &&
    boundingBox.south >= south &&
    boundingBox.east <= east &&
    boundingBox.west >= west
  ) {
    return points;
  }
  return points.filter(
    ({lat, lng}) => south <= lat && lat <= north && west <= lng && lng <= east,
  );
}
