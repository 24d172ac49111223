import type {Auth, UserRecord} from 'firebase-admin/auth';
import {findUser} from '../core/findUser';
import {deleteOwnedDocuments} from '../core/ownedDocuments';
import type {FirebaseServices} from '../core/serverContext';
import {hasPassword, requireEnabledUser} from '../core/userRecord';
import {getPasskeyCollection} from '../passkeys/passkeyStore';
import type {Recipient} from './recipient';

async function findOrCreateUser(
  auth: Auth,
  {channel, address}: Recipient,
): Promise<UserRecord> {
  if (channel === 'phone') {
    const user = await findUser(auth.getUserByPhoneNumber(address));
    return user ?? auth.createUser({phoneNumber: address});
  }
  const user = await findUser(auth.getUserByEmail(address));
  return user ?? auth.createUser({email: address, emailVerified: true});
}

/** Whoever registered the address did not prove that they own it, so they keep no way to sign in. */
async function resetCredentials(
  {firestore, auth}: FirebaseServices,
  {uid, email}: UserRecord,
): Promise<void> {
  await auth.updateUser(uid, {providersToUnlink: ['password', 'phone']});
  await auth.revokeRefreshTokens(uid);
  await deleteOwnedDocuments(getPasskeyCollection(firestore), uid);
  // Unlinking the password provider can clear the address, so it is set again.
  await auth.updateUser(uid, {email, emailVerified: true});
}

/** Returns the one account of a recipient who has proved ownership with a code. */
export async function claimAccount(
  services: FirebaseServices,
  recipient: Recipient,
): Promise<{userId: string; wasPasswordRemoved: boolean}> {
  const user = await findOrCreateUser(services.auth, recipient);
  requireEnabledUser(user);
  const isUnverified = recipient.channel === 'email' && !user.emailVerified;
  if (isUnverified) {
    await resetCredentials(services, user);
  }
  return {
    userId: user.uid,
    wasPasswordRemoved: isUnverified && hasPassword(user),
  };
}
