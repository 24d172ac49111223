import {
  type CallableInput,
  type CountedPage,
  type Programme,
} from '@zuckerl/contracts';
import {createCatalogLoader} from '../catalog/catalogLoader';
import {compareGermanText} from '../catalog/textOrder';
import {omitStorageFields} from '../content/contentStore';
import {createPublishedFilter} from '../content/visibility';
import {slicePage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';

const loadProgrammeCatalog = createCatalogLoader('programmes', {
  compareRecords: (first, second) =>
    compareGermanText(first.name, second.name) ||
    compareGermanText(first.institution, second.institution),
});

export async function listProgrammes(
  context: ServerContext,
  {level, query, cursor}: CallableInput<'listProgrammes'>,
): Promise<CountedPage<Programme>> {
  const catalog = await loadProgrammeCatalog(context);
  const isPublished = createPublishedFilter(context.getCurrentTime());
  const programmes = catalog.findRecords(
    programme => programme.level === level && isPublished(programme),
    query,
  );
  const page = slicePage(programmes, cursor);
  return {...page, items: page.items.map(omitStorageFields)};
}
