import {
  CONTENT_STATES,
  CONTEST_SCOPES,
  FEDERAL_STATES,
  JOB_TYPES,
  OFFER_CATEGORIES,
  OFFER_KINDS,
  PROGRAMME_LEVELS,
  TREND_TOPICS,
} from '@zuckerl/contracts';
import type {CallerToken} from '../../../backend/src/core/caller';
import {loadDemoData} from '../../../dev/demo/loadDemoData';
import {TEST_LOGINS} from '../../../dev/testLogins';
import {startSmtpServer} from '../../support/smtpServer';
import {createTestBackend, type TestBackend} from '../../support/testBackend';

let backend: TestBackend;
let editor: CallerToken;
let testUser: CallerToken;

// The tests only read, so they share one load.
beforeAll(async () => {
  backend = createTestBackend({SMTP_URL: (await startSmtpServer()).url});
  // Shortly after midnight in Vienna, with most of the history in the previous year.
  backend.setCurrentTime('2027-12-31T23:05:00.000Z');
  editor = await backend.createUser({...TEST_LOGINS.editor, role: 'editor'});
  await loadDemoData(
    backend,
    {
      userId: editor.uid,
      call: (name, request) => backend.call(name, request, editor),
    },
    'https://covers.invalid',
  );
  const {uid} = await backend.auth.getUserByEmail(TEST_LOGINS.user.email);
  testUser = {uid, auth_time: Math.floor(Date.now() / 1000)};
});

describe('content', () => {
  it.each(OFFER_KINDS)(
    'lists %s offers of every category in Graz',
    async kind => {
      const {items} = await backend.call('listOffers', {cityId: 'graz', kind});

      expect(new Set(items.map(({category}) => category))).toEqual(
        new Set(OFFER_CATEGORIES),
      );
    },
  );

  it.each([
    'wien',
    'graz',
    'linz',
    'salzburg',
    'innsbruck',
    'klagenfurt',
    'st-poelten',
    'bregenz',
    'eisenstadt',
  ])('lists local offers in %s', async cityId => {
    const {items} = await backend.call('listOffers', {cityId});

    expect(items.flatMap(({cityIds}) => cityIds)).toContain(cityId);
  });

  it.each(CONTENT_STATES)('has offers in the state %s', async contentState => {
    const {totalCount} = await backend.call(
      'listContentRecords',
      {collectionName: 'offers', contentState},
      editor,
    );

    expect(totalCount).toBeGreaterThan(0);
  });

  it('lists contests of every status in Graz', async () => {
    const {items} = await backend.call('listContests', {cityId: 'graz'});

    expect(new Set(items.map(({status}) => status))).toEqual(
      new Set(['upcoming', 'open', 'closed', 'drawn']),
    );
  });

  it('lists contests of both scopes in Graz', async () => {
    const {items} = await backend.call('listContests', {cityId: 'graz'});

    expect(new Set(items.map(({scope}) => scope))).toEqual(
      new Set(CONTEST_SCOPES),
    );
  });

  it('lists trends of every topic', async () => {
    const {items} = await backend.call('listTrendItems', {});

    expect(new Set(items.map(({topic}) => topic))).toEqual(
      new Set(TREND_TOPICS),
    );
  });

  it.each(JOB_TYPES)('lists %s jobs in every region', async type => {
    const {items} = await backend.call('listJobs', {type});

    expect(new Set(items.map(({region}) => region))).toEqual(
      new Set(FEDERAL_STATES),
    );
  });

  it.each(PROGRAMME_LEVELS)('lists programmes of the level %s', async level => {
    const {totalCount} = await backend.call('listProgrammes', {level});

    expect(totalCount).toBeGreaterThan(0);
  });
});

describe('test user', () => {
  it('has won one draw and lost one', async () => {
    const {items} = await backend.call('listContestEntries', {}, testUser);

    const drawnEntries = items.filter(({contest}) => contest.drawnAt);
    expect(drawnEntries.map(({isWinner}) => isWinner).sort()).toEqual([
      false,
      true,
    ]);
  });

  it('has used and expired codes', async () => {
    const {items} = await backend.call('listRedemptions', {}, testUser);

    expect(new Set(items.map(({status}) => status))).toEqual(
      new Set(['used', 'expired']),
    );
  });

  it("has not redeemed the test partner's offer", async () => {
    const offer = await backend.call(
      'getOffer',
      {offerId: 'forno-two-pizzas'},
      testUser,
    );

    expect(offer).toMatchObject({
      partnerId: 'forno-lend',
      userRedemptionCount: 0,
    });
  });

  it('has voted in an open and a past poll, but not in the newest', async () => {
    const {items} = await backend.call('listPolls', {}, testUser);

    expect(items.map(({votedOptionId}) => votedOptionId)).toEqual([
      null,
      'bim-oder-bus',
      'gewand',
      null,
    ]);
  });
});

describe('back office', () => {
  it('lists the editor and partner logins as staff', async () => {
    const {items} = await backend.call('listStaff', {}, editor);

    expect(items).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          email: TEST_LOGINS.editor.email,
          role: 'editor',
        }),
        expect.objectContaining({
          email: TEST_LOGINS.partner.email,
          partnerId: 'forno-lend',
        }),
      ]),
    );
  });

  it('has codes on every past day of the dashboard', async () => {
    const {days} = await backend.call('getStatistics', {}, editor);

    expect(
      days.slice(0, -1).filter(({issuedCount}) => issuedCount === 0),
    ).toEqual([]);
  });
});
