import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/shared/components/Button';
import {Notice} from '@/shared/components/Notice';
import {useAnnouncement} from '@/shared/hooks/useAnnouncement';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useServices} from '@/shared/services/appServices';
import {AuthFailure} from '@/shared/services/authGateway';
import {bindTextField} from '@/shared/utils/bindTextField';
import {useRequestForm} from '../hooks/useRequestForm';
import {emailSchema} from '../utils/formSchemas';
import {AddressField, type AddressDraftProps} from './AddressField';
import {RequestButton} from './RequestButton';

/** The form does not reveal whether an address has an account. */
function ignoreUnknownAccount(error: unknown): void {
  if (!(error instanceof AuthFailure && error.reason === 'wrong-credentials')) {
    throw error;
  }
}

export function PasswordResetForm({
  initialAddress,
  onAddressChange,
  onDone,
}: AddressDraftProps & {onDone: () => void}): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {authGateway} = useServices();
  const {form, submitForm, isPending, isSuccess, error} = useRequestForm({
    schema: emailSchema,
    initialValues: {email: initialAddress},
    sendRequest: ({email}) =>
      authGateway
        .sendPasswordResetMail(email, language)
        .catch(ignoreUnknownAccount),
  });
  const confirmation = t('auth.passwordReset.sent', {
    email: form.values.email.trim(),
  });
  useAnnouncement(isSuccess ? confirmation : undefined);

  if (isSuccess) {
    return (
      <>
        <Notice
          tone="success"
          icon="email-check-outline"
          title={t('auth.passwordReset.sentTitle')}
          message={confirmation}
        />
        <Button label={t('auth.backToSignIn')} onPress={onDone} />
      </>
    );
  }
  return (
    <>
      <AddressField
        {...bindTextField(form, 'email')}
        onAddressChange={onAddressChange}
        autoFocus={form.initialValues.email === ''}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <RequestButton
        label={t('auth.passwordReset.send')}
        isLoading={isPending}
        error={error}
        onPress={submitForm}
      />
    </>
  );
}
