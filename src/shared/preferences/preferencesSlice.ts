import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {LANGUAGES, topicListField, type UserProfile} from '@zuckerl/contracts';
import {object, string} from 'yup';
import {endSession} from '../session/sessionSlice';
import type {StorageFormat} from '../storage/storageFormat';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export const APPEARANCE_CHOICES = ['system', 'light', 'dark'] as const;

/** The preferences that a signed-in user's profile also holds. */
export type ProfilePreferences = Pick<
  UserProfile,
  'cityId' | 'birthYear' | 'topics' | 'pushCityOffers' | 'pushContests'
>;

export interface Preferences extends ProfilePreferences {
  hasCompletedOnboarding: boolean;
  language: (typeof LANGUAGE_CHOICES)[number];
  appearance: (typeof APPEARANCE_CHOICES)[number];
}

/** Restored at sign-out, so that the next account does not inherit them. */
const personalDefaults: Omit<ProfilePreferences, 'cityId'> = {
  birthYear: null,
  topics: [],
  pushCityOffers: false,
  pushContests: false,
};

const initialState: Preferences = {
  ...personalDefaults,
  cityId: 'wien',
  hasCompletedOnboarding: false,
  language: 'system',
  appearance: 'system',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
  extraReducers: builder =>
    builder.addCase(endSession, state => ({...state, ...personalDefaults})),
  selectors: {selectPreferences: state => state},
});

export const preferencesStorageFormat: StorageFormat = {
  key: 'preferences',
  version: 1,
  schema: object({
    cityId: string().required(),
    topics: topicListField,
    language: string().oneOf(LANGUAGE_CHOICES),
    appearance: string().oneOf(APPEARANCE_CHOICES),
  }),
};

export const {updatePreferences} = preferencesSlice.actions;
export const {selectPreferences} = preferencesSlice.selectors;
export type StateWithPreferences = Parameters<typeof selectPreferences>[0];
