import type {Preferences} from '@/shared/preferences/preferencesSlice';

/** A slice as redux-persist stores it: each field is JSON inside a JSON object. */
export function serializeSlice(state: object, version = 1): string {
  const fields = Object.entries({
    ...state,
    _persist: {version, rehydrated: true},
  });
  return JSON.stringify(
    Object.fromEntries(
      fields.map(([name, value]) => [name, JSON.stringify(value)]),
    ),
  );
}

/** The storage key and value of a user in Graz who has completed the onboarding. */
export function buildStoredPreferences(
  overrides: Partial<Preferences> = {},
): [string, string] {
  return [
    'zuckerl:preferences',
    serializeSlice({
      cityId: 'graz',
      hasCompletedOnboarding: true,
      ...overrides,
    }),
  ];
}
