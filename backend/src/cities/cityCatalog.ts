import {BUNDLED_CITIES, type City} from '@zuckerl/contracts';
import {createCatalogLoader} from '../catalog/catalogLoader';
import {compareGermanText} from '../catalog/textOrder';
import type {ServerContext} from '../core/serverContext';

export const loadCityCatalog = createCatalogLoader('cities', {
  compareRecords: (first, second) => compareGermanText(first.name, second.name),
});

/** Reads from Firestore only for a city that an editor added. */
export async function findCity(
  context: ServerContext,
  cityId: string,
): Promise<City | undefined> {
  const hasCityId = ({id}: City): boolean => id === cityId;
  return (
    BUNDLED_CITIES.find(hasCityId) ??
    (await loadCityCatalog(context)).getRecords().find(hasCityId)
  );
}
