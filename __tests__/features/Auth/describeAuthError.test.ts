import {ApiError} from '@zuckerl/contracts';
import {describeAuthError} from '@/features/Auth/utils/describeAuthError';
import {createI18n} from '@/shared/i18n/createI18n';

const {t} = createI18n('en');

describe('describeAuthError', () => {
  it.each([
    ['rate-limited', {}, 'Too many wrong attempts. Request a new code.'],
    [
      'rate-limited',
      {retryAfterSeconds: 610},
      'Too many attempts. Try again in 11 min.',
    ],
    [
      'rate-limited',
      {retryAfterSeconds: 7000},
      'Too many attempts. Try again in 2 hours.',
    ],
    ['code-expired', {}, 'This code has expired. Request a new one.'],
    ['delivery-failed', {}, 'We couldn’t send the code. Please try again.'],
    ['forbidden', {}, 'This account has been disabled.'],
  ] as const)(
    'describes %s with the details %j',
    (reason, details, expectedMessage) => {
      expect(
        describeAuthError(new ApiError(reason, 'refused', details), t),
      ).toBe(expectedMessage);
    },
  );
});
