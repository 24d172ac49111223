import {
  ApiError,
  type ApiClient,
  type ApiErrorReason,
  type Scan,
} from '@zuckerl/contracts';
import {createRequestId} from '../../shared/api/createRequestId';
import {
  findAttempt,
  saveAttempt,
  type AttemptStore,
  type ScanAttempt,
} from './scanAttempts';

/** After this time, a code that is presented again may belong to another customer. */
const SAME_CUSTOMER_INTERVAL_MS = 60_000;

export interface ScanAnswer extends Partial<Pick<Scan, 'offer' | 'usedAt'>> {
  /** `repeated` is a code that this device accepted earlier; `used` is one that another device did. */
  status:
    | 'accepted'
    | 'repeated'
    | 'used'
    | 'expired'
    | 'unknown'
    | 'offline'
    | 'failed';
}

export interface ScanRequest {
  /** Normalised with `normalizeRedemptionCode`. */
  code: string;
  /** True when the retry button sends it, so the customer is still the same. */
  isRetry: boolean;
}

interface ScanContext {
  api: ApiClient;
  store: AttemptStore;
  currentTime: number;
}

const STATUS_BY_REASON: Partial<Record<ApiErrorReason, ScanAnswer['status']>> =
  {
    'code-used': 'used',
    'code-expired': 'expired',
    'invalid-code': 'unknown',
    // A foreign QR code can exceed the length limit of `code`.
    'invalid-request': 'unknown',
    offline: 'offline',
  };

export function isRetryable({status}: ScanAnswer): boolean {
  return status === 'offline' || status === 'failed';
}

/** Detects a scan whose response was lost and which nobody retried at the time. */
function isAbandonedScan(
  {startTime}: ScanAttempt,
  usedAt: string,
  currentTime: number,
): boolean {
  // startTime keeps a device clock that runs ahead from making a first scan look old.
  return (
    currentTime - Math.max(startTime, Date.parse(usedAt)) >
    SAME_CUSTOMER_INTERVAL_MS
  );
}

/** Sends every request for a code with the same `requestId`, and answers `accepted` at most once per code. */
export async function checkCode(
  {api, store, currentTime}: ScanContext,
  {code, isRetry}: ScanRequest,
): Promise<ScanAnswer> {
  const attempt = findAttempt(store, code, currentTime) ?? {
    code,
    requestId: createRequestId(),
    startTime: currentTime,
    wasAccepted: false,
  };
  saveAttempt(store, attempt, currentTime);

  try {
    const {offer, usedAt} = await api.call('scanRedemption', {
      code,
      requestId: attempt.requestId,
    });
    saveAttempt(store, {...attempt, wasAccepted: true}, currentTime);
    const isRepeated =
      attempt.wasAccepted ||
      (!isRetry && isAbandonedScan(attempt, usedAt, currentTime));
    return {status: isRepeated ? 'repeated' : 'accepted', offer, usedAt};
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return {
      status: STATUS_BY_REASON[error.reason] ?? 'failed',
      usedAt: error.details.usedAt,
    };
  }
}
