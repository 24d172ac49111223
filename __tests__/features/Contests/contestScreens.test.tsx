import {screen} from '@testing-library/react-native';
import type {Contest} from '@zuckerl/contracts';
import {DEMO_PROJECT_ID, LOOPBACK_HOST} from '../../../dev/environments';
import {DAY_MS, DISTANT_FUTURE, MINUTE_MS} from '../../support/builders';
import {createContest} from '../../support/discoverContent';
import {advanceClockTo} from '../../support/discoverSteps';
import {createAccount} from '../../support/emulatorBackend';
import {pressControl, renderApp, setConnected} from '../../support/renderApp';
import {createTestPhone} from '../../support/testPhone';
import {TEST_PORTS} from '../../support/testPorts';

/** Sets the field that `sendPush` sets, without pushing to the accounts of other tests. */
async function startEarlyAccess({id}: Contest): Promise<void> {
  await fetch(
    `http://${LOOPBACK_HOST}:${TEST_PORTS.firestore}/v1/projects/${DEMO_PROJECT_ID}/databases/(default)/documents/contests/${id}?updateMask.fieldPaths=hasEarlyAccess`,
    {
      method: 'PATCH',
      headers: {Authorization: 'Bearer owner'},
      body: JSON.stringify({fields: {hasEarlyAccess: {booleanValue: true}}}),
    },
  );
}

describe('the contest list', () => {
  it('tags a contest in early access', async () => {
    const contest = await createContest({
      publishedAt: new Date(Date.now() + DAY_MS).toISOString(),
      endsAt: DISTANT_FUTURE,
    });
    await startEarlyAccess(contest);
    const phone = createTestPhone();
    phone.notificationPermission.status = 'granted';
    const account = await createAccount();
    await account.call('saveProfile', {
      cityId: 'graz',
      pushContests: true,
      pushToken: phone.pushToken,
      pushPlatform: 'ios',
    });

    await renderApp({path: 'contests', account, phone});

    expect(
      await screen.findByRole('button', {name: contest.title}),
    ).toHaveTextContent(/Early access/);
  });

  it('opens a contest offline', async () => {
    const contest = await createContest();
    const app = await renderApp({path: 'contests'});
    await screen.findByText(contest.title);
    await setConnected(app, false);

    await pressControl(contest.title);

    expect(
      await screen.findByRole('heading', {name: contest.title}),
    ).toBeVisible();
  });
});

describe('the contest detail', () => {
  it('shows the eligible birth years', async () => {
    const contest = await createContest({minAge: 15, maxAge: 25});
    const year = new Date().getFullYear();

    await renderApp({path: `contests/${contest.id}`});

    expect(
      await screen.findByText(`Open to birth years ${year - 26}–${year - 16}`),
    ).toBeVisible();
  });

  it('shows the full conditions, which name Apple and Google', async () => {
    const contest = await createContest({conditions: 'No cash payment.'});
    await renderApp({path: `contests/${contest.id}`});

    await pressControl('Read the full conditions');

    expect(screen.getByText('No cash payment.')).toBeVisible();
    expect(screen.getByText(/Apple and Google are not sponsors/)).toBeVisible();
  });

  it('prefills a task with the title', async () => {
    const contest = await createContest();
    await renderApp({path: `contests/${contest.id}`});

    await pressControl('Add to to-do');

    expect(
      await screen.findByDisplayValue(contest.title, {exact: false}),
    ).toBeVisible();
  });

  it('opens the form at startsAt', async () => {
    const contest = await createContest({
      startsAt: new Date(Date.now() + 5 * MINUTE_MS).toISOString(),
    });
    await renderApp({path: `contests/${contest.id}`});
    await screen.findByText('Not open yet');

    await advanceClockTo(contest.startsAt);

    expect(screen.getByRole('button', {name: 'Enter'})).toBeVisible();
  });

  it('closes the form at endsAt', async () => {
    const contest = await createContest();
    await renderApp({path: `contests/${contest.id}`});
    await screen.findByRole('button', {name: 'Enter'});

    await advanceClockTo(contest.endsAt);

    expect(screen.getByText('Entries are closed')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Enter'})).not.toBeOnTheScreen();
  });
});
