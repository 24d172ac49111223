import type {CallableInput, StaffMember} from '@zuckerl/contracts';
import type {Auth, UserRecord} from 'firebase-admin/auth';
import type {CallContext} from '../core/endpoint';
import {hasErrorCode} from '../core/hasErrorCode';
import {createRefusal} from '../core/refusal';
import type {FirebaseServices} from '../core/serverContext';
import {hasPassword} from '../core/userRecord';
import {assignRole} from './assignRole';
import {renderInvitationMail, type InvitationLink} from './invitationMail';
import {requireVerifiedOrInvited, validatePartnerId} from './roleRequirements';
import {describeStaffMember} from './staffMembers';

/** A new account has no password, so only the owner of the mailbox can sign in to it. */
export async function findOrCreateInvitee(
  {firestore, auth}: FirebaseServices,
  email: string,
): Promise<UserRecord> {
  try {
    return await auth.createUser({email});
  } catch (error) {
    if (hasErrorCode(error, 'auth/invalid-email')) {
      throw createRefusal(
        'invalid-request',
        'email must be an address that Firebase Auth accepts',
        {field: 'email', rule: 'email'},
      );
    }
    if (!hasErrorCode(error, 'auth/email-already-exists')) {
      throw error;
    }
  }
  const user = await auth.getUserByEmail(email);
  await requireVerifiedOrInvited(firestore, user);
  return user;
}

async function createSetPasswordLink(
  auth: Auth,
  backofficeUrl: string,
  email: string,
): Promise<InvitationLink> {
  const {searchParams} = new URL(await auth.generatePasswordResetLink(email));
  const query = new URLSearchParams({
    oobCode: searchParams.get('oobCode') ?? '',
  });
  return {
    action: 'setPassword',
    url: `${backofficeUrl}/#/set-password?${query}`,
  };
}

export async function inviteStaff(
  context: CallContext<'inviteStaff'>,
  {email, role, partnerId, language = 'de'}: CallableInput<'inviteStaff'>,
): Promise<StaffMember> {
  const {firestore, auth, configuration, mailSender, caller} = context;
  const backofficeUrl = configuration.requireBaseUrl('BACKOFFICE_URL');
  await validatePartnerId(firestore, partnerId);
  const user = await findOrCreateInvitee(context, email);
  await assignRole(context, {user, role, partnerId, editorId: caller.userId});

  const link: InvitationLink = hasPassword(user)
    ? {action: 'signIn', url: backofficeUrl}
    : await createSetPasswordLink(auth, backofficeUrl, email);
  await mailSender.sendMail(email, renderInvitationMail(language, role, link));
  return describeStaffMember(firestore, user, {role, partnerId});
}
