import type {QueryClient} from '@tanstack/react-query';
import {
  getErrorReason,
  type ApiClient,
  type StaffMember,
} from '@zuckerl/contracts';
import type {Auth} from 'firebase/auth';
import {createContext, use} from 'react';

export const SIGN_OUT_REASONS = ['no-role', 'session-ended'] as const;
export type SignOutReason = (typeof SIGN_OUT_REASONS)[number];

interface StaffSession {
  staffMember: StaffMember | null;
  /** Why an account that was signed in has no access. */
  signOutReason?: SignOutReason;
}

export const STAFF_SESSION_QUERY_KEY = ['staffSession'];

export async function loadStaffSession(
  auth: Auth,
  api: ApiClient,
): Promise<StaffSession> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    return {staffMember: null};
  }
  try {
    const staffMember = await api.call('getStaffIdentity', {});
    return staffMember
      ? {staffMember}
      : {staffMember, signOutReason: 'no-role'};
  } catch (error) {
    if (getErrorReason(error) === 'unauthenticated') {
      return {staffMember: null, signOutReason: 'session-ended'};
    }
    throw error;
  }
}

/** Wraps `api` so that a call refused for lack of access makes `RoleGate` reload the session. */
export function recheckRoleOnRefusal(
  api: ApiClient,
  queryClient: QueryClient,
): ApiClient {
  return {
    async call(name, request) {
      try {
        return await api.call(name, request);
      } catch (error) {
        const isAccessRefused = ['forbidden', 'unauthenticated'].includes(
          getErrorReason(error),
        );
        if (isAccessRefused && name !== 'getStaffIdentity') {
          void queryClient.invalidateQueries({
            queryKey: STAFF_SESSION_QUERY_KEY,
          });
        }
        throw error;
      }
    },
  };
}

export const StaffMemberContext = createContext<StaffMember | null>(null);

/** The signed-in editor or partner. */
export function useStaffMember(): StaffMember {
  const staffMember = use(StaffMemberContext);
  if (!staffMember) {
    throw new Error('useStaffMember requires a RoleGate ancestor');
  }
  return staffMember;
}
