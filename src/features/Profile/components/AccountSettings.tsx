import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeApiError} from '@/shared/api/describeApiError';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useServices} from '@/shared/services/appServices';
import {SettingsGroup} from './SettingsGroup';
import {SettingsRow} from './SettingsRow';

export function AccountSettings(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {apiClient, authGateway, shareText, showSnackbar} = useServices();

  const dataExport = useMutation({
    mutationFn: async () =>
      shareText(
        JSON.stringify(await apiClient.call('exportAccountData', {}), null, 2),
      ),
    onError: error => showSnackbar(describeApiError(error, t)),
  });

  async function signOut(): Promise<void> {
    await authGateway.signOut();
    showSnackbar(t('profile.signedOut'));
  }

  return (
    <SettingsGroup title={t('profile.accountSection')}>
      <SettingsRow
        icon="account-key-outline"
        label={t('profile.passkeys')}
        onPress={() => navigation.navigate('Passkeys')}
      />
      <SettingsRow
        icon="tray-arrow-down"
        label={t('profile.downloadData')}
        isLoading={dataExport.isPending}
        onPress={dataExport.mutate}
      />
      <SettingsRow
        icon="logout"
        label={t('profile.signOut')}
        trailingIcon={null}
        onPress={() => void signOut()}
      />
      <SettingsRow
        icon="trash-can-outline"
        label={t('profile.deletion.title')}
        trailingIcon={null}
        isDestructive
        onPress={() => navigation.navigate('AccountDeletion')}
      />
    </SettingsGroup>
  );
}
