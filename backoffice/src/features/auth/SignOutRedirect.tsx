import {useEffect, type ReactElement} from 'react';
import {useLogout} from 'react-admin';
import {PageSpinner} from '../../shared/components/PageSpinner';
import type {SignOutReason} from './staffSession';

/** Signing out is a navigation, so that a form with unsaved changes can block it. */
export const SIGN_OUT_PATH = '/sign-out';

interface SignOutRedirectProps {
  reason?: SignOutReason;
  returnsAfterSignIn?: boolean;
}

export function SignOutRedirect({
  reason,
  returnsAfterSignIn = false,
}: SignOutRedirectProps): ReactElement {
  const logout = useLogout();

  useEffect(() => {
    void logout(
      {},
      reason ? `/login?reason=${reason}` : '/login',
      returnsAfterSignIn,
    );
  }, [logout, reason, returnsAfterSignIn]);

  return <PageSpinner />;
}
