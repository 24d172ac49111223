import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextButton} from '@/shared/components/TextButton';
import {useServices} from '@/shared/services/appServices';
import {useRequestForm} from '../hooks/useRequestForm';
import {credentialsSchema} from '../utils/formSchemas';
import type {AddressDraftProps} from './AddressField';
import {CredentialFields} from './CredentialFields';
import {RequestButton} from './RequestButton';

export function PasswordSignInForm({
  initialAddress,
  onAddressChange,
  onForgotPassword,
}: AddressDraftProps & {onForgotPassword: () => void}): ReactElement {
  const {t} = useTranslation();
  const {authGateway} = useServices();
  const {form, submitForm, isPending, error} = useRequestForm({
    schema: credentialsSchema,
    initialValues: {email: initialAddress, password: ''},
    sendRequest: ({email, password}) =>
      authGateway.signInWithPassword(email, password),
  });

  return (
    <>
      <CredentialFields
        form={form}
        onAddressChange={onAddressChange}
        onSubmit={submitForm}
        passwordProps={{
          autoComplete: 'current-password',
          labelAccessory: (
            <TextButton
              label={t('auth.forgotPassword')}
              onPress={onForgotPassword}
            />
          ),
        }}
      />
      <RequestButton
        label={t('common.signIn')}
        isLoading={isPending}
        error={error}
        onPress={submitForm}
      />
    </>
  );
}
