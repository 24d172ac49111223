import {Alert, Button} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {getErrorReason} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useLogin} from 'react-admin';
import {useForm} from 'react-hook-form';
import {useSearchParams} from 'react-router-dom';
import {PublicPage} from '../../shared/components/PublicPage';
import {
  credentialsSchema,
  type Credentials,
} from '../../shared/forms/credentialsSchema';
import {CredentialFields} from '../../shared/forms/CredentialFields';
import {PublicForm} from '../../shared/forms/PublicForm';
import {useSchemaResolver} from '../../shared/forms/useSchemaResolver';
import {describeError} from '../../shared/i18n/describeErrors';
import {useMessages} from '../../shared/i18n/useMessages';
import {SIGN_OUT_REASONS} from './staffSession';

interface SignInFormProps {
  initialEmail: string;
  onForgotPassword: (email: string) => void;
}

export function SignInForm({
  initialEmail,
  onForgotPassword,
}: SignInFormProps): ReactElement {
  const translate = useMessages();
  const login = useLogin();
  const [searchParams] = useSearchParams();
  const signOutReason = SIGN_OUT_REASONS.find(
    reason => reason === searchParams.get('reason'),
  );
  const form = useForm({
    defaultValues: {email: initialEmail, password: ''},
    resolver: useSchemaResolver<Credentials>(credentialsSchema),
  });
  const {
    mutate: signIn,
    error,
    isIdle,
    isPending,
  } = useMutation({
    mutationFn: (credentials: Credentials) => login(credentials),
  });

  return (
    <PublicPage
      title={translate('auth.title')}
      description={translate('auth.description')}>
      {signOutReason && isIdle && (
        <Alert severity="info">
          {translate(`auth.reasons.${signOutReason}`)}
        </Alert>
      )}
      {error && (
        <Alert severity="error">
          {getErrorReason(error) === 'forbidden'
            ? translate('auth.reasons.no-role')
            : describeError(translate, error)}
        </Alert>
      )}
      <PublicForm
        form={form}
        submitLabel={translate('auth.signIn')}
        isPending={isPending}
        onSubmit={signIn}>
        <CredentialFields autoFocus />
      </PublicForm>
      <Button onClick={() => onForgotPassword(form.getValues('email'))}>
        {translate('auth.forgotPassword')}
      </Button>
    </PublicPage>
  );
}
