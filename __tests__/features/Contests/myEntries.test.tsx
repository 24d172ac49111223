import {screen} from '@testing-library/react-native';
import {
  closeContest,
  createContest,
  createEntrant,
} from '../../support/discoverContent';
import {switchAccount} from '../../support/discoverSteps';
import {createAccount, getEditor} from '../../support/emulatorBackend';
import {listRequests, pressControl, renderApp} from '../../support/renderApp';

/** Draws one winner among two entrants. */
async function createDrawnContest() {
  const contest = await createContest();
  const [first, second] = await Promise.all([
    createEntrant(contest),
    createEntrant(contest),
  ]);
  await closeContest(contest);
  const editor = await getEditor();
  const {winners} = await editor.call('drawWinners', {
    contestId: contest.id,
    winnerCount: 1,
  });
  return winners[0]?.userId === first.userId
    ? {contest, winner: first, loser: second}
    : {contest, winner: second, loser: first};
}

describe('"My entries"', () => {
  it('shows the date of the draw until then', async () => {
    const contest = await createContest({drawAt: '2099-01-05'});

    await renderApp({path: 'entries', account: await createEntrant(contest)});

    expect(
      await screen.findByRole('button', {name: contest.title}),
    ).toHaveTextContent(/Entered.*Draw on 5 Jan/);
  });

  it('tells a winner what happens next', async () => {
    const {winner} = await createDrawnContest();

    await renderApp({path: 'entries', account: winner});

    expect(await screen.findByText('Won')).toBeOnTheScreen();
    expect(
      screen.getByText(/We’ll contact you by email or phone/),
    ).toBeOnTheScreen();
  });

  it('leads another entrant to the explanation that they have not won', async () => {
    const {loser} = await createDrawnContest();
    await renderApp({path: 'entries', account: loser});

    await pressControl('Not won');

    expect(await screen.findByText(/Your entry wasn’t drawn/)).toBeVisible();
  });

  it('leads a user without entries to the contests', async () => {
    await renderApp({path: 'entries', account: await createAccount()});

    await pressControl('Browse contests');

    expect(
      await screen.findByRole('heading', {name: 'Contests'}),
    ).toBeVisible();
  });

  it('asks a guest to sign in', async () => {
    const app = await renderApp({path: 'entries'});

    expect(await screen.findByText('Sign in first')).toBeVisible();
    expect(listRequests(app, 'listContestEntries')).toEqual([]);
  });
});

describe('the next user of the phone', () => {
  it('sees none of the previous user’s entries', async () => {
    const contest = await createContest();
    await renderApp({path: 'entries', account: await createEntrant(contest)});
    await pressControl(contest.title);
    await screen.findByText('You’re in. Good luck!');
    await pressControl('Back');
    await pressControl('Back');

    await switchAccount(await createAccount());

    await pressControl(/^My entries/);
    expect(screen.queryByText(contest.title)).not.toBeOnTheScreen();
    await pressControl('Browse contests');
    await pressControl(contest.title);
    expect(screen.getByRole('button', {name: 'Enter'})).toBeVisible();
  });
});
