import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DAY_MS} from '../../support/builders';
import {
  closePoll,
  createPoll,
  createVoter,
} from '../../support/discoverContent';
import {
  advanceClockTo,
  completeSignIn,
  createPhoneWithLists,
  findPollCard,
  pressPollOption,
  switchAccount,
} from '../../support/discoverSteps';
import {createAccount} from '../../support/emulatorBackend';
import {
  listRequests,
  pressControl,
  renderApp,
  setConnected,
} from '../../support/renderApp';
import {createTestPhone} from '../../support/testPhone';

async function openPoll() {
  const [poll, account] = await Promise.all([createPoll(), createAccount()]);
  const app = await renderApp({path: 'polls', account});
  return {poll, account, app, card: await findPollCard(poll)};
}

describe('a vote', () => {
  it('takes a guest to the sign-in and back to the poll', async () => {
    const poll = await createPoll();
    const app = await renderApp({path: 'polls'});

    await pressPollOption(poll, 'Bike');
    await completeSignIn(await createAccount());

    const card = await findPollCard(poll);
    expect(
      card.getByText('Tap to vote. Votes cannot be changed.'),
    ).toBeOnTheScreen();
    expect(listRequests(app, 'vote')).toEqual([]);
  });

  it('is disabled offline', async () => {
    const {app, card} = await openPoll();

    await setConnected(app, false);

    expect(card.getByRole('button', {name: 'Bike'})).toBeDisabled();
  });

  it('gives way to the vote that the user cast on another phone', async () => {
    const {poll, account, app, card} = await openPoll();
    await account.call('vote', {pollId: poll.id, optionId: 'tram'});

    await pressPollOption(poll, 'Bike');

    expect(
      await card.findByLabelText('Tram: 100%, your vote'),
    ).toBeOnTheScreen();
    expect(app.showSnackbar).toHaveBeenCalledWith('You have already voted');
  });

  it('is refused when the poll has closed meanwhile', async () => {
    const {poll, app} = await openPoll();
    await closePoll(poll);

    await pressPollOption(poll, 'Bike');

    await waitFor(() =>
      expect(app.showSnackbar).toHaveBeenCalledWith('This poll has closed'),
    );
  });

  it.each(['no-network', 'timeout', 'server-error'] as const)(
    'counts once when it is repeated after the fault %s',
    async fault => {
      const {poll, app, card} = await openPoll();
      app.network.setFault('vote', fault);
      await pressPollOption(poll, 'Bike');
      await card.findByRole('alert', {name: /try again/});
      app.network.setFault('vote', null);

      await pressPollOption(poll, 'Bike');

      expect(await card.findByText('1 vote')).toBeOnTheScreen();
    },
  );

  it('is shown when only its response was lost', async () => {
    const {poll, app, card} = await openPoll();
    app.network.setFault('vote', 'lost-response');

    await pressPollOption(poll, 'Bike');

    expect(
      await card.findByLabelText('Bike: 100%, your vote'),
    ).toBeOnTheScreen();
    expect(card.getByText('1 vote')).toBeOnTheScreen();
  });

  it('is hidden from the next user of the phone', async () => {
    const {poll, card} = await openPoll();
    await pressPollOption(poll, 'Bike');
    await card.findByText('Voted');

    await switchAccount(await createAccount());
    await pressControl('Discover', 'tab');

    const nextUserCard = await findPollCard(poll);
    expect(nextUserCard.getByRole('button', {name: 'Bike'})).toBeEnabled();
    expect(nextUserCard.queryByText(/Voted|%/)).not.toBeOnTheScreen();
  });
});

describe('poll results', () => {
  it('replace the options at closesAt', async () => {
    const poll = await createPoll({
      closesAt: new Date(Date.now() + DAY_MS).toISOString(),
    });
    await renderApp({path: 'polls'});
    const card = await findPollCard(poll);

    await advanceClockTo(poll.closesAt);

    expect(card.getByRole('button')).toHaveAccessibleName(
      'Sign in to see results',
    );
  });

  it('of a closed poll are shown to a guest only after the sign-in', async () => {
    const poll = await createPoll();
    await createVoter(poll, 'tram');
    const phone = createPhoneWithLists({
      listPolls: [{...(await closePoll(poll)), votedOptionId: null}],
    });
    await renderApp({path: 'polls', phone});
    await pressControl('Sign in to see results');
    expect(listRequests(phone, 'getPollResults')).toEqual([]);

    await completeSignIn(await createAccount());

    expect(await screen.findByLabelText('Tram: 100%')).toBeOnTheScreen();
  });

  it('load on "Retry" after a failure', async () => {
    const poll = await createPoll();
    const phone = createTestPhone();
    phone.network.setFault('getPollResults', 'server-error');
    await renderApp({
      path: 'polls',
      phone,
      account: await createVoter(poll, 'bike'),
    });
    const card = await findPollCard(poll);
    const retryButton = await card.findByRole('button', {name: 'Retry'});
    phone.network.setFault('getPollResults', null);

    await act(async () => fireEvent.press(retryButton));

    expect(await card.findByText('1 vote')).toBeOnTheScreen();
  });
});
