import {useMutation} from '@tanstack/react-query';
import {getErrorReason} from '@zuckerl/contracts';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {describeApiError} from '@/shared/api/describeApiError';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useServices} from '@/shared/services/appServices';
import {
  selectSessionUser,
  type StateWithSession,
} from '@/shared/session/sessionSlice';
import {clearLocalData} from '@/shared/storage/clearLocalData';

interface AccountDeletion {
  confirmDeletion: () => Promise<void>;
  isDeleting: boolean;
  errorMessage: string | undefined;
}

export function useAccountDeletion(
  shouldClearLocalData: boolean,
): AccountDeletion {
  const {t} = useTranslation();
  const store = useStore<StateWithSession>();
  const navigation = useAppNavigation();
  const {apiClient, authGateway, requestConfirmation, showSnackbar} =
    useServices();

  async function deleteAccount(): Promise<void> {
    try {
      await apiClient.call('deleteAccount', {});
    } catch (error) {
      // If only the response was lost, the account is gone and the refresh ends the session.
      await Promise.allSettled([authGateway.refreshUser()]);
      if (
        selectSessionUser(store.getState()) ||
        getErrorReason(error) === 'unauthenticated'
      ) {
        throw error;
      }
    }
  }

  const {mutate, isPending, error} = useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      if (shouldClearLocalData) {
        store.dispatch(clearLocalData());
      }
      navigation.popTo('MainTabs');
      await authGateway.signOut();
      showSnackbar(t('profile.deletion.done'));
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.confirmMessage'),
      confirmLabel: t('profile.deletion.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  function describeFailure(failure: Error): string {
    return getErrorReason(failure) === 'last-editor'
      ? t('profile.deletion.lastEditor')
      : describeApiError(failure, t);
  }

  return {
    confirmDeletion,
    isDeleting: isPending,
    errorMessage: error ? describeFailure(error) : undefined,
  };
}
