import type {CallableName} from '@zuckerl/contracts';
import {buildCareerTip, buildOffer, buildPoll} from '../../support/builders';
import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {createCallableFixture} from '../support/callableFixture';
import {replaceEachField} from './fieldReplacements';

/** Captures the name of an id field, or of the list that holds the id. */
const ID_PATH_PATTERN = /\b(id|\w+Id|\w+Ids(?=\.\d))(\.\d)?$/;
const LONG_TEXT = 'x'.repeat(1_000_000);
const LONG_LIST = Array.from({length: 1_000_000}, () => 'x');

const OVER_LIMIT_CALLS: [
  name: CallableName,
  field: string,
  limit: number,
  request: object,
][] = [
  ['getOffer', 'offerId', 128, {offerId: LONG_TEXT}],
  ['listJobs', 'cursor', 500, {cursor: LONG_TEXT}],
  ['listOffers', 'query', 100, {cityId: 'graz', query: LONG_TEXT}],
  ['listOffers', 'offerIds', 200, {cityId: 'graz', offerIds: LONG_LIST}],
  ['listTrendItems', 'topics', 8, {topics: LONG_LIST}],
  ['enterContest', 'answer', 500, {contestId: 'id', answer: LONG_TEXT}],
  ['requestSignInCode', 'email', 254, {email: LONG_TEXT}],
  ['drawWinners', 'winnerCount', 100, {contestId: 'id', winnerCount: 101}],
  ['importContent', 'rows', 10_000, {kind: 'jobs', rows: LONG_LIST}],
  [
    'uploadImage',
    'base64Data',
    409_600,
    {contentType: 'image/jpeg', base64Data: LONG_TEXT},
  ],
  [
    'saveContent',
    'body',
    20_000,
    {collectionName: 'careerTips', record: buildCareerTip({body: LONG_TEXT})},
  ],
  [
    'saveContent',
    'branches',
    2_000,
    {collectionName: 'offers', record: {...buildOffer(), branches: LONG_LIST}},
  ],
  [
    'saveContent',
    'options',
    10,
    {collectionName: 'polls', record: {...buildPoll(), options: LONG_LIST}},
  ],
];

describe('request validation', () => {
  const backend = createTestBackend();

  it('rejects a slash in every id and names the field', async () => {
    const {validCalls, sendCall} = await createCallableFixture();
    const idCalls = replaceEachField(validCalls, 'a/b').flatMap(call => {
      const fieldName = ID_PATH_PATTERN.exec(call.fieldPath)?.[1];
      return fieldName ? {call, fieldName} : [];
    });

    expect.hasAssertions();
    for (const {call, fieldName} of idCalls) {
      await expect(sendCall(call)).rejects.toMatchObject(
        buildRefusal('invalid-request', {
          field: expect.stringContaining(fieldName),
          rule: 'matches',
        }),
      );
    }
  });

  it.each(OVER_LIMIT_CALLS)(
    '%s rejects %s above the limit %i',
    async (name, field, limit, request) => {
      const editor = await backend.createUser({role: 'editor'});

      await expect(
        backend.callUnchecked(name, request, editor),
      ).rejects.toMatchObject(
        buildRefusal('invalid-request', {field, rule: 'max', limit}),
      );
    },
  );

  it('names a text field that holds a list', async () => {
    await expect(
      backend.callUnchecked('getOffer', {offerId: LONG_LIST}),
    ).rejects.toMatchObject({
      message: 'offerId must be of type string',
      ...buildRefusal('invalid-request', {field: 'offerId', rule: 'typeError'}),
    });
  });

  it('names an invited address that only Auth rejects', async () => {
    const editor = await backend.createUser({role: 'editor'});
    jest
      .spyOn(backend.auth, 'createUser')
      .mockRejectedValueOnce({code: 'auth/invalid-email'});

    await expect(
      backend.call(
        'inviteStaff',
        {email: 'a..b@example.com', role: 'editor'},
        editor,
      ),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'email', rule: 'email'}),
    );
  });
});
