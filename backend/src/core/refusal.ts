import type {RefusalDetails, RefusalReason} from '@zuckerl/contracts';
import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  'already-entered': 'already-exists',
  'already-redeemed': 'already-exists',
  'already-voted': 'already-exists',
  conflict: 'aborted',
  'delivery-failed': 'unavailable',
  forbidden: 'permission-denied',
  'invalid-request': 'invalid-argument',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  'server-error': 'internal',
  unauthenticated: 'unauthenticated',
};

export function createRefusal(
  reason: RefusalReason,
  message: string,
  details: Omit<RefusalDetails, 'reason'> = {},
): HttpsError {
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, {
    reason,
    ...details,
  });
}
