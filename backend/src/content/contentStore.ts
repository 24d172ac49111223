import type {ContentCollectionName, ContentRecords} from '@zuckerl/contracts';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';

/** Fields that stay on the server. */
interface StorageFields {
  /** The collection's version at the document's last write; catalogs load what is newer than theirs. */
  contentVersion: number;
  /** Set by a push that was sent before `publishedAt`. */
  hasEarlyAccess?: boolean;
}

export type StoredContent<Name extends ContentCollectionName> =
  ContentRecords[Name] & StorageFields;

export function getContentCollection<Name extends ContentCollectionName>(
  firestore: Firestore,
  collectionName: Name,
): CollectionReference<StoredContent<Name>> {
  return getCollection(firestore, collectionName);
}

export function getVersionDocument(
  firestore: Firestore,
  collectionName: ContentCollectionName,
): DocumentReference<{version: number}> {
  return getCollection<{version: number}>(firestore, 'contentVersions').doc(
    collectionName,
  );
}

export async function readContent<Name extends ContentCollectionName>(
  firestore: Firestore,
  collectionName: Name,
  recordId: string,
): Promise<StoredContent<Name> | undefined> {
  return (
    await getContentCollection(firestore, collectionName).doc(recordId).get()
  ).data();
}

/** Pairs each item with the record it refers to. Content is never deleted, so the record exists. */
export async function joinContent<Name extends ContentCollectionName, Item>(
  firestore: Firestore,
  collectionName: Name,
  items: Item[],
  getRecordId: (item: Item) => string,
): Promise<[Item, StoredContent<Name>][]> {
  if (items.length === 0) {
    return [];
  }
  const collection = getContentCollection(firestore, collectionName);
  const snapshots = await firestore.getAll(
    ...items.map(item => collection.doc(getRecordId(item))),
  );
  return items.map((item, index) => [
    item,
    snapshots[index]?.data() as StoredContent<Name>,
  ]);
}

/**
 * Reads a record that the transaction will pass to `writeContent`. It locks the collection's version
 * in the same request, so that the read in `writeContent` never waits for a competing transaction.
 */
export async function readContentForUpdate<Name extends ContentCollectionName>(
  firestore: Firestore,
  transaction: Transaction,
  collectionName: Name,
  recordId: string,
): Promise<StoredContent<Name> | undefined> {
  const [snapshot] = await transaction.getAll<object, object>(
    getContentCollection(firestore, collectionName).doc(recordId),
    getVersionDocument(firestore, collectionName),
  );
  return snapshot?.data() as StoredContent<Name> | undefined;
}

/**
 * The only way to write content: it also advances the collection's version. It reads, so call it
 * after the transaction's other reads and before its other writes.
 */
export async function writeContent<Name extends ContentCollectionName>(
  firestore: Firestore,
  transaction: Transaction,
  collectionName: Name,
  records: (ContentRecords[Name] & Partial<StorageFields>)[],
): Promise<void> {
  const versionDocument = getVersionDocument(firestore, collectionName);
  const version =
    ((await transaction.get(versionDocument)).data()?.version ?? 0) + 1;
  transaction.set(versionDocument, {version});
  for (const record of records) {
    transaction.set(firestore.collection(collectionName).doc(record.id), {
      ...record,
      contentVersion: version,
    });
  }
}

export function omitStorageFields<Stored extends Partial<StorageFields>>({
  contentVersion,
  hasEarlyAccess,
  ...record
}: Stored): Omit<Stored, keyof StorageFields> {
  return record;
}
