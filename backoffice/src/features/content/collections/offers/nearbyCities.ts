import {
  getDistanceMeters,
  type City,
  type Coordinates,
} from '@zuckerl/contracts';

const NEARBY_RADIUS_METERS = 30_000;

export function findNearbyCityIds(
  cities: City[],
  branches: Coordinates[],
): string[] {
  return cities
    .filter(city =>
      branches.some(
        branch => getDistanceMeters(city, branch) <= NEARBY_RADIUS_METERS,
      ),
    )
    .map(city => city.id);
}

/** Applies a change of the nearby cities to `selectedIds`, keeping the editor's own additions and removals. */
export function updateCitySelection(
  selectedIds: string[],
  previousNearbyIds: string[],
  nextNearbyIds: string[],
): string[] {
  const keptIds = selectedIds.filter(
    id => nextNearbyIds.includes(id) || !previousNearbyIds.includes(id),
  );
  const addedIds = nextNearbyIds.filter(id => !previousNearbyIds.includes(id));
  return [...new Set([...keptIds, ...addedIds])];
}
