import {
  omitUndefined,
  type CallableInput,
  type UserProfile,
} from '@zuckerl/contracts';
import type {CallContext} from '../core/endpoint';
import {createRefusal} from '../core/refusal';
import {getProfileCollection} from './profileStore';
import {NO_PUSH_TOKEN, releasePushToken} from './pushTokens';

function createDefaultProfile(
  userId: string,
  cityId: string | undefined,
): UserProfile {
  if (!cityId) {
    throw createRefusal(
      'invalid-request',
      'cityId is required for a new profile',
      {
        field: 'cityId',
        rule: 'required',
      },
    );
  }
  return {
    userId,
    cityId,
    birthYear: null,
    topics: [],
    pushCityOffers: false,
    pushContests: false,
    language: 'de',
    ...NO_PUSH_TOKEN,
  };
}

export function saveProfile(
  {firestore, caller}: CallContext<'saveProfile'>,
  changes: CallableInput<'saveProfile'>,
): Promise<UserProfile> {
  const document = getProfileCollection(firestore).doc(caller.userId);
  return firestore.runTransaction(async transaction => {
    const previousProfile =
      (await transaction.get(document)).data() ??
      createDefaultProfile(caller.userId, changes.cityId);
    const profile: UserProfile = {
      ...previousProfile,
      ...omitUndefined(changes),
    };
    if (!profile.pushToken) {
      profile.pushPlatform = null;
    } else if (profile.pushToken !== previousProfile.pushToken) {
      await releasePushToken(firestore, transaction, profile.pushToken);
    }
    transaction.set(document, profile);
    return profile;
  });
}
