import {isPublished, type City, type Page} from '@zuckerl/contracts';
import type {ServerContext} from '../core/serverContext';
import {loadCityCatalog} from './cityCatalog';

/** Returns a single page, because the city picker searches the whole list on the phone. */
export async function listCities(context: ServerContext): Promise<Page<City>> {
  const catalog = await loadCityCatalog(context);
  const currentTime = context.getCurrentTime();
  return {
    items: catalog
      .getRecords()
      .filter(city => isPublished(city, currentTime))
      .map(({id, name, state, lat, lng}) => ({id, name, state, lat, lng})),
    nextCursor: null,
  };
}
