import {emailField, phoneField} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {object} from 'yup';
import {useCallableMutation} from '../../shared/api/useCallable';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {FormTextField} from '../../shared/forms/FormTextField';
import {PublicForm} from '../../shared/forms/PublicForm';
import {useSchemaResolver} from '../../shared/forms/useSchemaResolver';
import {useLanguage, useMessages} from '../../shared/i18n/useMessages';
import {CodeVerificationForm} from './CodeVerificationForm';
import type {VerifiedAccount} from './verifiedAccount';

const CHANNELS = {
  email: {
    schema: object({address: emailField.required()}),
    inputType: 'email',
    labelKey: 'common.email',
  },
  phone: {
    schema: object({address: phoneField.required()}),
    inputType: 'tel',
    labelKey: 'accountDeletion.code.phone',
  },
} as const;

interface CodeSignInProps {
  channel: keyof typeof CHANNELS;
  onSignIn: (account: VerifiedAccount) => void;
}

export function CodeSignIn({channel, onSignIn}: CodeSignInProps): ReactElement {
  const translate = useMessages();
  const language = useLanguage();
  const {schema, inputType, labelKey} = CHANNELS[channel];
  const form = useForm<{address: string}>({
    defaultValues: {address: ''},
    resolver: useSchemaResolver(schema),
  });
  const codeRequest = useCallableMutation('requestSignInCode');

  if (codeRequest.isSuccess) {
    return (
      <CodeVerificationForm
        recipient={codeRequest.variables}
        resendAfterSeconds={codeRequest.data.resendAfterSeconds}
        onSignIn={onSignIn}
        onBack={codeRequest.reset}
      />
    );
  }
  return (
    <PublicForm
      form={form}
      submitLabel={translate('accountDeletion.code.send')}
      isPending={codeRequest.isPending}
      onSubmit={({address}) =>
        codeRequest.mutate({[channel]: address, language})
      }>
      <FormTextField
        name="address"
        type={inputType}
        autoComplete={inputType}
        label={translate(labelKey)}
      />
      <ErrorAlert
        error={codeRequest.error}
        reasonMessages={
          channel === 'phone'
            ? {
                'invalid-request': translate(
                  'accountDeletion.code.invalidPhone',
                ),
              }
            : undefined
        }
      />
    </PublicForm>
  );
}
