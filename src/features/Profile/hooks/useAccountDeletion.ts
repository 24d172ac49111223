import {useMutation} from '@tanstack/react-query';
import {getErrorReason} from '@zuckerl/contracts';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {describeApiError} from '@/shared/api/describeApiError';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useServices} from '@/shared/services/appServices';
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
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const {apiClient, authGateway, requestConfirmation, showSnackbar} =
    useServices();
  const hasUnansweredAttempt = useRef(false);

  async function deleteAccount(): Promise<void> {
    try {
      await apiClient.call('deleteAccount', {});
    } catch (error) {
      const reason = getErrorReason(error);
      // After a lost response the account is already gone, so the retry is refused.
      const isAlreadyDeleted =
        reason === 'unauthenticated' && hasUnansweredAttempt.current;
      hasUnansweredAttempt.current ||= reason === 'offline';
      if (!isAlreadyDeleted) {
        throw error;
      }
    }
  }

  const {mutate, isPending, error} = useMutation({
    mutationFn: deleteAccount,
    async onSuccess() {
      if (shouldClearLocalData) {
        dispatch(clearLocalData());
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
