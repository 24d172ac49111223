import type {ContestEntry} from '@zuckerl/contracts';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';
import {getOwnedDocument} from '../core/ownedDocuments';

export interface StoredEntry extends ContestEntry {
  /** When the SMTP server accepted the winner's mail. */
  notifiedAt?: string;
  /** Until then one call is sending the winner's mail, and no other may. */
  mailLeaseExpiresAt?: string;
}

export function getEntryCollection(
  firestore: Firestore,
): CollectionReference<StoredEntry> {
  return getCollection(firestore, 'contestEntries');
}

export function getEntryDocument(
  firestore: Firestore,
  contestId: string,
  userId: string,
): DocumentReference<StoredEntry> {
  return getOwnedDocument(getEntryCollection(firestore), contestId, userId);
}
