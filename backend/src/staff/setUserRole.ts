import type {CallableInput, EmptyResponse} from '@zuckerl/contracts';
import type {CallContext} from '../core/endpoint';
import {findUser} from '../core/findUser';
import {createRefusal} from '../core/refusal';
import {assignRole} from './assignRole';
import {requireVerifiedOrInvited, validatePartnerId} from './roleRequirements';

export async function setUserRole(
  context: CallContext<'setUserRole'>,
  {userId, role, partnerId}: CallableInput<'setUserRole'>,
): Promise<EmptyResponse> {
  const {firestore, auth, caller} = context;
  const user = await findUser(auth.getUser(userId));
  if (!user) {
    throw createRefusal('not-found', `userId ${userId} names no account`);
  }
  if (role) {
    await requireVerifiedOrInvited(firestore, user);
    await validatePartnerId(firestore, partnerId);
  }
  await assignRole(context, {user, role, partnerId, editorId: caller.userId});
  return {};
}
