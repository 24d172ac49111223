import type {ContentCollectionName} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import type {Firestore, Query} from 'firebase-admin/firestore';
import {
  getContentCollection,
  getVersionDocument,
  type StoredContent,
} from '../content/contentStore';
import type {ServerContext} from '../core/serverContext';
import {Catalog, type CatalogOptions} from './catalog';
import {searchTextGetters} from './searchTexts';

type CatalogContext = Pick<ServerContext, 'firestore' | 'getCurrentTime'>;

export type CatalogLoader<Name extends ContentCollectionName> = (
  context: CatalogContext,
) => Promise<Catalog<StoredContent<Name>>>;

interface LoaderOptions<Item> extends Pick<
  CatalogOptions<Item>,
  'compareRecords'
> {
  /** The field with a record's last calendar date. The catalog omits records past it. */
  expiryField?: keyof Item & string;
}

interface CatalogState<Name extends ContentCollectionName> {
  catalog: Catalog<StoredContent<Name>>;
  /** The catalog holds every write up to this version of the collection. */
  version: number;
  pendingLoad?: Promise<void>;
}

const UNLOADED_VERSION = -1;

/**
 * Creates a function that returns this process's up-to-date copy of a collection. Each call reads
 * the collection's version document, and after a change also the changed documents.
 */
export function createCatalogLoader<Name extends ContentCollectionName>(
  collectionName: Name,
  {compareRecords, expiryField}: LoaderOptions<StoredContent<Name>>,
): CatalogLoader<Name> {
  const states = new WeakMap<Firestore, CatalogState<Name>>();

  function createState(firestore: Firestore): CatalogState<Name> {
    const state = {
      catalog: new Catalog<StoredContent<Name>>({
        compareRecords,
        getSearchTexts: searchTextGetters[collectionName],
      }),
      version: UNLOADED_VERSION,
    };
    states.set(firestore, state);
    return state;
  }

  async function loadChanges(
    {firestore, getCurrentTime}: CatalogContext,
    state: CatalogState<Name>,
    storedVersion: number,
  ): Promise<void> {
    const currentDate = getViennaDate(getCurrentTime());
    let query: Query<StoredContent<Name>> = getContentCollection(
      firestore,
      collectionName,
    );
    if (state.version !== UNLOADED_VERSION) {
      query = query.where('contentVersion', '>', state.version);
    } else if (expiryField) {
      query = query.where(expiryField, '>=', currentDate);
    }
    const {docs} = await query.get();
    state.catalog.updateRecords(
      docs.map(document => document.data()),
      record => !expiryField || String(record[expiryField]) >= currentDate,
    );
    state.version = storedVersion;
  }

  return async function loadCatalog(context) {
    const {firestore} = context;
    let state = states.get(firestore) ?? createState(firestore);
    const versionBeforeRead = state.version;
    const storedVersion =
      (await getVersionDocument(firestore, collectionName).get()).data()
        ?.version ?? 0;
    if (storedVersion < versionBeforeRead) {
      // The database was restored from a backup.
      state = createState(firestore);
    }
    // A shared load that started before the latest write leaves the version too low.
    while (state.version < storedVersion) {
      state.pendingLoad ??= loadChanges(context, state, storedVersion).finally(
        () => {
          state.pendingLoad = undefined;
        },
      );
      await state.pendingLoad;
    }
    return state.catalog;
  };
}
