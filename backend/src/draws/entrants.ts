import type {Entrant} from '@zuckerl/contracts';
import {chunk} from 'es-toolkit';
import type {Auth, UserRecord} from 'firebase-admin/auth';
import type {Firestore, Query} from 'firebase-admin/firestore';
import {getEntryCollection, type StoredEntry} from '../contests/entryStore';
import type {ServerContext} from '../core/serverContext';

/** The most identifiers that `Auth.getUsers` accepts. */
const USER_BATCH_SIZE = 100;

export function queryEntries(
  firestore: Firestore,
  contestId: string,
): Query<StoredEntry> {
  return getEntryCollection(firestore).where('contestId', '==', contestId);
}

export async function readUsersById(
  auth: Auth,
  userIds: string[],
): Promise<Map<string, UserRecord>> {
  const identifiers = [...new Set(userIds)].map(uid => ({uid}));
  const results = await Promise.all(
    chunk(identifiers, USER_BATCH_SIZE).map(batch => auth.getUsers(batch)),
  );
  const users = results.flatMap(result => result.users);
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
