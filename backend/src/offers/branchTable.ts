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
  /** For each offer the index of its first branch, and at the end the number of branches. */
  private readonly startIndexes = [0];

  constructor(offers: readonly Offer[]) {
    for (const {branches} of offers) {
      this.branches.push(...branches);
      this.startIndexes.push(this.branches.length);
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

  /** The indexes of the offer's branches inside `bounds`, or of all of them without `bounds`. */
  findBranchIndexes(offerIndex: number, bounds?: Bounds | null): number[] {
    const startIndex = this.startIndexes[offerIndex] ?? 0;
    const endIndex = this.startIndexes[offerIndex + 1] ?? 0;
    const branchIndexes: number[] = [];
    for (let index = startIndex; index < endIndex; index++) {
      if (!bounds || this.isInside(index, bounds)) {
        branchIndexes.push(index);
      }
    }
    return branchIndexes;
  }

  findNearestBranch(
    branchIndexes: number[],
    origin: UnitVector,
  ): NearestBranch {
    const nearest: NearestBranch = {
      branchIndex: undefined,
      squaredDistance: SQUARED_DISTANCE_WITHOUT_BRANCH,
    };
    for (const branchIndex of branchIndexes) {
      const x = getCell(this.vectors.x, branchIndex) - origin.x;
      const y = getCell(this.vectors.y, branchIndex) - origin.y;
      const z = getCell(this.vectors.z, branchIndex) - origin.z;
      const squaredDistance = x * x + y * y + z * z;
      if (squaredDistance < nearest.squaredDistance) {
        nearest.branchIndex = branchIndex;
        nearest.squaredDistance = squaredDistance;
      }
    }
    return nearest;
  }

  private isInside(
    branchIndex: number,
    {north, south, east, west}: Bounds,
  ): boolean {
    const lat = getCell(this.latitudes, branchIndex);
    const lng = getCell(this.longitudes, branchIndex);
    return south <= lat && lat <= north && west <= lng && lng <= east;
  }
}
