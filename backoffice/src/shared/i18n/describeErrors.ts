import {ApiError, type FieldIssue} from '@zuckerl/contracts';
import {FirebaseError} from 'firebase/app';
import {fieldRuleMessages} from './fieldRuleMessages';
import type {MessageKey, Translate} from './useMessages';

const AUTH_ERROR_KEYS: Record<string, MessageKey> = {
  'auth/invalid-credential': 'errors.wrong-credentials',
  'auth/invalid-email': 'fieldRules.email',
  'auth/network-request-failed': 'errors.offline',
  'auth/too-many-requests': 'errors.rate-limited',
  'auth/user-disabled': 'errors.account-disabled',
  'auth/user-not-found': 'errors.wrong-credentials',
  'auth/wrong-password': 'errors.wrong-credentials',
};

function isKnownRule(
  rule: string,
): rule is keyof typeof fieldRuleMessages.de.fieldRules {
  return rule in fieldRuleMessages.de.fieldRules;
}

/** The type of `value` decides whether a limit counts characters, list items or neither. */
export function describeFieldIssue(
  translate: Translate,
  {rule, limit}: Pick<FieldIssue, 'rule' | 'limit'>,
  value?: unknown,
): string {
  const isLimitRule = rule === 'min' || rule === 'max';
  if (isLimitRule && typeof value === 'string') {
    return translate(`fieldRules.${rule}Length`, {limit});
  }
  if (isLimitRule && Array.isArray(value)) {
    return translate(`fieldRules.${rule}Items`, {smart_count: limit});
  }
  return translate(
    isKnownRule(rule) ? `fieldRules.${rule}` : 'fieldRules.typeError',
    {limit},
  );
}

/** Describes an `ApiError` or an error of Firebase Auth to the user. */
export function describeError(translate: Translate, error: unknown): string {
  if (error instanceof ApiError) {
    return translate(`errors.${error.reason}`);
  }
  const authErrorKey =
    error instanceof FirebaseError ? AUTH_ERROR_KEYS[error.code] : undefined;
  return translate(authErrorKey ?? 'errors.server-error');
}
