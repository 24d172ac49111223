import {ApiError} from '@zuckerl/contracts';
import type {TFunction} from 'i18next';
import {describeApiError} from '@/shared/api/describeApiError';
import {AuthFailure} from '@/shared/services/authGateway';
import {PasskeyFailure} from '@/shared/services/passkeyGateway';

/** Without `retryAfterSeconds` the limit is that of one code, which waiting does not lift. */
function describeRateLimit(
  retryAfterSeconds: number | undefined,
  t: TFunction,
): string {
  if (!retryAfterSeconds) {
    return t('auth.refusals.attemptsExhausted');
  }
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return minutes <= 60
    ? t('auth.refusals.retryInMinutes', {minutes})
    : t('auth.refusals.retryInHours', {hours: Math.ceil(minutes / 60)});
}

function describeRefusal(error: ApiError, t: TFunction): string {
  if (error.details.field === 'phone') {
    return t('auth.refusals.invalidPhone');
  }
  switch (error.reason) {
    case 'invalid-code':
      return t('auth.refusals.invalidCode');
    case 'code-expired':
      return t('auth.refusals.codeExpired');
    case 'rate-limited':
      return describeRateLimit(error.details.retryAfterSeconds, t);
    case 'delivery-failed':
      return t('auth.refusals.deliveryFailed');
    case 'not-configured':
      return t('auth.refusals.notConfigured');
    case 'invalid-passkey':
      return t('auth.refusals.invalidPasskey');
    case 'not-verified':
      return t('auth.refusals.notVerified');
    case 'forbidden':
      return t('auth.authFailures.account-disabled');
    default:
      return describeApiError(error, t);
  }
}

/** The message for a failure of Firebase Auth, the passkey prompt or a sign-in callable. */
export function describeAuthError(error: unknown, t: TFunction): string {
  if (error instanceof AuthFailure) {
    return t(`auth.authFailures.${error.reason}`);
  }
  if (error instanceof PasskeyFailure) {
    return t(`auth.passkeyFailures.${error.reason}`);
  }
  return error instanceof ApiError
    ? describeRefusal(error, t)
    : t('common.errors.unknown');
}
