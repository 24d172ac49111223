import {Alert, Button} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {emailField, type Language} from '@zuckerl/contracts';
import {FirebaseError} from 'firebase/app';
import {sendPasswordResetEmail, type Auth} from 'firebase/auth';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {object} from 'yup';
import {useFirebaseAuth} from '../../shared/api/servicesContext';
import {PublicPage} from '../../shared/components/PublicPage';
import {FormTextField} from '../../shared/forms/FormTextField';
import {PublicForm} from '../../shared/forms/PublicForm';
import {useSchemaResolver} from '../../shared/forms/useSchemaResolver';
import {describeError} from '../../shared/i18n/describeErrors';
import {useLanguage, useMessages} from '../../shared/i18n/useMessages';

const resetRequestSchema = object({email: emailField.required()});

/** Also succeeds for an unknown `email`, so that the page does not reveal which accounts exist. */
async function requestPasswordReset(
  auth: Auth,
  email: string,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email.trim());
  } catch (error) {
    if (!(
      error instanceof FirebaseError && error.code === 'auth/user-not-found'
    )) {
      throw error;
    }
  }
}

interface PasswordResetFormProps {
  initialEmail: string;
  onBack: (email: string) => void;
}

export function PasswordResetForm({
  initialEmail,
  onBack,
}: PasswordResetFormProps): ReactElement {
  const translate = useMessages();
  const language = useLanguage();
  const auth = useFirebaseAuth();
  const form = useForm({
    defaultValues: {email: initialEmail},
    resolver: useSchemaResolver<{email: string}>(resetRequestSchema),
  });
  const {
    mutate: sendLink,
    error,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: (email: string) => requestPasswordReset(auth, email, language),
  });

  return (
    <PublicPage
      title={translate('auth.reset.title')}
      description={translate('auth.reset.description')}>
      {isSuccess && (
        <Alert severity="success">{translate('auth.reset.sent')}</Alert>
      )}
      {error && (
        <Alert severity="error">{describeError(translate, error)}</Alert>
      )}
      <PublicForm
        form={form}
        submitLabel={translate('auth.reset.send')}
        isPending={isPending}
        onSubmit={({email}) => sendLink(email)}>
        <FormTextField
          name="email"
          type="email"
          autoComplete="username"
          autoFocus
          label={translate('common.email')}
        />
      </PublicForm>
      <Button onClick={() => onBack(form.getValues('email'))}>
        {translate('auth.reset.back')}
      </Button>
    </PublicPage>
  );
}
