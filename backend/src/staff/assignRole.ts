import type {UserRecord} from 'firebase-admin/auth';
import type {Transaction} from 'firebase-admin/firestore';
import {findUser} from '../core/findUser';
import {createRefusal} from '../core/refusal';
import type {FirebaseServices} from '../core/serverContext';
import {getRoleClaims, type RoleClaims} from '../core/userRecord';
import {getStaffCollection} from './staffStore';

interface RoleAssignment extends RoleClaims {
  user: UserRecord;
  /** The caller, who counts as an editor even if their claim was set outside the back office. */
  editorId?: string;
}

async function readEditorIds(
  {firestore}: FirebaseServices,
  transaction: Transaction,
  editorId: string | undefined,
): Promise<string[]> {
  const collection = getStaffCollection(firestore);
  const {docs} = await transaction.get(
    collection.where('role', '==', 'editor'),
  );
  const editorIds = docs.map(({id}) => id);
  if (editorId && !(await transaction.get(collection.doc(editorId))).exists) {
    editorIds.push(editorId);
  }
  return editorIds;
}

/** A pending invitee does not count: the invited address may be mistyped. */
function isActiveEditor(user: UserRecord | null): boolean {
  return (
    user !== null &&
    user.emailVerified &&
    !user.disabled &&
    getRoleClaims(user).role === 'editor'
  );
}

async function requireOtherEditor(
  services: FirebaseServices,
  transaction: Transaction,
  {user, editorId}: RoleAssignment,
): Promise<void> {
  for (const userId of await readEditorIds(services, transaction, editorId)) {
    if (
      userId !== user.uid &&
      isActiveEditor(await findUser(services.auth.getUser(userId)))
    ) {
      return;
    }
  }
  throw createRefusal(
    'last-editor',
    'the last editor cannot lose the role editor',
  );
}

/**
 * Sets or revokes a role. The staff document is committed before the claim changes, so the second
 * of two parallel revocations sees the first.
 */
export async function assignRole(
  services: FirebaseServices,
  assignment: RoleAssignment,
): Promise<void> {
  const {firestore, auth} = services;
  const {user, role, partnerId} = assignment;
  await firestore.runTransaction(async transaction => {
    if (getRoleClaims(user).role === 'editor' && role !== 'editor') {
      await requireOtherEditor(services, transaction, assignment);
    }
    transaction.set(getStaffCollection(firestore).doc(user.uid), {
      userId: user.uid,
      email: user.email ?? '',
      role,
      partnerId,
    });
  });
  await auth.setCustomUserClaims(user.uid, role && {role, partnerId});
}
