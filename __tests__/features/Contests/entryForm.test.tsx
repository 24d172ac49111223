import {act, screen} from '@testing-library/react-native';
import type {ContentInput} from '@zuckerl/contracts';
import {DeviceEventEmitter, ScrollView, TextInput} from 'react-native';
import {closeContest, createContest} from '../../support/discoverContent';
import {completeSignIn} from '../../support/discoverSteps';
import {createAccount} from '../../support/emulatorBackend';
import {
  listRequests,
  pressControl,
  renderApp,
  setConnected,
  typeText,
  waitUntilCached,
} from '../../support/renderApp';

const QUESTION = 'Which river runs through Innsbruck?';
const ADULT_BIRTH_YEAR = new Date().getFullYear() - 20;

async function openContest(overrides: Partial<ContentInput<'contests'>> = {}) {
  const [contest, account] = await Promise.all([
    createContest(overrides),
    createAccount(),
  ]);
  const app = await renderApp({path: `contests/${contest.id}`, account});
  await screen.findByRole('checkbox');
  return {contest, account, app};
}

async function submitWithConsent(): Promise<void> {
  await pressControl(/I accept/, 'checkbox');
  await pressControl('Enter');
}

describe('the entry form', () => {
  it('requires consent', async () => {
    const {app} = await openContest();

    await pressControl('Enter');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Please accept the conditions to enter.',
    );
    expect(listRequests(app, 'enterContest')).toEqual([]);
  });

  it('rejects a blank answer', async () => {
    await openContest({question: QUESTION});
    await typeText(QUESTION, '  ');

    await submitWithConsent();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Please fill this in.',
    );
  });

  it('keeps the answer and the consent across a sign-in', async () => {
    const contest = await createContest({question: QUESTION, minAge: 15});
    const account = await createAccount();
    await renderApp({
      path: `contests/${contest.id}`,
      preferences: {birthYear: ADULT_BIRTH_YEAR},
    });
    await typeText(QUESTION, 'The Inn');
    await submitWithConsent();

    await completeSignIn(account);
    await pressControl('Enter');

    await screen.findByRole('button', {name: 'Entered'});
    expect(await account.call('listContestEntries', {})).toMatchObject({
      items: [{answer: 'The Inn'}],
    });
  });

  it('keeps the answer while a missing birth year is added', async () => {
    const {account} = await openContest({question: QUESTION, minAge: 15});
    await typeText(QUESTION, 'The Inn');
    await submitWithConsent();

    await pressControl('Add birth year');
    await typeText('Birth year', String(ADULT_BIRTH_YEAR));
    await pressControl('Save');
    await pressControl('Enter');

    await screen.findByRole('button', {name: 'Entered'});
    expect(await account.call('listContestEntries', {})).toMatchObject({
      items: [{answer: 'The Inn', birthYear: ADULT_BIRTH_YEAR}],
    });
  });

  it('scrolls the focused answer field above the keyboard', async () => {
    await openContest({question: QUESTION});
    jest.mocked(TextInput.prototype.isFocused).mockReturnValueOnce(true);

    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', {
        endCoordinates: {screenY: 500, height: 344},
      }),
    );

    const [input] =
      jest.mocked(
        ScrollView.prototype.scrollResponderScrollNativeHandleToKeyboard,
      ).mock.lastCall ?? [];
    expect(input.props['aria-label']).toBe(QUESTION);
  });

  it('disables "Enter" offline', async () => {
    const {app} = await openContest();

    await setConnected(app, false);

    expect(screen.getByRole('button', {name: 'Enter'})).toBeDisabled();
  });
});

describe('a refused entry', () => {
  it('shows the entry that the user made on another phone', async () => {
    const {contest, account, app} = await openContest();
    await waitUntilCached('"getContest"');
    await account.call('enterContest', {contestId: contest.id, consent: true});

    await submitWithConsent();

    expect(await screen.findByRole('button', {name: 'Entered'})).toBeVisible();
    expect(app.showSnackbar).toHaveBeenCalledWith('You have already entered');
  });

  it('shows that the contest has closed meanwhile', async () => {
    const {contest} = await openContest();
    await waitUntilCached('"getContest"');
    await closeContest(contest);

    await submitWithConsent();

    expect(await screen.findByText('Entries are closed')).toBeVisible();
  });
});

describe('a failed entry', () => {
  it.each(['no-network', 'timeout', 'server-error'] as const)(
    'can be repeated with the same answer after the fault %s',
    async fault => {
      const {account, app} = await openContest({question: QUESTION});
      app.network.setFault('enterContest', fault);
      await typeText(QUESTION, 'The Inn');
      await submitWithConsent();
      await screen.findByRole('alert', {name: /try again/});
      app.network.setFault('enterContest', null);

      await pressControl('Enter');

      await screen.findByRole('button', {name: 'Entered'});
      expect(await account.call('listContestEntries', {})).toMatchObject({
        items: [{answer: 'The Inn'}],
      });
    },
  );

  it('shows "Entered" when only the response was lost', async () => {
    const {app} = await openContest();
    app.network.setFault('enterContest', 'lost-response');

    await submitWithConsent();

    expect(await screen.findByRole('button', {name: 'Entered'})).toBeVisible();
    expect(listRequests(app, 'enterContest')).toHaveLength(1);
  });
});
