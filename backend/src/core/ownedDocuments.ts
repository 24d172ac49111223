import {
  FieldValue,
  type CollectionReference,
  type DocumentReference,
  type WriteBatch,
} from 'firebase-admin/firestore';

const WRITE_BATCH_SIZE = 500;

export async function readOwnedDocuments<Document>(
  collection: CollectionReference<Document>,
  userId: string,
): Promise<Document[]> {
  const {docs} = await collection.where('userId', '==', userId).get();
  return docs.map(document => document.data());
}

/**
 * Reads a user's entries or votes for one page of contests or polls, by the value of
 * `parentField`. An `in` filter takes at most 30 values, which is `PAGE_SIZE`.
 */
export async function readOwnedDocumentsByParent<
  Document extends {userId: string},
>(
  collection: CollectionReference<Document>,
  userId: string | null,
  parentField: keyof Document & string,
  parents: {id: string}[],
): Promise<Map<string, Document>> {
  if (userId === null || parents.length === 0) {
    return new Map();
  }
  const parentIds = parents.map(parent => parent.id);
  const {docs} = await collection
    .where('userId', '==', userId)
    .where(parentField, 'in', parentIds)
    .get();
  return new Map(
    docs.map(document => [String(document.get(parentField)), document.data()]),
  );
}

/** `addWrite` must make the document stop matching `userId`. */
async function writeOwnedDocuments(
  collection: CollectionReference,
  userId: string,
  addWrite: (batch: WriteBatch, document: DocumentReference) => void,
): Promise<void> {
  const query = collection
    .where('userId', '==', userId)
    .select()
    .limit(WRITE_BATCH_SIZE);
  let snapshot = await query.get();
  while (!snapshot.empty) {
    const batch = collection.firestore.batch();
    snapshot.forEach(({ref}) => addWrite(batch, ref));
    await batch.commit();
    snapshot = await query.get();
  }
}

export function deleteOwnedDocuments(
  collection: CollectionReference,
  userId: string,
): Promise<void> {
  return writeOwnedDocuments(collection, userId, (batch, document) =>
    batch.delete(document),
  );
}

export function anonymizeOwnedDocuments(
  collection: CollectionReference,
  userId: string,
): Promise<void> {
  return writeOwnedDocuments(collection, userId, (batch, document) =>
    batch.update(document, {userId: FieldValue.delete()}),
  );
}
