import {getErrorReason} from '@zuckerl/contracts';
import type {TFunction} from 'i18next';

/** The message for a failure that a feature has no wording of its own for. */
export function describeApiError(error: unknown, t: TFunction): string {
  switch (getErrorReason(error)) {
    case 'offline':
      return t('common.errors.offline');
    case 'unauthenticated':
      return t('common.errors.unauthenticated');
    case 'rate-limited':
      return t('common.errors.rateLimited');
    case 'not-found':
      return t('common.errors.notFound');
    default:
      return t('common.errors.unknown');
  }
}
