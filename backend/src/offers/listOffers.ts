import type {
  Bounds,
  CallableInput,
  Coordinates,
  OfferMarker,
  OfferPage,
} from '@zuckerl/contracts';
import {sortByRank} from '../catalog/sortByRank';
import {findCity} from '../cities/cityCatalog';
import type {CallContext} from '../core/endpoint';
import {slicePage} from '../core/paging';
import {convertToUnitVector} from './branchTable';
import {createMarkers} from './markers';
import {findOfferMatches, type OfferMatches} from './offerMatches';
import {createOfferSummary} from './offerSummary';

/** Ranks for each earth radius: one rank is under 1 mm. */
const DISTANCE_RANK_SCALE = 1e10;

function sortByDistance(
  {table: {branchTable}, offerIndexes}: OfferMatches,
  userCoordinates: Coordinates,
  bounds: Bounds | null | undefined,
): number[] {
  const origin = convertToUnitVector(userCoordinates);
  return sortByRank(offerIndexes, offerIndex => {
    const {squaredDistance} = branchTable.findNearestBranch(
      offerIndex,
      origin,
      bounds,
    );
    return Math.round(Math.sqrt(squaredDistance) * DISTANCE_RANK_SCALE);
  });
}

function sortMatches(
  matches: OfferMatches,
  {query, sortOrder, userCoordinates, bounds}: CallableInput<'listOffers'>,
): number[] {
  if (sortOrder === 'newest') {
    // The catalog is ordered newest first.
    return sortByRank(matches.offerIndexes, offerIndex => offerIndex);
  }
  return userCoordinates && !query
    ? sortByDistance(matches, userCoordinates, bounds)
    : matches.offerIndexes;
}

function moveEarlyAccessFirst(
  {earlyAccessIndexes}: OfferMatches,
  offerIndexes: number[],
): number[] {
  return [
    ...offerIndexes.filter(index => earlyAccessIndexes.has(index)),
    ...offerIndexes.filter(index => !earlyAccessIndexes.has(index)),
  ];
}

function selectPinnedMatches(
  matches: OfferMatches,
  markers: OfferMarker[],
): OfferMatches {
  const pinnedIndexes = new Set(
    markers
      .filter(marker => 'offerId' in marker)
      .map(pin => matches.table.indexesById.get(pin.offerId)),
  );
  return {
    ...matches,
    offerIndexes: matches.offerIndexes.filter(index =>
      pinnedIndexes.has(index),
    ),
  };
}

export async function listOffers(
  context: CallContext<'listOffers'>,
  request: CallableInput<'listOffers'>,
): Promise<OfferPage> {
  const {cityId, bounds, userCoordinates, itemScope, cursor} = request;
  const [matches, origin] = await Promise.all([
    findOfferMatches(context, request),
    userCoordinates ?? findCity(context, cityId),
  ]);
  const markers = bounds
    ? createMarkers(matches.table, matches.offerIndexes, bounds)
    : undefined;
  const listedMatches =
    markers && itemScope === 'pins'
      ? selectPinnedMatches(matches, markers)
      : matches;
  const page = slicePage(
    moveEarlyAccessFirst(matches, sortMatches(listedMatches, request)),
    cursor,
  );
  return {
    ...page,
    items: page.items.map(offerIndex =>
      createOfferSummary(matches, offerIndex, {bounds, origin}),
    ),
    ...(markers && {markers}),
  };
}
