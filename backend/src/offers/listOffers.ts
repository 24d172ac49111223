import type {CallableInput, Coordinates, OfferPage} from '@zuckerl/contracts';
import {findCity} from '../cities/cityCatalog';
import type {CallContext} from '../core/endpoint';
import {slicePage} from '../core/paging';
import {createMarkers} from './markers';
import {findNearestBranch} from './nearestBranch';
import {compareNewestFirst} from './offerCatalog';
import {findOfferMatches, type OfferMatch} from './offerMatches';
import {createOfferSummary} from './offerSummary';

function sortByDistance(
  matches: OfferMatch[],
  origin: Coordinates,
): OfferMatch[] {
  return matches
    .map(match => ({
      match,
      distanceMeters: findNearestBranch(match.points, origin).distanceMeters,
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({match}) => match);
}

function sortMatches(
  matches: OfferMatch[],
  {query, sortOrder, userCoordinates}: CallableInput<'listOffers'>,
): OfferMatch[] {
  if (sortOrder === 'newest') {
    return matches.toSorted((first, second) =>
      compareNewestFirst(first.offer, second.offer),
    );
  }
  return userCoordinates && !query
    ? sortByDistance(matches, userCoordinates)
    : matches;
}

function moveEarlyAccessFirst(matches: OfferMatch[]): OfferMatch[] {
  return [
    ...matches.filter(match => match.isEarlyAccess),
    ...matches.filter(match => !match.isEarlyAccess),
  ];
}

export async function listOffers(
  context: CallContext<'listOffers'>,
  request: CallableInput<'listOffers'>,
): Promise<OfferPage> {
  const {cityId, bounds, userCoordinates, cursor} = request;
  const [matches, origin] = await Promise.all([
    findOfferMatches(context, request),
    userCoordinates ?? findCity(context, cityId),
  ]);
  const page = slicePage(
    moveEarlyAccessFirst(sortMatches(matches, request)),
    cursor,
  );
  return {
    ...page,
    items: page.items.map(match => createOfferSummary(match, origin)),
    markers: bounds ? createMarkers(matches, bounds) : undefined,
  };
}
