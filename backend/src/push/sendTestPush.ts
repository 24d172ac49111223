import type {CallableInput, EmptyResponse} from '@zuckerl/contracts';
import type {CallContext} from '../core/endpoint';
import {createRefusal} from '../core/refusal';
import {readProfile} from '../profiles/profileStore';
import {resolvePushTarget} from './pushTarget';

export async function sendTestPush(
  context: CallContext<'sendTestPush'>,
  message: CallableInput<'sendTestPush'>,
): Promise<EmptyResponse> {
  const {firestore, pushSender, caller} = context;
  await resolvePushTarget(context, message);
  const {pushToken, pushPlatform} =
    (await readProfile(firestore, caller.userId)) ?? {};
  if (!pushToken || !pushPlatform) {
    throw createRefusal('not-found', "the caller's profile has no pushToken");
  }
  const [failure] = await pushSender.sendMessage(message, [
    {pushToken, pushPlatform},
  ]);
  if (failure) {
    throw createRefusal(
      'delivery-failed',
      `the push relay rejected the caller's pushToken: ${failure.errorMessage}`,
    );
  }
  return {};
}
