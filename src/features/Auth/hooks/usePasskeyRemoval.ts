import {useMutation} from '@tanstack/react-query';
import type {Passkey} from '@zuckerl/contracts';
import {useTranslation} from 'react-i18next';
import {describeApiError} from '@/shared/api/describeApiError';
import {useInvalidateQueries} from '@/shared/api/useInvalidateQueries';
import {useServices} from '@/shared/services/appServices';

interface PasskeyRemoval {
  confirmRemoval: () => Promise<void>;
  isPending: boolean;
}

export function usePasskeyRemoval({id, name}: Passkey): PasskeyRemoval {
  const {t} = useTranslation();
  const {apiClient, requestConfirmation, showSnackbar} = useServices();
  const invalidateQueries = useInvalidateQueries();

  const {mutate, isPending} = useMutation({
    mutationFn: () => apiClient.call('removePasskey', {passkeyId: id}),
    onSuccess: () => showSnackbar(t('auth.passkeys.removed')),
    onError: error => showSnackbar(describeApiError(error, t)),
    onSettled: () => invalidateQueries('listPasskeys'),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('auth.passkeys.removeTitle'),
      message: t('auth.passkeys.removeMessage', {name}),
      confirmLabel: t('auth.passkeys.remove'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  return {confirmRemoval, isPending};
}
