import {
  getDistanceMeters,
  type Branch,
  type Coordinates,
} from '@zuckerl/contracts';
import type {BranchPoint} from './offerEntries';

interface NearestBranch {
  branch: Branch | null;
  distanceMeters: number;
}

/** Without `points` the distance is `Number.MAX_VALUE`, which sorts an online offer last. */
export function findNearestBranch(
  points: BranchPoint[],
  origin: Coordinates,
): NearestBranch {
  let nearest: NearestBranch = {branch: null, distanceMeters: Number.MAX_VALUE};
  for (const point of points) {
    const distanceMeters = getDistanceMeters(origin, point);
    if (distanceMeters < nearest.distanceMeters) {
      nearest = {branch: point.branch, distanceMeters};
    }
  }
  return nearest;
}
