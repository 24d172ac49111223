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

/** A user's entry or vote. Its id allows only one for each contest or poll. */
export function getOwnedDocument<Document>(
  collection: CollectionReference<Document>,
  parentId: string,
  userId: string,
): DocumentReference<Document> {
  return collection.doc(`${parentId}_${userId}`);
}

/** Reads a user's entry or vote for each of `parents`, in their order. A guest has none. */
export async function readOwnedDocumentsByParent<Document extends object>(
  collection: CollectionReference<Document>,
  userId: string | null,
  parents: {id: string}[],
): Promise<(Document | undefined)[]> {
  if (userId === null || parents.length === 0) {
    return [];
  }
  const snapshots = await collection.firestore.getAll(
    ...parents.map(({id}) => getOwnedDocument(collection, id, userId)),
  );
  return snapshots.map(snapshot => snapshot.data() as Document | undefined);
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
