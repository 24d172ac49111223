import type {StaffRole} from '@zuckerl/contracts';
import type {UserRecord} from 'firebase-admin/auth';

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
