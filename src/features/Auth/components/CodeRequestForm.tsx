import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useServices} from '@/shared/services/appServices';
import {bindTextField} from '@/shared/utils/bindTextField';
import {useRequestForm} from '../hooks/useRequestForm';
import {sendSignInCode} from '../services/sendSignInCode';
import type {CodeChannel, SentCode} from '../types/signInCode';
import {recipientSchemas} from '../utils/formSchemas';
import {AddressField, type AddressDraftProps} from './AddressField';
import {LegalLinks} from './LegalLinks';
import {RequestButton} from './RequestButton';

interface CodeRequestFormProps extends AddressDraftProps {
  channel: CodeChannel;
  onCodeSent: (sentCode: SentCode) => void;
}

export function CodeRequestForm({
  channel,
  initialAddress,
  onAddressChange,
  onCodeSent,
}: CodeRequestFormProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {apiClient} = useServices();
  const {form, submitForm, isPending, error} = useRequestForm({
    schema: recipientSchemas[channel],
    initialValues: {address: initialAddress},
    sendRequest: ({address}) =>
      sendSignInCode(apiClient, {channel, address}, language).then(onCodeSent),
  });

  return (
    <>
      <AddressField
        {...bindTextField(form, 'address')}
        channel={channel}
        onAddressChange={onAddressChange}
        autoFocus={form.initialValues.address === ''}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <RequestButton
        label={t('auth.code.send')}
        isLoading={isPending}
        error={error}
        onPress={submitForm}
      />
      <LegalLinks />
    </>
  );
}
