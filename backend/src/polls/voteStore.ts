import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';
import {getOwnedDocument} from '../core/ownedDocuments';

/** Totals are in the poll's vote counters, so deleting a vote leaves them unchanged. */
interface Vote {
  pollId: string;
  userId: string;
  optionId: string;
  createdAt: string;
}

export function getVoteCollection(
  firestore: Firestore,
): CollectionReference<Vote> {
  return getCollection(firestore, 'votes');
}

export function getVoteDocument(
  firestore: Firestore,
  pollId: string,
  userId: string,
): DocumentReference<Vote> {
  return getOwnedDocument(getVoteCollection(firestore), pollId, userId);
}
