import {object} from 'yup';
import type {CallableContracts, EmptyResponse} from './callableContract';
import {
  booleanField,
  createEnumField,
  emptyRequestSchema,
  idField,
  integerField,
  textField,
} from './fields';
import {topicListField, type TrendTopic} from './trends';

export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export const languageField = createEnumField(LANGUAGES);

const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

const MIN_BIRTH_YEAR = 1920;
const MAX_PUSH_TOKEN_LENGTH = 1_024;

export interface UserProfile {
  userId: string;
  cityId: string;
  birthYear: number | null;
  topics: TrendTopic[];
  pushCityOffers: boolean;
  pushContests: boolean;
  pushToken: string | null;
  pushPlatform: PushPlatform | null;
  language: Language;
}

export const birthYearField = integerField
  .min(MIN_BIRTH_YEAR)
  .test(
    'past',
    '${path} must not be in the future',
    birthYear => !birthYear || birthYear <= new Date().getFullYear(),
  );

const pushTokenField = textField
  .max(MAX_PUSH_TOKEN_LENGTH)
  .matches(/^[\x21-\x7e]+$/, '${path} must be printable ASCII');

function restoreNull(value: unknown, originalValue: unknown): unknown {
  return originalValue === null ? null : value;
}

export interface ProfileResponses {
  /** Null until the first `saveProfile`. */
  getProfile: UserProfile | null;
  saveProfile: UserProfile;
  /** Public, because a phone that signed out offline has no ID token left to send. */
  unregisterPushToken: EmptyResponse;
  deleteAccount: EmptyResponse;
  /** Everything stored about the caller, by section. */
  exportAccountData: Record<string, unknown>;
}

export const profileCallables = {
  getProfile: {access: 'token', schema: emptyRequestSchema},
  saveProfile: {
    access: 'account',
    // An absent field keeps its stored value and null clears it. A new profile needs cityId.
    schema: object({
      cityId: idField,
      birthYear: birthYearField.transform(restoreNull).nullable(),
      topics: topicListField,
      pushCityOffers: booleanField,
      pushContests: booleanField,
      pushToken: pushTokenField.transform(restoreNull).nullable(),
      pushPlatform: createEnumField(PUSH_PLATFORMS).when('pushToken', {
        is: Boolean,
        then: field => field.required(),
      }),
      language: languageField,
    }),
  },
  unregisterPushToken: {
    access: 'public',
    schema: object({pushToken: pushTokenField.required()}),
  },
  deleteAccount: {access: 'account', schema: emptyRequestSchema},
  exportAccountData: {access: 'account', schema: emptyRequestSchema},
} satisfies CallableContracts<ProfileResponses>;
