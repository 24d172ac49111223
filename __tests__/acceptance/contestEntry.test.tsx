import {screen} from '@testing-library/react-native';
import {createContest} from '../support/discoverContent';
import {createAccount} from '../support/emulatorBackend';
import {pressControl, renderApp} from '../support/renderApp';

describe('a contest with a minimum age of 15', () => {
  it('blocks a user who only turns 15 this year', async () => {
    const contest = await createContest({minAge: 15});
    const account = await createAccount();
    await renderApp({
      path: `contests/${contest.id}`,
      account,
      preferences: {birthYear: new Date().getFullYear() - 15},
    });

    await pressControl('Enter');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Sorry, your birth year is outside this contest’s age limit.',
    );
    expect(await account.call('listContestEntries', {})).toMatchObject({
      totalCount: 0,
    });
  });

  it('shows "Entered" to an eligible user and refuses a second attempt', async () => {
    const contest = await createContest({minAge: 15, drawAt: '2099-01-05'});
    const account = await createAccount();
    const app = await renderApp({
      path: `contests/${contest.id}`,
      account,
      preferences: {birthYear: new Date().getFullYear() - 16},
    });
    await pressControl(/I accept/, 'checkbox');

    await pressControl('Enter');
    await pressControl('Entered');

    expect(screen.getByText(/The draw is on 5 Jan 2099/)).toBeVisible();
    expect(app.showSnackbar).toHaveBeenCalledWith('You have already entered');
    expect(await account.call('listContestEntries', {})).toMatchObject({
      totalCount: 1,
    });
  });
});
