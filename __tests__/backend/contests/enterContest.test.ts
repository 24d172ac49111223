import type {
  CallableInput,
  Contest,
  ContentInput,
  ContestEntry,
  UserProfile,
} from '@zuckerl/contracts';
import {buildContest} from '../../support/builders';
import {
  buildRefusal,
  createTestBackend,
  DEFAULT_TEST_TIME,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';
import {grantEarlyAccess, HIDDEN_STATES} from '../support/content';
import {countOutcomes} from '../support/outcomes';
import {createUserWithProfile} from '../support/users';

interface EntryFixture {
  backend: TestBackend;
  contest: Contest;
  user: TestUser;
  enterContest: (
    request?: Partial<CallableInput<'enterContest'>>,
  ) => Promise<ContestEntry>;
}

async function createEntryFixture(
  overrides: Partial<ContentInput<'contests'>> = {},
  profile: Partial<UserProfile> = {},
): Promise<EntryFixture> {
  const backend = createTestBackend();
  const contest = await backend.saveContent(
    'contests',
    buildContest(overrides),
  );
  const user = await createUserWithProfile(backend, profile);
  return {
    backend,
    contest,
    user,
    enterContest: request =>
      backend.call(
        'enterContest',
        {contestId: contest.id, consent: true, ...request},
        user,
      ),
  };
}

describe('enterContest', () => {
  it('stores the entry with its answer', async () => {
    const {backend, contest, user, enterContest} = await createEntryFixture({
      question: 'Highest peak?',
    });

    const entry = await enterContest({answer: ' Großglockner '});

    expect(entry).toMatchObject({
      userId: user.uid,
      answer: 'Großglockner',
      isWinner: false,
    });
    await expect(
      backend.call('getContest', {contestId: contest.id}, user),
    ).resolves.toMatchObject({entry});
  });

  it('rejects a second entry with already-entered', async () => {
    const {enterContest} = await createEntryFixture();
    await enterContest();

    await expect(enterContest()).rejects.toMatchObject(
      buildRefusal('already-entered'),
    );
  });

  it('accepts exactly one of 50 parallel entries by one user', async () => {
    const {enterContest} = await createEntryFixture();

    const outcomes = await countOutcomes(
      Array.from({length: 50}, () => enterContest()),
    );

    expect(outcomes).toEqual({accepted: 1, 'already-entered': 49});
  });

  it.each([false, undefined])(
    'rejects consent %s with consent-required',
    async consent => {
      const {enterContest} = await createEntryFixture();

      await expect(enterContest({consent})).rejects.toMatchObject(
        buildRefusal('consent-required'),
      );
    },
  );

  it.each([undefined, '   '])(
    'rejects the answer %p to a question',
    async answer => {
      const {enterContest} = await createEntryFixture({
        question: 'Highest peak?',
      });

      await expect(enterContest({answer})).rejects.toMatchObject(
        buildRefusal('invalid-request', {field: 'answer', rule: 'required'}),
      );
    },
  );

  it.each([
    {startsAt: '2027-06-15T10:00:00.001Z'},
    {endsAt: DEFAULT_TEST_TIME},
  ])('rejects a contest with %j as closed', async period => {
    const {enterContest} = await createEntryFixture(period);

    await expect(enterContest()).rejects.toMatchObject(buildRefusal('closed'));
  });

  it.each([2012, 2000, null])(
    'rejects birth year %s for ages 15 to 25 in 2027',
    async birthYear => {
      const {backend, enterContest} = await createEntryFixture(
        {minAge: 15, maxAge: 25},
        {birthYear},
      );
      backend.setCurrentTime('2027-12-31T23:59+01:00');

      await expect(enterContest()).rejects.toMatchObject(
        buildRefusal('age-blocked'),
      );
    },
  );

  it.each([2001, 2011])(
    'accepts birth year %s for ages 15 to 25 in 2027',
    async birthYear => {
      const {backend, enterContest} = await createEntryFixture(
        {minAge: 15, maxAge: 25},
        {birthYear},
      );
      backend.setCurrentTime('2027-01-01T00:01+01:00');

      await expect(enterContest()).resolves.toMatchObject({birthYear});
    },
  );

  it.each(HIDDEN_STATES)(
    'rejects a contest in state $state with not-found',
    async ({metadata}) => {
      const {enterContest} = await createEntryFixture(metadata);

      await expect(enterContest()).rejects.toMatchObject(
        buildRefusal('not-found'),
      );
    },
  );

  it.each([
    {pushContests: true, outcome: 'accepted'},
    {pushContests: false, outcome: 'not-found'},
  ])(
    'answers $outcome during early access when pushContests is $pushContests',
    async ({pushContests, outcome}) => {
      const {backend, contest, enterContest} = await createEntryFixture(
        {publishedAt: '2027-06-16T10:00:00.000Z'},
        {pushContests},
      );
      await grantEarlyAccess(backend, 'contests', contest);

      await expect(countOutcomes([enterContest()])).resolves.toEqual({
        [outcome]: 1,
      });
    },
  );
});
