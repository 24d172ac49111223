import {hash} from 'node:crypto';
import type {Passkey} from '@zuckerl/contracts';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';

export interface StoredPasskey extends Passkey {
  userId: string;
  /** In base64url, as `publicKey` is. */
  credentialId: string;
  publicKey: string;
  signatureCount: number;
}

export function getPasskeyCollection(
  firestore: Firestore,
): CollectionReference<StoredPasskey> {
  return getCollection(firestore, 'passkeys');
}

/** The id is a hash, because a credential id is client input of up to 1,023 bytes. */
export function getPasskeyDocument(
  firestore: Firestore,
  credentialId: string,
): DocumentReference<StoredPasskey> {
  return getPasskeyCollection(firestore).doc(hash('sha256', credentialId));
}

export function describePasskey({
  id,
  name,
  createdAt,
  lastUsedAt,
}: StoredPasskey): Passkey {
  return {id, name, createdAt, lastUsedAt};
}
