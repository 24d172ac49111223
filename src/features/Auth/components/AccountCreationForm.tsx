import {LIMITS} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useServices} from '@/shared/services/appServices';
import {useRequestForm} from '../hooks/useRequestForm';
import {newCredentialsSchema} from '../utils/formSchemas';
import type {AddressDraftProps} from './AddressField';
import {CredentialFields} from './CredentialFields';
import {LegalLinks} from './LegalLinks';
import {RequestButton} from './RequestButton';

export function AccountCreationForm({
  initialAddress,
  onAddressChange,
}: AddressDraftProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {authGateway, showSnackbar} = useServices();
  const {form, submitForm, isPending, error} = useRequestForm({
    schema: newCredentialsSchema,
    initialValues: {email: initialAddress, password: ''},
    async sendRequest({email, password}) {
      await authGateway.createAccount(email, password);
      // The new session has closed the screen, so a snackbar reports the rest.
      try {
        await authGateway.sendVerificationMail(language);
        showSnackbar(t('auth.verification.sent'));
      } catch {
        showSnackbar(t('auth.verification.notSent'));
      }
    },
  });

  return (
    <>
      <CredentialFields
        form={form}
        onAddressChange={onAddressChange}
        onSubmit={submitForm}
        passwordProps={{
          autoComplete: 'new-password',
          placeholder: t('auth.newPasswordPlaceholder', {
            limit: LIMITS.minPasswordLength,
          }),
        }}
      />
      <RequestButton
        label={t('auth.createAccount')}
        isLoading={isPending}
        error={error}
        onPress={submitForm}
      />
      <LegalLinks />
    </>
  );
}
