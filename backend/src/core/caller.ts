import type {AccessLevel} from '@zuckerl/contracts';
import type {Auth, DecodedIdToken, UserRecord} from 'firebase-admin/auth';
import {findUser} from './findUser';
import {createRefusal} from './refusal';
import {getRoleClaims} from './userRecord';

export type CallerToken = Pick<DecodedIdToken, 'uid' | 'auth_time'>;

interface AccountCaller {
  userId: string;
  user: UserRecord;
}

export interface CallerByAccess {
  public: {userId: string | null};
  token: {userId: string};
  account: AccountCaller;
  editor: AccountCaller;
  partner: AccountCaller & {partnerId: string};
}

/** An ID token outlives deletion, revocation and role changes by up to an hour. */
async function loadActiveUser(
  auth: Auth,
  token: CallerToken,
): Promise<UserRecord> {
  const user = await findUser(auth.getUser(token.uid));
  const revocationTime = user?.tokensValidAfterTime
    ? Date.parse(user.tokensValidAfterTime)
    : 0;
  if (!user || user.disabled || token.auth_time * 1000 < revocationTime) {
    throw createRefusal(
      'unauthenticated',
      'the ID token belongs to a deleted, disabled or revoked account',
    );
  }
  return user;
}

export async function authorizeCaller(
  auth: Auth,
  access: AccessLevel,
  token: CallerToken | undefined,
): Promise<CallerByAccess[AccessLevel]> {
  if (access === 'public') {
    return {userId: token?.uid ?? null};
  }
  if (!token) {
    throw createRefusal('unauthenticated', 'the call requires an ID token');
  }
  if (access === 'token') {
    return {userId: token.uid};
  }
  const user = await loadActiveUser(auth, token);
  const {role, partnerId} = getRoleClaims(user);
  if (access !== 'account' && role !== access) {
    throw createRefusal('forbidden', `the call requires the role ${access}`);
  }
  return {userId: user.uid, user, partnerId};
}
