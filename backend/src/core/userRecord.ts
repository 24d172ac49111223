import type {StaffRole} from '@zuckerl/contracts';
import type {UserRecord} from 'firebase-admin/auth';
import {createRefusal} from './refusal';

export interface RoleClaims {
  role: StaffRole | null;
  partnerId?: string;
}

export function getRoleClaims(user: UserRecord): RoleClaims {
  const {role = null, partnerId}: Partial<RoleClaims> = user.customClaims ?? {};
  return {role, partnerId};
}

export function hasPassword(user: UserRecord): boolean {
  return user.providerData.some(({providerId}) => providerId === 'password');
}

export function requireEnabledUser(user: UserRecord): void {
  if (user.disabled) {
    throw createRefusal('forbidden', 'the account is disabled');
  }
}

export function getLastSignInAt({metadata}: UserRecord): string | undefined {
  return metadata.lastSignInTime
    ? new Date(metadata.lastSignInTime).toISOString()
    : undefined;
}
