import type {QueryKey} from '@tanstack/react-query';
import type {UserProfile} from '@zuckerl/contracts';
import {useStore} from 'react-redux';
import {buildQueryKey} from '../api/queryKeys';
import {useLanguage} from '../i18n/useLanguage';
import {useServices} from '../services/appServices';
import {useSession} from '../session/useSession';
import {
  selectPreferences,
  updatePreferences,
  type ProfilePreferences,
  type StateWithPreferences,
} from './preferencesSlice';

interface ProfileQueryOptions {
  queryKey: QueryKey;
  queryFn: (context: {signal: AbortSignal}) => Promise<UserProfile>;
  enabled: boolean;
  staleTime: number;
}

function pickProfilePreferences({
  cityId,
  birthYear,
  topics,
  pushCityOffers,
  pushContests,
}: ProfilePreferences): ProfilePreferences {
  return {cityId, birthYear, topics, pushCityOffers, pushContests};
}

/** The query that creates the profile from the guest's preferences, or else adopts the server's. */
export function useProfileQueryOptions(): ProfileQueryOptions {
  const {apiClient} = useServices();
  const {userId, isSignedIn} = useSession();
  const language = useLanguage();
  const store = useStore<StateWithPreferences>();

  async function synchronizeProfile({
    signal,
  }: {
    signal: AbortSignal;
  }): Promise<UserProfile> {
    const profile = await apiClient.call('getProfile', {});
    if (signal.aborted) {
      throw new Error('the session ended while getProfile was pending');
    }
    if (!profile) {
      return apiClient.call('saveProfile', {
        ...pickProfilePreferences(selectPreferences(store.getState())),
        language,
      });
    }
    store.dispatch(updatePreferences(pickProfilePreferences(profile)));
    return profile;
  }

  return {
    queryKey: buildQueryKey('getProfile', {}, userId),
    queryFn: synchronizeProfile,
    enabled: isSignedIn,
    staleTime: Infinity,
  };
}
