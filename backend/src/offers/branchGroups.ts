import type {Bounds, Coordinates} from '@zuckerl/contracts';
import type {BranchTable} from './branchTable';
import {getCell} from './numberColumn';

/** The totals and the bounding box of one or more branches. */
export interface BranchGroup extends Bounds {
  firstOfferIndex: number;
  firstBranchIndex: number;
  branchCount: number;
  latitudeSum: number;
  longitudeSum: number;
}

function createEmptyGroup(
  firstOfferIndex: number,
  firstBranchIndex: number,
): BranchGroup {
  return {
    firstOfferIndex,
    firstBranchIndex,
    branchCount: 0,
    latitudeSum: 0,
    longitudeSum: 0,
    north: -Infinity,
    south: Infinity,
    east: -Infinity,
    west: Infinity,
  };
}

function extendBounds(bounds: Bounds, lat: number, lng: number): void {
  bounds.north = Math.max(bounds.north, lat);
  bounds.south = Math.min(bounds.south, lat);
  bounds.east = Math.max(bounds.east, lng);
  bounds.west = Math.min(bounds.west, lng);
}

function addPosition(group: BranchGroup, lat: number, lng: number): void {
  group.branchCount++;
  group.latitudeSum += lat;
  group.longitudeSum += lng;
  extendBounds(group, lat, lng);
}

/** Adds `source` to `target` in place and returns `target`. */
export function mergeGroup(
  target: BranchGroup,
  source: BranchGroup,
): BranchGroup {
  target.branchCount += source.branchCount;
  target.latitudeSum += source.latitudeSum;
  target.longitudeSum += source.longitudeSum;
  extendBounds(target, source.north, source.east);
  extendBounds(target, source.south, source.west);
  return target;
}

export function getCentroid({
  latitudeSum,
  longitudeSum,
  branchCount,
}: BranchGroup): Coordinates {
  return {lat: latitudeSum / branchCount, lng: longitudeSum / branchCount};
}

/** Groups the offers' branches inside `bounds` by the cells of a fixed grid, so that panning keeps the groups. */
export function groupBranchesByCell(
  branchTable: BranchTable,
  offerIndexes: number[],
  bounds: Bounds,
  cellDegrees: number,
): BranchGroup[] {
  const getGridLine = (degrees: number): number =>
    Math.floor(degrees / cellDegrees);
  const firstRow = getGridLine(bounds.south);
  const firstColumn = getGridLine(bounds.west);
  const columnCount = getGridLine(bounds.east) - firstColumn + 1;
  const groupsByCell: Record<number, BranchGroup> = {};
  for (const offerIndex of offerIndexes) {
    const startIndex = branchTable.getStartIndex(offerIndex);
    const endIndex = branchTable.getStartIndex(offerIndex + 1);
    for (let branchIndex = startIndex; branchIndex < endIndex; branchIndex++) {
      if (!branchTable.isInside(branchIndex, bounds)) {
        continue;
      }
      const lat = getCell(branchTable.latitudes, branchIndex);
      const lng = getCell(branchTable.longitudes, branchIndex);
      const cellIndex =
        (getGridLine(lat) - firstRow) * columnCount +
        (getGridLine(lng) - firstColumn);
      groupsByCell[cellIndex] ??= createEmptyGroup(offerIndex, branchIndex);
      addPosition(groupsByCell[cellIndex], lat, lng);
    }
  }
  return Object.values(groupsByCell);
}
