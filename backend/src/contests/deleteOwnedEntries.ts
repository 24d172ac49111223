import {randomUUID} from 'node:crypto';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  getEntryCollection,
  getEntryDocument,
  type StoredEntry,
} from './entryStore';

/** The random `userId` names no account; `redrawWinner` takes it like any winner's. */
function createAnonymousWinner(
  firestore: Firestore,
  transaction: Transaction,
  {contestId, createdAt, notifiedAt}: StoredEntry,
): void {
  const userId = randomUUID();
  const document = getEntryDocument(firestore, contestId, userId);
  transaction.create(document, {
    id: document.id,
    contestId,
    userId,
    consent: true,
    isExcluded: false,
    isWinner: true,
    createdAt,
    notifiedAt,
  });
}

/** A winning entry leaves an anonymous one, so that an editor can draw the prize again. */
export function deleteOwnedEntries(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(
      getEntryCollection(firestore).where('userId', '==', userId),
    );
    for (const document of docs) {
      transaction.delete(document.ref);
      if (document.data().isWinner) {
        createAnonymousWinner(firestore, transaction, document.data());
      }
    }
  });
}
