import {createRefusal} from '../core/refusal';
import type {SignInState} from './signInStateStore';

interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

export const RESEND_LIMIT: RateLimit = {maxCount: 1, windowSeconds: 60};
const REQUEST_LIMIT: RateLimit = {maxCount: 5, windowSeconds: 60 * 60};
const FAILURE_LIMIT: RateLimit = {maxCount: 20, windowSeconds: 24 * 60 * 60};

/** Throws `rate-limited` while the sliding window holds `maxCount` of `eventTimes`. */
function enforceRateLimit(
  eventName: string,
  eventTimes: number[],
  {maxCount, windowSeconds}: RateLimit,
  currentTime: number,
): void {
  const oldestTime = eventTimes.at(-maxCount) ?? -Infinity;
  const retryAfterSeconds = Math.ceil(
    windowSeconds - (currentTime - oldestTime) / 1000,
  );
  if (retryAfterSeconds > 0) {
    throw createRefusal(
      'rate-limited',
      `the limit for ${eventName} is ${maxCount} in ${windowSeconds} seconds`,
      {retryAfterSeconds},
    );
  }
}

export function enforceFailureLimit(
  {failureTimes}: SignInState,
  currentTime: number,
): void {
  enforceRateLimit('failed attempts', failureTimes, FAILURE_LIMIT, currentTime);
}

/** Throws `rate-limited` when the recipient has no request left. */
export function addRequest(
  state: SignInState,
  currentTime: number,
): SignInState {
  enforceFailureLimit(state, currentTime);
  for (const limit of [REQUEST_LIMIT, RESEND_LIMIT]) {
    enforceRateLimit('code requests', state.requestTimes, limit, currentTime);
  }
  return {
    ...state,
    requestTimes: [...state.requestTimes, currentTime].slice(
      -REQUEST_LIMIT.maxCount,
    ),
  };
}

export function removeRequest(
  state: SignInState,
  requestTime: number,
): SignInState {
  return {
    ...state,
    requestTimes: state.requestTimes.filter(time => time !== requestTime),
  };
}

export function addFailure(
  state: SignInState,
  currentTime: number,
): SignInState {
  return {
    ...state,
    failureTimes: [...state.failureTimes, currentTime].slice(
      -FAILURE_LIMIT.maxCount,
    ),
  };
}
