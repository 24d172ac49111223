import {Alert, Button} from '@mui/material';
import {useMutation, useQuery} from '@tanstack/react-query';
import {FirebaseError} from 'firebase/app';
import {confirmPasswordReset, verifyPasswordResetCode} from 'firebase/auth';
import type {ReactElement} from 'react';
import {Link, useSearchParams} from 'react-router-dom';
import {useFirebaseAuth} from '../../shared/api/servicesContext';
import {ErrorAlert} from '../../shared/components/ErrorAlert';
import {ListSkeleton} from '../../shared/components/ListSkeleton';
import {PublicPage} from '../../shared/components/PublicPage';
import {useMessages} from '../../shared/i18n/useMessages';
import {PasswordForm} from './PasswordForm';

const INVALID_LINK_CODES = [
  'auth/expired-action-code',
  'auth/invalid-action-code',
  'auth/user-not-found',
];
const WEAK_PASSWORD_CODES = [
  'auth/weak-password',
  'auth/password-does-not-meet-requirements',
];

function hasAuthCode(error: unknown, codes: string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}

export default function SetPasswordPage(): ReactElement {
  const translate = useMessages();
  const auth = useFirebaseAuth();
  const [searchParams] = useSearchParams();
  const oobCode = searchParams.get('oobCode') ?? '';
  const emailQuery = useQuery({
    queryKey: ['verifyPasswordResetCode', oobCode],
    queryFn: () => verifyPasswordResetCode(auth, oobCode),
    enabled: oobCode !== '',
    staleTime: Infinity,
  });
  const {
    mutate: savePassword,
    error,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: (password: string) =>
      confirmPasswordReset(auth, oobCode, password),
  });
  const email = emailQuery.data;
  const isLinkInvalid =
    oobCode === '' ||
    hasAuthCode(error ?? emailQuery.error, INVALID_LINK_CODES);

  return (
    <PublicPage
      title={translate('staff.password.title')}
      description={email && translate('staff.password.description', {email})}>
      {isSuccess || isLinkInvalid ? (
        <>
          <Alert severity={isSuccess ? 'success' : 'error'}>
            {translate(
              isSuccess ? 'staff.password.saved' : 'staff.password.invalidLink',
            )}
          </Alert>
          <Button
            component={Link}
            to="/login"
            replace
            variant="contained"
            size="large">
            {translate('staff.password.signIn')}
          </Button>
        </>
      ) : (
        <>
          {emailQuery.isPending && <ListSkeleton rowCount={3} />}
          <ErrorAlert error={emailQuery.error} onRetry={emailQuery.refetch} />
          {hasAuthCode(error, WEAK_PASSWORD_CODES) ? (
            <Alert severity="error">{translate('staff.password.weak')}</Alert>
          ) : (
            <ErrorAlert error={error} />
          )}
          {email && (
            <PasswordForm
              email={email}
              isPending={isPending}
              onSubmit={savePassword}
            />
          )}
        </>
      )}
    </PublicPage>
  );
}
