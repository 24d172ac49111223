import type {CallableName, CallableInput, CallableResponse} from './callables';
import {ApiError, REFUSAL_REASONS, type RefusalDetails} from './errors';

export interface ApiClient {
  /** Rejects with an `ApiError`. */
  call: <Name extends CallableName>(
    name: Name,
    request: CallableInput<Name>,
  ) => Promise<CallableResponse<Name>>;
}

/** Sends one request with the Firebase SDK's `httpsCallable`. */
type CallableTransport = (
  name: string,
  request: unknown,
) => Promise<{data: unknown}>;

interface FunctionsError {
  code?: string;
  message?: string;
  details?: Partial<RefusalDetails> | null;
}

/** The SDK reports a missing network as `functions/internal` without `details`. */
const UNREACHABLE_CODES = [
  'functions/internal',
  'functions/deadline-exceeded',
  'functions/unavailable',
];

function convertToApiError({
  code = '',
  message = code,
  details,
}: FunctionsError): ApiError {
  const {reason, ...otherDetails} = details ?? {};
  if (reason && REFUSAL_REASONS.includes(reason)) {
    return new ApiError(reason, message, otherDetails);
  }
  if (code === 'functions/unauthenticated') {
    return new ApiError('unauthenticated', message);
  }
  return new ApiError(
    UNREACHABLE_CODES.includes(code) ? 'offline' : 'server-error',
    message,
  );
}

export function createApiClient(sendRequest: CallableTransport): ApiClient {
  return {
    async call<Name extends CallableName>(
      name: Name,
      request: CallableInput<Name>,
    ) {
      try {
        const response = await sendRequest(name, omitUndefined(request));
        return response.data as CallableResponse<Name>;
      } catch (error) {
        throw convertToApiError(error as FunctionsError);
      }
    },
  };
}

/** The callable protocol encodes `undefined` as `null`; omitting it keeps the two distinct. */
export function omitUndefined<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}
