import type {
  ContentInput,
  Contest,
  Job,
  Poll,
  Programme,
  TrendItem,
} from '@zuckerl/contracts';
import type {EmulatorAccount} from '../../dev/emulators/emulatorClient';
import {
  buildContest,
  buildJob,
  buildPoll,
  buildProgramme,
  buildTrendItem,
  createUniqueText,
  MINUTE_MS,
} from './builders';
import {createAccount, saveContent} from './emulatorBackend';

/** Creates an open contest with a unique title. It ends in ten minutes, so that it is listed first. */
export function createContest(
  overrides: Partial<ContentInput<'contests'>> = {},
): Promise<Contest> {
  return saveContent(
    'contests',
    buildContest({
      title: createUniqueText('Contest'),
      endsAt: new Date(Date.now() + 10 * MINUTE_MS).toISOString(),
      ...overrides,
    }),
  );
}

export function closeContest(contest: Contest): Promise<Contest> {
  return saveContent('contests', {
    ...contest,
    endsAt: new Date().toISOString(),
  });
}

export async function createEntrant({id}: Contest): Promise<EmulatorAccount> {
  const account = await createAccount();
  await account.call('enterContest', {contestId: id, consent: true});
  return account;
}

/** Creates a poll with a unique question and the options Tram and Bike. It opens now, so that it is listed first. */
export function createPoll(
  overrides: Partial<ContentInput<'polls'>> = {},
): Promise<Poll> {
  return saveContent(
    'polls',
    buildPoll({
      question: createUniqueText('Poll'),
      opensAt: new Date().toISOString(),
      ...overrides,
    }),
  );
}

export function closePoll(poll: Poll): Promise<Poll> {
  return saveContent('polls', {...poll, closesAt: new Date().toISOString()});
}

export async function createVoter(
  {id}: Poll,
  optionId: string,
): Promise<EmulatorAccount> {
  const account = await createAccount();
  await account.call('vote', {pollId: id, optionId});
  return account;
}

/** Creates a job with a unique title. It is published now, so that it is listed first. */
export function createJob(
  overrides: Partial<ContentInput<'jobs'>> = {},
): Promise<Job> {
  return saveContent(
    'jobs',
    buildJob({
      title: createUniqueText('Job'),
      publishedAt: new Date().toISOString(),
      ...overrides,
    }),
  );
}

/** Creates a trend item with a unique title. It is published now, so that it is listed first. */
export function createTrendItem(
  overrides: Partial<ContentInput<'trendItems'>> = {},
): Promise<TrendItem> {
  return saveContent(
    'trendItems',
    buildTrendItem({
      title: createUniqueText('Trend'),
      publishedAt: new Date().toISOString(),
      ...overrides,
    }),
  );
}

/** Creates a programme with a unique name that sorts first. */
export function createProgramme(
  overrides: Partial<ContentInput<'programmes'>> = {},
): Promise<Programme> {
  return saveContent(
    'programmes',
    buildProgramme({name: createUniqueText('Aaa'), ...overrides}),
  );
}
