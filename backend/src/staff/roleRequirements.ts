import type {UserRecord} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import {readContent} from '../content/contentStore';
import {createRefusal} from '../core/refusal';
import {isKnownStaffAccount} from './staffStore';

/** Anyone can register any address, so an unverified account qualifies only as an invitee. */
export async function requireVerifiedOrInvited(
  firestore: Firestore,
  user: UserRecord,
): Promise<void> {
  if (!user.emailVerified && !(await isKnownStaffAccount(firestore, user))) {
    throw createRefusal(
      'not-verified',
      'a role requires an account with a verified email address',
    );
  }
}

export async function validatePartnerId(
  firestore: Firestore,
  partnerId: string | undefined,
): Promise<void> {
  if (partnerId && !(await readContent(firestore, 'partners', partnerId))) {
    throw createRefusal(
      'invalid-request',
      `partnerId ${partnerId} names no partner`,
      {
        field: 'partnerId',
        rule: 'oneOf',
      },
    );
  }
}
