import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useApiQuery} from '@/shared/api/useApiQuery';
import {useInvalidateQueries} from '@/shared/api/useInvalidateQueries';
import {useIsOffline} from '@/shared/api/useIsOffline';
import {useServices} from '@/shared/services/appServices';
import {useSession} from '@/shared/session/useSession';
import {describeAuthError} from '../utils/describeAuthError';

interface PasskeyRegistration {
  addPasskey: () => void;
  isPending: boolean;
  /** Why no passkey can be added now. */
  disabledReason: string | undefined;
}

function getDeviceName(): string {
  return Platform.OS === 'android' ? Platform.constants.Model : 'iPhone';
}

export function usePasskeyRegistration(): PasskeyRegistration {
  const {t} = useTranslation();
  const {apiClient, passkeyGateway, showSnackbar} = useServices();
  const invalidateQueries = useInvalidateQueries();
  const {user} = useSession();
  const isOffline = useIsOffline();
  const signInMethods = useApiQuery('getSignInMethods', {}).data;

  async function registerPasskey(): Promise<void> {
    const {challengeId, optionsJson} = await apiClient.call(
      'startPasskeyRegistration',
      {},
    );
    const credentialJson = await passkeyGateway.createCredential(optionsJson);
    if (credentialJson !== null) {
      await apiClient.call('finishPasskeyRegistration', {
        challengeId,
        credentialJson,
        name: getDeviceName(),
      });
      showSnackbar(t('auth.passkeys.added'));
    }
  }

  const {mutate, isPending} = useMutation({
    mutationFn: registerPasskey,
    onError: error => showSnackbar(describeAuthError(error, t)),
    onSettled: () => void invalidateQueries('listPasskeys'),
  });

  function getDisabledReason(): string | undefined {
    if (!passkeyGateway.isSupported()) {
      return t('auth.passkeys.unsupported');
    }
    if (signInMethods?.isPasskeyAvailable === false) {
      return t('auth.passkeys.unavailable');
    }
    if (!user?.isVerified) {
      return t('auth.refusals.notVerified');
    }
    return isOffline ? t('auth.passkeys.offline') : undefined;
  }

  return {addPasskey: mutate, isPending, disabledReason: getDisabledReason()};
}
