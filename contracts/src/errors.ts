export const REFUSAL_REASONS = [
  'age-blocked',
  'already-drawn',
  'already-entered',
  'already-redeemed',
  'already-voted',
  'closed',
  'code-expired',
  'code-used',
  'conflict',
  'consent-required',
  'delivery-failed',
  'forbidden',
  'invalid-code',
  'invalid-passkey',
  'invalid-request',
  'last-editor',
  'no-entries',
  'not-closed',
  'not-configured',
  'not-found',
  'not-verified',
  'rate-limited',
  'server-error',
  'unauthenticated',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** The `details` of every `HttpsError` that a callable returns. */
export interface RefusalDetails {
  reason: RefusalReason;
  /** For `invalid-request`: the path of the field, the violated rule and its limit. */
  field?: string;
  rule?: string;
  limit?: number;
  /** For `rate-limited`. */
  retryAfterSeconds?: number;
  /** For `code-used`. */
  usedAt?: string;
}

/** `offline` means that no response arrived, so a write may or may not have been committed. */
export type ApiErrorReason = RefusalReason | 'offline';

export class ApiError extends Error {
  readonly reason: ApiErrorReason;
  readonly details: Omit<RefusalDetails, 'reason'>;

  constructor(
    reason: ApiErrorReason,
    message: string,
    details: Omit<RefusalDetails, 'reason'> = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.reason = reason;
    this.details = details;
  }
}

export function getErrorReason(error: unknown): ApiErrorReason {
  return error instanceof ApiError ? error.reason : 'server-error';
}
