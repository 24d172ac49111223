import {CALLABLE_NAMES} from '@zuckerl/contracts';
import fc from 'fast-check';
import type {Auth, UserRecord} from 'firebase-admin/auth';
import {getCachedValue} from '../../../backend/src/core/getCachedValue';
import {DEFAULT_TEST_TIME} from '../../support/testBackend';
import {createCallableFixture, type Call} from '../support/callableFixture';
import {collectOutcomes} from '../support/outcomes';
import {replaceEachField} from './fieldReplacements';

jest.mock('firebase-functions/logger');

const SEED = 1;

/** Values with a special meaning to JavaScript, to UTF-8 or to Firestore. */
const EDGE_VALUES: unknown[] = [
  null,
  [],
  [[null]],
  JSON.parse('{"__proto__": {"length": 1}}'),
  {toString: 1},
  -1,
  Number.MAX_VALUE,
  '__x__',
  'constructor',
  'a\ud83d',
  '\0',
];

const jsonValues = fc.jsonValue({stringUnit: 'binary', maxDepth: 3});

const cursors = fc
  .tuple(
    fc.nat(2),
    fc.array(
      fc.constantFrom('', '\ud83d', 'a/b', '0', '9', DEFAULT_TEST_TIME),
      {maxLength: 3},
    ),
    fc.constantFrom('id', 'constructor', '__x__', 'a/b'),
  )
  .map(parts => parts.flat().join());

/** Without this, thousands of identical requests to the Auth emulator take most of the time. */
function cacheUserLookups(auth: Auth): void {
  const lookups = new Map<string, Promise<UserRecord>>();
  const getUser = auth.getUser.bind(auth);
  jest
    .spyOn(auth, 'getUser')
    .mockImplementation(userId => getCachedValue(lookups, userId, getUser));
}

/** Describes the smallest of `values` for which one of the built calls answers `server-error`. */
async function findCounterexample(
  values: fc.Arbitrary<unknown>,
  {examples, randomValueCount}: {examples: unknown[]; randomValueCount: number},
  buildCalls: (validCalls: Call[], value: unknown) => Call[],
): Promise<string | undefined> {
  const {backend, validCalls, sendCall} = await createCallableFixture();
  cacheUserLookups(backend.auth);
  const runDetails = await fc.check(
    fc.asyncProperty(values, async value => {
      const failedCalls: Call[] = [];
      for (const call of buildCalls(validCalls, value)) {
        const [outcome] = await collectOutcomes([sendCall(call)]);
        if (outcome === 'server-error') {
          failedCalls.push(call);
        }
      }
      expect(failedCalls).toEqual([]);
    }),
    {
      seed: SEED,
      examples: examples.map((example): [unknown] => [example]),
      numRuns: examples.length + randomValueCount,
      includeErrorInReport: true,
    },
  );
  return fc.defaultReportMessage(runDetails);
}

describe('no callable answers server-error', () => {
  it('for an arbitrary request', async () => {
    const counterexample = await findCounterexample(
      jsonValues,
      {examples: EDGE_VALUES, randomValueCount: 10},
      (_, request) => CALLABLE_NAMES.map(name => ({name, request})),
    );

    expect(counterexample).toBeUndefined();
  });

  it('for a valid request with one arbitrary field', async () => {
    const counterexample = await findCounterexample(
      jsonValues,
      {examples: EDGE_VALUES, randomValueCount: 6},
      replaceEachField,
    );

    expect(counterexample).toBeUndefined();
  });

  it('for a cursor with arbitrary parts', async () => {
    const counterexample = await findCounterexample(
      cursors,
      {
        examples: ['0,\ud83d,id', '0,0,id', '0,9,9,id', '0,0,9,9,id'],
        randomValueCount: 30,
      },
      (validCalls, cursor) =>
        replaceEachField(validCalls, cursor).filter(
          ({fieldPath}) => fieldPath === 'cursor',
        ),
    );

    expect(counterexample).toBeUndefined();
  });
});
