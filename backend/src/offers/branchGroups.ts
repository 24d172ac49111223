import type {Bounds, Branch, Coordinates, Offer} from '@zuckerl/contracts';
import type {BranchPoint} from './offerEntries';
import type {OfferMatch} from './offerMatches';

/** The totals and the bounding box of one or more branches. */
export interface BranchGroup extends Bounds {
  firstOffer: Offer;
  firstBranch: Branch;
  branchCount: number;
  latitudeSum: number;
  longitudeSum: number;
}

function createGroup(
  offer: Offer,
  {lat, lng, branch}: BranchPoint,
): BranchGroup {
  return {
    firstOffer: offer,
    firstBranch: branch,
    branchCount: 1,
    latitudeSum: lat,
    longitudeSum: lng,
    north: lat,
    south: lat,
    east: lng,
    west: lng,
  };
}

/** Adds `source` to `target` in place and returns `target`. */
export function mergeGroup(
  target: BranchGroup,
  source: BranchGroup,
): BranchGroup {
  target.branchCount += source.branchCount;
  target.latitudeSum += source.latitudeSum;
  target.longitudeSum += source.longitudeSum;
  target.north = Math.max(target.north, source.north);
  target.south = Math.min(target.south, source.south);
  target.east = Math.max(target.east, source.east);
  target.west = Math.min(target.west, source.west);
  return target;
}

export function getCentroid({
  latitudeSum,
  longitudeSum,
  branchCount,
}: BranchGroup): Coordinates {
  return {lat: latitudeSum / branchCount, lng: longitudeSum / branchCount};
}

/** Groups branches by the cells of a fixed grid, so that panning the map keeps the groups. */
export function groupBranchesByCell(
  matches: OfferMatch[],
  cellDegrees: number,
): BranchGroup[] {
  const columnCount = Math.ceil(360 / cellDegrees);
  const groupsByCell = new Map<number, BranchGroup>();
  for (const {offer, points} of matches) {
    for (const point of points) {
      const cellIndex =
        Math.floor(point.lat / cellDegrees) * columnCount +
        Math.floor(point.lng / cellDegrees);
      const group = groupsByCell.get(cellIndex);
      if (group) {
        mergeGroup(group, createGroup(offer, point));
      } else {
        groupsByCell.set(cellIndex, createGroup(offer, point));
      }
    }
  }
  return [...groupsByCell.values()];
}
