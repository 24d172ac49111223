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

interface Attempt {
  codeHash: string;
  /** Undefined for a request without a `requestId`. */
  retryHash: string | undefined;
}

function createInvalidCodeRefusal(): HttpsError {
  return createRefusal(
    'invalid-code',
    "code is not the recipient's active code",
  );
}

function isMatch(
  {codeHash, retryHash = codeHash}: Attempt,
  storedHash: string,
): boolean {
  return [codeHash, retryHash].some(hash =>
    timingSafeEqual(Buffer.from(hash), Buffer.from(storedHash)),
  );
}

/** A match leaves the code valid only for a retry of that request; anything else counts as a failed attempt. */
function applyAttempt(
  state: SignInState,
  attempt: Attempt,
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
  if (isMatch(attempt, activeCode.hash)) {
    const {retryHash} = attempt;
    return {
      ...state,
      activeCode: retryHash ? {...activeCode, hash: retryHash} : null,
    };
  }
  return {
    ...addFailure(state, currentTime),
    activeCode: {...activeCode, attemptCount: activeCode.attemptCount + 1},
  };
}

export async function verifySignInCode(
  context: ServerContext,
  {code, requestId, ...request}: CallableInput<'verifySignInCode'>,
): Promise<CallableResponse<'verifySignInCode'>> {
  const {auth, configuration, getCurrentTime} = context;
  const recipient = parseRecipient(request);
  const attempt: Attempt = {
    codeHash: hashCode(configuration, recipient, code),
    retryHash: requestId
      ? hashCode(configuration, recipient, code, requestId)
      : undefined,
  };
  const {activeCode} = await updateSignInState(context, recipient, state =>
    applyAttempt(state, attempt, getCurrentTime().getTime()),
  );
  const isVerified = activeCode === null || isMatch(attempt, activeCode.hash);
  if (!isVerified) {
    throw createInvalidCodeRefusal();
  }
  const {userId, wasPasswordRemoved} = await claimAccount(context, recipient);
  if (wasPasswordRemoved) {
    await updateSignInState(context, recipient, state => ({
      ...state,
      activeCode: state.activeCode && {...state.activeCode, wasPasswordRemoved},
    }));
  }
  return {
    customToken: await auth.createCustomToken(userId),
    wasPasswordRemoved: activeCode?.wasPasswordRemoved ?? wasPasswordRemoved,
  };
}
