import {REQUEST_TIMEOUT_MS} from '@zuckerl/contracts';

/** Rejects with `timeoutError` unless `request` settles within the request timeout. */
export function applyRequestTimeout<Result>(
  request: Promise<Result>,
  timeoutError: Error,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(timeoutError), REQUEST_TIMEOUT_MS);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
