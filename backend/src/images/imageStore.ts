import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';

/** The document id is the hexadecimal SHA-256 hash of `bytes`. */
interface StoredImage {
  contentType: string;
  bytes: Buffer;
}

export function getImageCollection(
  firestore: Firestore,
): CollectionReference<StoredImage> {
  return getCollection(firestore, 'images');
}
