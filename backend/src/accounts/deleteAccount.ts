import type {EmptyResponse} from '@zuckerl/contracts';
import {deleteOwnedEntries} from '../contests/deleteOwnedEntries';
import type {CallContext} from '../core/endpoint';
import {hasErrorCode} from '../core/hasErrorCode';
import {
  anonymizeOwnedDocuments,
  deleteOwnedDocuments,
} from '../core/ownedDocuments';
import {getRoleClaims} from '../core/userRecord';
import {getDrawCollection} from '../draws/drawStore';
import {getChallengeCollection} from '../passkeys/challenges';
import {getPasskeyCollection} from '../passkeys/passkeyStore';
import {getVoteCollection} from '../polls/voteStore';
import {getProfileCollection} from '../profiles/profileStore';
import {
  getQuotaCollection,
  getRedemptionCollection,
} from '../redemptions/redemptionStore';
import {assignRole} from '../staff/assignRole';
import {getStaffCollection} from '../staff/staffStore';

/** The Auth user is deleted last, so the caller can repeat an interrupted deletion. */
export async function deleteAccount(
  context: CallContext<'deleteAccount'>,
): Promise<EmptyResponse> {
  const {firestore, auth} = context;
  const {user, userId} = context.caller;
  if (getRoleClaims(user).role) {
    await assignRole(context, {user, role: null});
  }

  const deletedCollections = [
    getProfileCollection(firestore),
    getVoteCollection(firestore),
    getPasskeyCollection(firestore),
    getChallengeCollection(firestore),
    getQuotaCollection(firestore),
    getStaffCollection(firestore),
  ];
  const anonymizedCollections = [
    getRedemptionCollection(firestore),
    getDrawCollection(firestore),
  ];
  await Promise.all([
    deleteOwnedEntries(firestore, userId),
    ...deletedCollections.map(collection =>
      deleteOwnedDocuments(collection, userId),
    ),
    ...anonymizedCollections.map(collection =>
      anonymizeOwnedDocuments(collection, userId),
    ),
  ]);

  try {
    await auth.deleteUser(userId);
  } catch (error) {
    // A parallel request may have deleted the user.
    if (!hasErrorCode(error, 'auth/user-not-found')) {
      throw error;
    }
  }
  return {};
}
