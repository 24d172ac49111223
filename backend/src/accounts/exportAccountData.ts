import type {CallableResponse} from '@zuckerl/contracts';
import type {UserRecord} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import {joinContent} from '../content/contentStore';
import {convertToOwnEntry} from '../contests/contestResponses';
import {getEntryCollection, type StoredEntry} from '../contests/entryStore';
import type {CallContext} from '../core/endpoint';
import {readOwnedDocuments} from '../core/ownedDocuments';
import {getLastSignInAt, getRoleClaims, hasPassword} from '../core/userRecord';
import {getDrawCollection} from '../draws/drawStore';
import {describePasskey, getPasskeyCollection} from '../passkeys/passkeyStore';
import {getVoteCollection} from '../polls/voteStore';
import {readProfile} from '../profiles/profileStore';
import {
  getQuotaCollection,
  getRedemptionCollection,
} from '../redemptions/redemptionStore';

function describeAccount(user: UserRecord): Record<string, unknown> {
  return {
    userId: user.uid,
    email: user.email,
    isEmailVerified: user.emailVerified,
    phoneNumber: user.phoneNumber,
    hasPassword: hasPassword(user),
    ...getRoleClaims(user),
    createdAt: new Date(user.metadata.creationTime).toISOString(),
    lastSignInAt: getLastSignInAt(user),
  };
}

async function readContestEntries(
  firestore: Firestore,
  userId: string,
): Promise<StoredEntry[]> {
  const rows = await joinContent(
    firestore,
    'contests',
    await readOwnedDocuments(getEntryCollection(firestore), userId),
    entry => entry.contestId,
  );
  return rows.map(([entry, contest]) => ({
    ...convertToOwnEntry(entry, contest),
    notifiedAt: entry.notifiedAt,
  }));
}

export async function exportAccountData({
  firestore,
  getCurrentTime,
  caller: {user, userId},
}: CallContext<'exportAccountData'>): Promise<
  CallableResponse<'exportAccountData'>
> {
  const [
    profile,
    redemptions,
    redemptionQuotas,
    contestEntries,
    votes,
    passkeys,
    draws,
  ] = await Promise.all([
    readProfile(firestore, userId),
    readOwnedDocuments(getRedemptionCollection(firestore), userId),
    readOwnedDocuments(getQuotaCollection(firestore), userId),
    readContestEntries(firestore, userId),
    readOwnedDocuments(getVoteCollection(firestore), userId),
    readOwnedDocuments(getPasskeyCollection(firestore), userId),
    readOwnedDocuments(getDrawCollection(firestore), userId),
  ]);
  return {
    exportedAt: getCurrentTime().toISOString(),
    account: describeAccount(user),
    profile,
    redemptions,
    redemptionQuotas,
    contestEntries,
    votes,
    passkeys: passkeys.map(describePasskey),
    draws,
  };
}
