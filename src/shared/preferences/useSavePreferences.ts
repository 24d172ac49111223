import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useServices} from '../services/appServices';
import {
  selectPreferences,
  updatePreferences,
  type ProfilePreferences,
  type StateWithPreferences,
} from './preferencesSlice';
import {useProfileQueryOptions} from './useProfileQueryOptions';

type PreferenceChanges = Partial<ProfilePreferences>;

/**
 * Returns a function that applies `changes` at once and saves them to a signed-in user's profile.
 * If that fails, it restores the previous values, tells the user and resolves to false.
 */
export function useSavePreferences(): (
  changes: PreferenceChanges,
) => Promise<boolean> {
  const {t} = useTranslation();
  const {apiClient, showSnackbar} = useServices();
  const store = useStore<StateWithPreferences>();
  const queryClient = useQueryClient();
  const profileQuery = useProfileQueryOptions();

  const {mutateAsync: saveToProfile} = useMutation({
    // Mutations with one scope run in order.
    scope: {id: 'saveProfile'},
    async mutationFn(changes: PreferenceChanges) {
      if (!queryClient.getQueryData(profileQuery.queryKey)) {
        // The first synchronisation overwrites the preferences, so the changes are applied again.
        await queryClient.fetchQuery(profileQuery);
        store.dispatch(updatePreferences(changes));
      }
      await apiClient.call('saveProfile', changes);
    },
  });

  return async changes => {
    const preferences = selectPreferences(store.getState());
    const changedNames = Object.keys(changes) as (keyof ProfilePreferences)[];
    const previousValues = Object.fromEntries(
      changedNames.map(name => [name, preferences[name]]),
    );
    store.dispatch(updatePreferences(changes));
    if (!profileQuery.enabled) {
      return true;
    }
    try {
      await saveToProfile(changes);
      return true;
    } catch {
      const isSameSession =
        queryClient.getQueryState(profileQuery.queryKey) !== undefined;
      if (isSameSession) {
        store.dispatch(updatePreferences(previousValues));
        showSnackbar(t('common.errors.preferenceNotSaved'));
        // The server may have committed before its response was lost.
        void queryClient.invalidateQueries({queryKey: profileQuery.queryKey});
      }
      return false;
    }
  };
}
