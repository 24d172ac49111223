import {useMutation} from '@tanstack/react-query';
import {signInWithEmailAndPassword} from 'firebase/auth';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useFirebaseAuth} from '../../shared/api/servicesContext';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {
  credentialsSchema,
  type Credentials,
} from '../../shared/forms/credentialsSchema';
import {CredentialFields} from '../../shared/forms/CredentialFields';
import {PublicForm} from '../../shared/forms/PublicForm';
import {useSchemaResolver} from '../../shared/forms/useSchemaResolver';
import {useMessages} from '../../shared/i18n/useMessages';
import {signInTemporarily, type VerifiedAccount} from './verifiedAccount';

export function PasswordSignIn({
  onSignIn,
}: {
  onSignIn: (account: VerifiedAccount) => void;
}): ReactElement {
  const translate = useMessages();
  const auth = useFirebaseAuth();
  const form = useForm<Credentials>({
    defaultValues: {email: '', password: ''},
    resolver: useSchemaResolver(credentialsSchema),
  });
  const {
    mutate: signIn,
    error,
    isPending,
  } = useMutation({
    mutationFn: ({email, password}: Credentials) =>
      signInTemporarily(auth, () =>
        signInWithEmailAndPassword(auth, email.trim(), password),
      ),
    onSuccess: account => onSignIn(account),
  });

  return (
    <PublicForm
      form={form}
      submitLabel={translate('accountDeletion.continue')}
      isPending={isPending}
      onSubmit={signIn}>
      <CredentialFields />
      <ErrorAlert error={error} />
    </PublicForm>
  );
}
