import {
  getDistanceMeters,
  type Branch,
  type Coordinates,
} from '@zuckerl/contracts';

interface NearestBranch {
  branch: Branch | null;
  distanceMeters: number;
}

/** Without branches the distance is `Number.MAX_VALUE`, which sorts an online offer last. */
export function findNearestBranch(
  branches: Branch[],
  origin: Coordinates,
): NearestBranch {
  let nearest: NearestBranch = {branch: null, distanceMeters: Number.MAX_VALUE};
  for (const branch of branches) {
    const distanceMeters = getDistanceMeters(origin, branch);
    if (distanceMeters < nearest.distanceMeters) {
      nearest = {branch, distanceMeters};
    }
  }
  return nearest;
}
