import type {Bounds, Branch, Coordinates, Offer} from '@zuckerl/contracts';
import {createColumn, getCell, type NumberColumn} from './numberColumn';

/** A point on the unit sphere. Straight-line distances between these sort like great-circle distances. */
interface UnitVector {
  x: number;
  y: number;
  z: number;
}

interface NearestBranch {
  branchIndex: number | undefined;
  /** Between unit vectors. */
  squaredDistance: number;
}

/** More than the squared diameter of the unit sphere, which sorts an online offer last. */
const SQUARED_DISTANCE_WITHOUT_BRANCH = 5;

export function convertToUnitVector({lat, lng}: Coordinates): UnitVector {
  const latitudeRadians = (lat * Math.PI) / 180;
  const longitudeRadians = (lng * Math.PI) / 180;
  return {
    x: Math.cos(latitudeRadians) * Math.cos(longitudeRadians),
    y: Math.cos(latitudeRadians) * Math.sin(longitudeRadians),
    z: Math.sin(latitudeRadians),
  };
}

/** The branches of a list of offers, numbered in the offers' order. */
export class BranchTable {
  readonly latitudes: NumberColumn;
  readonly longitudes: NumberColumn;
  private readonly vectors: Record<keyof UnitVector, NumberColumn>;
  private readonly branches: Branch[] = [];
  /** For each offer the index of its first branch. */
  private readonly startIndexes: number[] = [];

  constructor(offers: readonly Offer[]) {
    for (const {branches} of offers) {
      this.startIndexes.push(this.branches.length);
      this.branches.push(...branches);
    }
    const vectors = this.branches.map(convertToUnitVector);
    this.latitudes = createColumn(this.branches, branch => branch.lat);
    this.longitudes = createColumn(this.branches, branch => branch.lng);
    this.vectors = {
      x: createColumn(vectors, vector => vector.x),
      y: createColumn(vectors, vector => vector.y),
      z: createColumn(vectors, vector => vector.z),
    };
  }

  getBranch(branchIndex: number): Branch {
    return this.branches[branchIndex] as Branch;
  }

  /** The offer's branches have the indexes from this one up to the next offer's. */
  getStartIndex(offerIndex: number): number {
    return this.startIndexes[offerIndex] ?? this.branches.length;
  }

  /** True for every branch without `bounds`. */
  isInside(branchIndex: number, bounds?: Bounds | null): boolean {
    if (!bounds) {
      return true;
    }
    const {north, south, east, west} = bounds;
    const lat = getCell(this.latitudes, branchIndex);
    const lng = getCell(this.longitudes, branchIndex);
    return south <= lat && lat <= north && west <= lng && lng <= east;
  }

  findFirstBranchIndex(
    offerIndex: number,
    bounds?: Bounds | null,
  ): number | undefined {
    const endIndex = this.getStartIndex(offerIndex + 1);
    for (
      let index = this.getStartIndex(offerIndex);
      index < endIndex;
      index++
    ) {
      if (this.isInside(index, bounds)) {
        return index;
      }
    }
    return undefined;
  }

  findNearestBranch(
    offerIndex: number,
    origin: UnitVector,
    bounds?: Bounds | null,
  ): NearestBranch {
    const endIndex = this.getStartIndex(offerIndex + 1);
    let branchIndex: number | undefined;
    let minSquaredDistance = SQUARED_DISTANCE_WITHOUT_BRANCH;
    for (
      let index = this.getStartIndex(offerIndex);
      index < endIndex;
      index++
    ) {
      const x = getCell(this.vectors.x, index) - origin.x;
      const y = getCell(this.vectors.y, index) - origin.y;
      const z = getCell(this.vectors.z, index) - origin.z;
      const squaredDistance = x * x + y * y + z * z;
      if (
        squaredDistance < minSquaredDistance &&
        this.isInside(index, bounds)
      ) {
        branchIndex = index;
        minSquaredDistance = squaredDistance;
      }
    }
    return {branchIndex, squaredDistance: minSquaredDistance};
  }
}
