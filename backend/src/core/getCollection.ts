import type {CollectionReference, Firestore} from 'firebase-admin/firestore';

/** Types a collection. Only the server and the security rules decide what its documents hold. */
export function getCollection<Document>(
  firestore: Firestore,
  collectionPath: string,
): CollectionReference<Document> {
  return firestore.collection(collectionPath) as CollectionReference<Document>;
}
