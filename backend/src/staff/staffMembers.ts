import {
  STAFF_ROLES,
  type CallableInput,
  type Page,
  type StaffMember,
  type StaffRole,
} from '@zuckerl/contracts';
import type {UserRecord} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import {readContent} from '../content/contentStore';
import type {CallContext} from '../core/endpoint';
import {readPage} from '../core/paging';
import type {ServerContext} from '../core/serverContext';
import {getLastSignInAt, getRoleClaims} from '../core/userRecord';
import {getStaffCollection} from './staffStore';

export async function describeStaffMember(
  firestore: Firestore,
  user: UserRecord,
  {role, partnerId}: {role: StaffRole; partnerId?: string},
): Promise<StaffMember> {
  const partner = partnerId
    ? await readContent(firestore, 'partners', partnerId)
    : undefined;
  return {
    userId: user.uid,
    email: user.email ?? '',
    role,
    partnerId,
    partnerName: partner?.name,
    // Setting a password through the invitation's link verifies the address.
    lastSignInAt: user.emailVerified ? getLastSignInAt(user) : undefined,
  };
}

async function findStaffMember(
  firestore: Firestore,
  user: UserRecord,
): Promise<StaffMember | null> {
  const {role, partnerId} = getRoleClaims(user);
  return role && describeStaffMember(firestore, user, {role, partnerId});
}

export function getStaffIdentity({
  firestore,
  caller,
}: CallContext<'getStaffIdentity'>): Promise<StaffMember | null> {
  return findStaffMember(firestore, caller.user);
}

export async function listStaff(
  {firestore, auth}: ServerContext,
  {cursor}: CallableInput<'listStaff'>,
): Promise<Page<StaffMember>> {
  const {items, nextCursor} = await readPage(
    getStaffCollection(firestore).where('role', 'in', STAFF_ROLES),
    {sortFields: ['email'], direction: 'asc', cursor},
  );
  const {users} = await auth.getUsers(items.map(({userId}) => ({uid: userId})));
  const members = await Promise.all(
    users.map(user => findStaffMember(firestore, user)),
  );
  return {
    // getUsers returns its records in no fixed order.
    items: items.flatMap(
      ({userId}) => members.find(member => member?.userId === userId) ?? [],
    ),
    nextCursor,
  };
}
