import {useQuery} from '@tanstack/react-query';
import type {StaffRole} from '@zuckerl/contracts';
import type {ReactElement, ReactNode} from 'react';
import {Navigate} from 'react-router-dom';
import {useApi, useFirebaseAuth} from '../../shared/api/servicesContext';
import {PageSpinner} from '../../shared/components/PageSpinner';
import {QueryStateView} from '../../shared/components/QueryStateView';
import {SignOutRedirect} from './SignOutRedirect';
import {
  loadStaffSession,
  STAFF_SESSION_QUERY_KEY,
  StaffMemberContext,
} from './staffSession';

const HOME_PATHS: Record<StaffRole, string> = {
  editor: '/',
  partner: '/scanner',
};

interface RoleGateProps {
  requiredRole: StaffRole;
  children: ReactNode;
}

/** Renders `children` for `requiredRole`; redirects other staff to their home and the rest to sign-in. */
export function RoleGate({
  requiredRole,
  children,
}: RoleGateProps): ReactElement {
  const api = useApi();
  const auth = useFirebaseAuth();
  const sessionQuery = useQuery({
    queryKey: STAFF_SESSION_QUERY_KEY,
    queryFn: () => loadStaffSession(auth, api),
    // A cached signed-out session would sign the next account out again.
    gcTime: 0,
  });

  return (
    <QueryStateView query={sessionQuery} skeleton={<PageSpinner />}>
      {({staffMember, signOutReason}) => {
        if (!staffMember) {
          return <SignOutRedirect reason={signOutReason} returnsAfterSignIn />;
        }
        if (staffMember.role !== requiredRole) {
          return <Navigate to={HOME_PATHS[staffMember.role]} replace />;
        }
        return (
          <StaffMemberContext value={staffMember}>
            {children}
          </StaffMemberContext>
        );
      }}
    </QueryStateView>
  );
}
