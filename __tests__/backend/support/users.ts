import type {UserProfile} from '@zuckerl/contracts';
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

/** A profile in Graz with both toggles off, whose token equals its `userId`. */
export function buildProfile(
  userId: string,
  overrides: Partial<UserProfile>,
): UserProfile {
  return {
    userId,
    cityId: 'graz',
    birthYear: null,
    topics: [],
    pushCityOffers: false,
    pushContests: false,
    pushToken: userId,
    pushPlatform: 'ios',
    language: 'de',
    ...overrides,
  };
}

export async function createUserWithProfile(
  backend: TestBackend,
  overrides: Partial<UserProfile>,
): Promise<TestUser> {
  const user = await backend.createUser();
  await getProfileCollection(backend.firestore)
    .doc(user.uid)
    .set(buildProfile(user.uid, overrides));
  return user;
}
