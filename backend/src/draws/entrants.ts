import type {Entrant} from '@zuckerl/contracts';
import type {Auth, UserRecord} from 'firebase-admin/auth';
import type {Firestore, Query} from 'firebase-admin/firestore';
import {getEntryCollection, type StoredEntry} from '../contests/entryStore';
import type {ServerContext} from '../core/serverContext';

export function queryEntries(
  firestore: Firestore,
  contestId: string,
): Query<StoredEntry> {
  return getEntryCollection(firestore).where('contestId', '==', contestId);
}

/** Auth looks up at most 100 users in one call, which is `LIMITS.winnerCount`. */
export async function readUsersById(
  auth: Auth,
  userIds: string[],
): Promise<Map<string, UserRecord>> {
  const {users} = await auth.getUsers(
    [...new Set(userIds)].map(uid => ({uid})),
  );
  return new Map(users.map(user => [user.uid, user]));
}

export async function attachContactDetails(
  auth: Auth,
  entries: StoredEntry[],
): Promise<Entrant[]> {
  const users = await readUsersById(
    auth,
    entries.map(entry => entry.userId),
  );
  return entries.map(({mailLeaseExpiresAt, ...entry}) => {
    const user = users.get(entry.userId);
    return {
      ...entry,
      email: user?.email,
      phoneNumber: user?.phoneNumber,
      // An account gets a phone number only by verifying a code sent to it.
      isVerified: user?.email
        ? user.emailVerified
        : user?.phoneNumber !== undefined,
    };
  });
}

export async function readWinners(
  {firestore, auth}: ServerContext,
  contestId: string,
): Promise<Entrant[]> {
  const {docs} = await queryEntries(firestore, contestId)
    .where('isWinner', '==', true)
    .get();
  return attachContactDetails(
    auth,
    docs.map(document => document.data()),
  );
}
