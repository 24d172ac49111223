import type {
  ContentCollectionName,
  ContentInput,
  ContentRecords,
  Page,
  UserProfile,
} from '@zuckerl/contracts';
import {writeContent} from '../../../backend/src/content/contentStore';
import {getProfileCollection} from '../../../backend/src/profiles/profileStore';
import type {TestBackend, TestUser} from '../../support/testBackend';

/** Creates up to 1,000 users with one Auth request. Call it once for each backend. */
export async function createUsers(
  {auth}: TestBackend,
  userCount: number,
): Promise<TestUser[]> {
  const users = Array.from({length: userCount}, (_, index) => ({
    uid: `user${index}x`,
    email: `user${index}@example.com`,
  }));
  await auth.importUsers(users);
  return users.map(user => ({
    ...user,
    auth_time: Math.floor(Date.now() / 1000),
  }));
}

export async function createUserWithProfile(
  backend: TestBackend,
  overrides: Partial<UserProfile>,
): Promise<TestUser> {
  const user = await backend.createUser();
  await getProfileCollection(backend.firestore)
    .doc(user.uid)
    .set({
      userId: user.uid,
      cityId: 'graz',
      birthYear: null,
      topics: [],
      pushCityOffers: false,
      pushContests: false,
      pushToken: `token-${user.uid}`,
      pushPlatform: 'ios',
      language: 'de',
      ...overrides,
    });
  return user;
}

/** Stores the record as a push before its `publishedAt` does. */
export async function grantEarlyAccess<Name extends 'offers' | 'contests'>(
  {firestore}: TestBackend,
  collectionName: Name,
  record: ContentRecords[Name],
): Promise<void> {
  await firestore.runTransaction(transaction =>
    writeContent(firestore, transaction, collectionName, [
      {...record, hasEarlyAccess: true},
    ]),
  );
}

/** Stores `recordCount` records that differ only in their ids, and returns the ids. */
export async function saveCopies<Name extends ContentCollectionName>(
  backend: TestBackend,
  collectionName: Name,
  input: ContentInput<Name>,
  recordCount: number,
): Promise<string[]> {
  const {firestore} = backend;
  const record = await backend.saveContent(collectionName, input);
  const copies = Array.from({length: recordCount - 1}, (_, index) => ({
    ...record,
    id: `${record.id}-${index}`,
    hasEarlyAccess: false,
  }));
  await firestore.runTransaction(transaction =>
    writeContent(firestore, transaction, collectionName, copies),
  );
  return [record, ...copies].map(({id}) => id);
}

/** Follows `nextCursor` to the end and returns the ids of each page. */
export async function readIdsByPage(
  readPage: (cursor?: string) => Promise<Page<{id: string}>>,
): Promise<string[][]> {
  const idsByPage: string[][] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor);
    idsByPage.push(page.items.map(({id}) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return idsByPage;
}

/** Counts the calls by outcome: `accepted` or the reason of the refusal. */
export async function countOutcomes(
  calls: Promise<unknown>[],
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome =
      result.status === 'fulfilled'
        ? 'accepted'
        : (result.reason as {details: {reason: string}}).details.reason;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** The metadata of each kind of record that no public response may contain. */
export const HIDDEN_STATES = [
  {state: 'draft', metadata: {publishedAt: null}},
  {state: 'scheduled', metadata: {publishedAt: '2098-01-01T00:00:00.000Z'}},
  {state: 'archived', metadata: {isArchived: true}},
];
