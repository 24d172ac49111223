import {
  checkCode,
  type ScanAnswer,
} from '../../../backoffice/src/features/scanner/checkCode';
import type {
  AttemptStore,
  ScanAttempt,
} from '../../../backoffice/src/features/scanner/scanAttempts';
import {DAY_MS, MINUTE_MS} from '../../support/builders';
import {
  buildNetworkError,
  buildRefusal,
  createStubApi,
} from '../../support/stubApi';

const USED_AT = '2027-03-01T12:00:00.000Z';

interface ScanOptions {
  code?: string;
  elapsedMs?: number;
  isRetry?: boolean;
}

/** A device whose server accepts every code at `USED_AT` unless `respond` is changed. */
function createDevice(): {
  respond: jest.Mock;
  scanCode: (options?: ScanOptions) => Promise<ScanAnswer>;
  countRequestIds: () => number;
} {
  const respond = jest.fn().mockResolvedValue({usedAt: USED_AT});
  const items = new Map<string, ScanAttempt[]>();
  const store: AttemptStore = {
    getItem: key => items.get(key),
    setItem: (key, attempts) => items.set(key, attempts),
  };
  return {
    respond,
    scanCode: ({code = 'K7M49QXD', elapsedMs = 0, isRetry = false} = {}) =>
      checkCode(
        {
          api: createStubApi(respond),
          store,
          currentTime: Date.parse(USED_AT) + elapsedMs,
        },
        {code, isRetry},
      ),
    countRequestIds: () =>
      new Set(respond.mock.calls.map(([request]) => request.requestId)).size,
  };
}

it('sends the same requestId for the same code', async () => {
  const {scanCode, countRequestIds} = createDevice();

  await scanCode();
  await scanCode({elapsedMs: MINUTE_MS});

  expect(countRequestIds()).toBe(1);
});

it('sends another requestId for another code', async () => {
  const {scanCode, countRequestIds} = createDevice();

  await scanCode();
  await scanCode({code: 'AAAA2222'});

  expect(countRequestIds()).toBe(2);
});

it('discards a requestId by the next day', async () => {
  const {scanCode, countRequestIds} = createDevice();

  await scanCode();
  await scanCode({elapsedMs: DAY_MS});

  expect(countRequestIds()).toBe(2);
});

it('answers repeated, with the time, for a code that it has accepted', async () => {
  const {scanCode} = createDevice();
  await scanCode();

  expect(await scanCode({elapsedMs: 5_000})).toEqual({
    status: 'repeated',
    usedAt: USED_AT,
  });
});

it('accepts a first scan on a device whose clock runs ahead', async () => {
  expect(
    await createDevice().scanCode({elapsedMs: 5 * MINUTE_MS}),
  ).toMatchObject({status: 'accepted'});
});

it.each([
  [
    'a retry, however late',
    {isRetry: true, elapsedMs: 5 * MINUTE_MS},
    'accepted',
  ],
  ['a new read at once', {elapsedMs: 20_000}, 'accepted'],
  ['a new read minutes later', {elapsedMs: 5 * MINUTE_MS}, 'repeated'],
])('after a lost response, classifies %s', async (_, options, status) => {
  const {respond, scanCode} = createDevice();
  respond.mockRejectedValueOnce(buildNetworkError());
  await scanCode();

  expect(await scanCode(options)).toMatchObject({status});
});

it.each([
  ['code-used', 'used'],
  ['code-expired', 'expired'],
  ['invalid-code', 'unknown'],
  ['invalid-request', 'unknown'],
  ['server-error', 'failed'],
] as const)('answers the refusal %s with %s', async (reason, status) => {
  const {respond, scanCode} = createDevice();
  respond.mockRejectedValue(buildRefusal({reason}));

  expect(await scanCode()).toEqual({status});
});
