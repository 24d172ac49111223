import type {UserProfile} from '@zuckerl/contracts';
import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';

export function getProfileCollection(
  firestore: Firestore,
): CollectionReference<UserProfile> {
  return getCollection(firestore, 'profiles');
}

/** Null for a guest and for a user without a profile. */
export async function readProfile(
  firestore: Firestore,
  userId: string | null,
): Promise<UserProfile | null> {
  if (userId === null) {
    return null;
  }
  return (
    (await getProfileCollection(firestore).doc(userId).get()).data() ?? null
  );
}
