import {
  CONTENT_COLLECTION_NAMES,
  type ContentCollectionName,
} from '@zuckerl/contracts';
import {
  createCatalogLoader,
  type CatalogLoader,
} from '../catalog/catalogLoader';

/** For each collection, all of its records in any state, the latest change first. */
export const editorCatalogLoaders = Object.fromEntries(
  CONTENT_COLLECTION_NAMES.map(collectionName => [
    collectionName,
    createCatalogLoader(collectionName, {
      compareRecords: (first, second) =>
        second.contentVersion - first.contentVersion,
    }),
  ]),
) as {[Name in ContentCollectionName]: CatalogLoader<Name>};
