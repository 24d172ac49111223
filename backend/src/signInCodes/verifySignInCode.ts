import {timingSafeEqual} from 'node:crypto';
import type {CallableInput, CallableResponse} from '@zuckerl/contracts';
import type {HttpsError} from 'firebase-functions/https';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';
import {addFailure, enforceFailureLimit} from './rateLimits';
import {parseRecipient} from './recipient';
import {claimAccount} from './recipientAccount';
import {
  hashCode,
  updateSignInState,
  type SignInState,
} from './signInStateStore';

const MAX_ATTEMPT_COUNT = 5;

function createInvalidCodeRefusal(): HttpsError {
  return createRefusal(
    'invalid-code',
    "code is not the recipient's active code",
  );
}

/** A matching hash removes the active code; any other counts as a failed attempt. */
function applyAttempt(
  state: SignInState,
  codeHash: string,
  currentTime: number,
): SignInState {
  const {activeCode} = state;
  enforceFailureLimit(state, currentTime);
  if (!activeCode) {
    throw createInvalidCodeRefusal();
  }
  if (currentTime >= activeCode.expiryTime) {
    throw createRefusal('code-expired', "the recipient's code has expired");
  }
  if (activeCode.attemptCount >= MAX_ATTEMPT_COUNT) {
    throw createRefusal(
      'rate-limited',
      `a code allows ${MAX_ATTEMPT_COUNT} attempts`,
    );
  }
  if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(activeCode.hash))) {
    return {...state, activeCode: null};
  }
  return {
    ...addFailure(state, currentTime),
    activeCode: {...activeCode, attemptCount: activeCode.attemptCount + 1},
  };
}

export async function verifySignInCode(
  context: ServerContext,
  {code, ...request}: CallableInput<'verifySignInCode'>,
): Promise<CallableResponse<'verifySignInCode'>> {
  const {auth, configuration, getCurrentTime} = context;
  const recipient = parseRecipient(request);
  const codeHash = hashCode(configuration, recipient, code);
  const {activeCode} = await updateSignInState(context, recipient, state =>
    applyAttempt(state, codeHash, getCurrentTime().getTime()),
  );
  const isCodeConsumed = activeCode === null;
  if (!isCodeConsumed) {
    throw createInvalidCodeRefusal();
  }
  const {userId, wasPasswordRemoved} = await claimAccount(context, recipient);
  return {
    customToken: await auth.createCustomToken(userId),
    wasPasswordRemoved,
  };
}
