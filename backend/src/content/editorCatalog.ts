import {
  CONTENT_COLLECTION_NAMES,
  type ContentCollectionName,
} from '@zuckerl/contracts';
import {
  createCatalogLoader,
  type CatalogLoader,
} from '../catalog/catalogLoader';
import type {ServerContext} from '../core/serverContext';

const catalogLoaders = Object.fromEntries(
  CONTENT_COLLECTION_NAMES.map(collectionName => [
    collectionName,
    createCatalogLoader(collectionName, {
      compareRecords: (first, second) =>
        second.contentVersion - first.contentVersion,
    }),
  ]),
) as {[Name in ContentCollectionName]: CatalogLoader<Name>};

/** All records of the collection in any state, the latest change first. */
export function loadEditorCatalog<Name extends ContentCollectionName>(
  context: ServerContext,
  collectionName: Name,
): ReturnType<CatalogLoader<Name>> {
  return catalogLoaders[collectionName](context);
}
