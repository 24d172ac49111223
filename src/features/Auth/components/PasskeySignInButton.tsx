import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '@/shared/services/appServices';
import {RequestButton} from './RequestButton';

export function PasskeySignInButton(): ReactElement {
  const {t} = useTranslation();
  const {apiClient, authGateway, passkeyGateway} = useServices();

  async function signInWithPasskey(): Promise<void> {
    const {challengeId, optionsJson} = await apiClient.call(
      'startPasskeySignIn',
      {},
    );
    const credentialJson = await passkeyGateway.getCredential(optionsJson);
    if (credentialJson !== null) {
      const {customToken} = await apiClient.call('finishPasskeySignIn', {
        challengeId,
        credentialJson,
      });
      await authGateway.signInWithCustomToken(customToken);
    }
  }

  const {mutate, isPending, error} = useMutation({
    mutationFn: signInWithPasskey,
  });

  return (
    <RequestButton
      label={t('auth.usePasskey')}
      variant="tonal"
      icon="account-key-outline"
      isLoading={isPending}
      error={error}
      onPress={mutate}
    />
  );
}
