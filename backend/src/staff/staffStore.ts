import type {UserRecord} from 'firebase-admin/auth';
import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';
import type {RoleClaims} from '../core/userRecord';

/**
 * Mirrors an account's custom claims, which Auth can neither query nor lock. The claims alone
 * grant access. A revoked account keeps its document, with a null role.
 */
interface StoredStaffMember extends RoleClaims {
  userId: string;
  email: string;
}

export function getStaffCollection(
  firestore: Firestore,
): CollectionReference<StoredStaffMember> {
  return getCollection(firestore, 'staff');
}

/** Whether the account was invited, or once had a role, under its current address. */
export async function isKnownStaffAccount(
  firestore: Firestore,
  user: UserRecord,
): Promise<boolean> {
  const member = (
    await getStaffCollection(firestore).doc(user.uid).get()
  ).data();
  return member !== undefined && member.email === user.email;
}
