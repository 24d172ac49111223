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
  /** When the version document was created; versions of another one are not comparable. */
  creationTime: string | undefined;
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

  /** Starts from an empty catalog when the stored data was restored, or deleted and loaded anew. */
  async function readState(
    firestore: Firestore,
  ): Promise<{state: CatalogState<Name>; storedVersion: number}> {
    const versionBeforeRead =
      states.get(firestore)?.version ?? UNLOADED_VERSION;
    const snapshot = await getVersionDocument(firestore, collectionName).get();
    const storedVersion = snapshot.data()?.version ?? 0;
    const creationTime = snapshot.createTime?.valueOf();

    let state = states.get(firestore);
    if (
      !state ||
      state.creationTime !== creationTime ||
      storedVersion < versionBeforeRead
    ) {
      const catalog = new Catalog<StoredContent<Name>>({
        compareRecords,
        getSearchTexts: searchTextGetters[collectionName],
      });
      state = {catalog, creationTime, version: UNLOADED_VERSION};
      states.set(firestore, state);
    }
    return {state, storedVersion};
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
    state.catalog = state.catalog.applyChanges(
      docs.map(document => document.data()),
      record => !expiryField || String(record[expiryField]) >= currentDate,
    );
    state.version = storedVersion;
  }

  return async function loadCatalog(context) {
    const {state, storedVersion} = await readState(context.firestore);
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
