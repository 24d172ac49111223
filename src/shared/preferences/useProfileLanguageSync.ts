import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {Language} from '@zuckerl/contracts';
import {useEffect} from 'react';
import {buildQueryKey} from '../api/queryKeys';
import {useLanguage} from '../i18n/useLanguage';
import {useServices} from '../services/appServices';
import {useSynchronizedProfile} from './useSynchronizedProfile';

/** Keeps the profile's language, which mails use, equal to the app's. */
export function useProfileLanguageSync(): void {
  const {apiClient} = useServices();
  const queryClient = useQueryClient();
  const appLanguage = useLanguage();
  const profileLanguage = useSynchronizedProfile()?.language;

  const {mutate: saveLanguage} = useMutation({
    scope: {id: 'saveProfile'},
    mutationFn: (language: Language) =>
      apiClient.call('saveProfile', {language}),
    onSuccess: profile =>
      queryClient.setQueriesData(
        {queryKey: buildQueryKey('getProfile', {}, profile.userId)},
        profile,
      ),
  });

  useEffect(() => {
    if (profileLanguage && profileLanguage !== appLanguage) {
      saveLanguage(appLanguage);
    }
  }, [appLanguage, profileLanguage, saveLanguage]);
}
