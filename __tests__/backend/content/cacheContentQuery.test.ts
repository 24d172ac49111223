import type {CallableName} from '@zuckerl/contracts';
import {
  buildContest,
  buildJob,
  buildPoll,
  buildTrendItem,
} from '../../support/builders';
import {createTestBackend, type TestBackend} from '../../support/testBackend';
import {grantEarlyAccess} from '../support/content';
import {countReads} from '../support/countReads';

const NEXT_HOUR = '2027-06-15T11:00:00.000Z';
const GRAZ = {cityId: 'graz'};

describe('a repeated list call', () => {
  let backend: TestBackend;

  beforeEach(() => {
    backend = createTestBackend();
  });

  async function listIds(
    name: CallableName,
    request: object = GRAZ,
  ): Promise<string[]> {
    const page = await backend.callUnchecked(name, request);
    return (page as {items: {id: string}[]}).items.map(({id}) => id);
  }

  it.each([
    'listContests',
    'listPolls',
    'listTrendItems',
    'listCareerTips',
    'listJobs',
  ] as const)('to %s reads one document', async name => {
    await listIds(name);

    expect(await countReads(() => listIds(name))).toBe(1);
  });

  it('drops a record that an editor archived', async () => {
    const item = await backend.saveContent('trendItems', buildTrendItem());
    await listIds('listTrendItems');

    await backend.saveContent('trendItems', {...item, isArchived: true});

    expect(await listIds('listTrendItems')).toEqual([]);
  });

  it('adds a scheduled record at its publishedAt', async () => {
    const {id} = await backend.saveContent(
      'trendItems',
      buildTrendItem({publishedAt: NEXT_HOUR}),
    );
    await listIds('listTrendItems');

    backend.setCurrentTime(NEXT_HOUR);

    expect(await listIds('listTrendItems')).toEqual([id]);
  });

  it('drops a job at the midnight after its last day', async () => {
    await backend.saveContent('jobs', buildJob({validTo: '2027-06-15'}));
    await listIds('listJobs');

    backend.setCurrentTime('2027-06-16T00:00+02:00');

    expect(await listIds('listJobs')).toEqual([]);
  });

  it('adds a poll at its opensAt', async () => {
    const {id} = await backend.saveContent(
      'polls',
      buildPoll({opensAt: NEXT_HOUR}),
    );
    await listIds('listPolls');

    backend.setCurrentTime(NEXT_HOUR);

    expect(await listIds('listPolls')).toEqual([id]);
  });

  it('moves a poll behind the open ones at its closesAt', async () => {
    await backend.saveContent('polls', buildPoll({id: 'open'}));
    await backend.saveContent(
      'polls',
      buildPoll({
        id: 'closing',
        opensAt: '2027-06-01T00:00Z',
        closesAt: NEXT_HOUR,
      }),
    );
    await listIds('listPolls');

    backend.setCurrentTime(NEXT_HOUR);

    expect(await listIds('listPolls')).toEqual(['open', 'closing']);
  });

  it('moves a contest among the open ones at its startsAt', async () => {
    await backend.saveContent('contests', buildContest({id: 'open'}));
    await backend.saveContent(
      'contests',
      buildContest({
        id: 'starting',
        startsAt: NEXT_HOUR,
        endsAt: '2027-07-01T00:00Z',
      }),
    );
    await listIds('listContests');

    backend.setCurrentTime(NEXT_HOUR);

    expect(await listIds('listContests')).toEqual(['starting', 'open']);
  });

  it('moves a contest behind the open ones at its endsAt', async () => {
    await backend.saveContent('contests', buildContest({id: 'open'}));
    await backend.saveContent(
      'contests',
      buildContest({id: 'ending', endsAt: NEXT_HOUR}),
    );
    await listIds('listContests');

    backend.setCurrentTime(NEXT_HOUR);

    expect(await listIds('listContests')).toEqual(['open', 'ending']);
  });

  it('answers another request with its own result', async () => {
    await backend.saveContent('jobs', buildJob({type: 'holiday'}));
    await listIds('listJobs', {type: 'holiday'});

    expect(await listIds('listJobs', {type: 'full_time'})).toEqual([]);
  });

  it("does not show a guest the previous caller's entry", async () => {
    const {id} = await backend.saveContent('contests', buildContest());
    const user = await backend.createUser();
    await backend.call('enterContest', {contestId: id, consent: true}, user);
    await backend.call('listContests', GRAZ, user);

    const {items} = await backend.call('listContests', GRAZ);

    expect(items).toMatchObject([{entry: null}]);
  });

  it("does not show a guest the previous caller's early access", async () => {
    const contest = await backend.saveContent(
      'contests',
      buildContest({publishedAt: NEXT_HOUR}),
    );
    await grantEarlyAccess(backend, 'contests', contest);
    const user = await backend.createUser();
    await backend.call(
      'saveProfile',
      {...GRAZ, pushContests: true, pushToken: 'token', pushPlatform: 'ios'},
      user,
    );
    const userPage = await backend.call('listContests', GRAZ, user);

    expect(userPage.items).toHaveLength(1);
    expect(await listIds('listContests')).toEqual([]);
  });
});
