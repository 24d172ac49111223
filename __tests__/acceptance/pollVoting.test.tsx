import {createPoll, createVoter} from '../support/discoverContent';
import {findPollCard, pressPollOption} from '../support/discoverSteps';
import {createAccount} from '../support/emulatorBackend';
import {renderApp} from '../support/renderApp';

describe('a poll with votes of 3 and 1', () => {
  it('shows 60% and 40% of 5 votes, and no buttons, after a vote for the second option', async () => {
    const poll = await createPoll();
    await Promise.all(
      ['tram', 'tram', 'tram', 'bike'].map(optionId =>
        createVoter(poll, optionId),
      ),
    );
    await renderApp({path: 'polls', account: await createAccount()});

    await pressPollOption(poll, 'Bike');

    const card = await findPollCard(poll);
    expect(
      await card.findByRole('listitem', {name: 'Tram: 60%'}),
    ).toHaveTextContent(/60%/);
    expect(
      card.getByRole('listitem', {name: 'Bike: 40%, your vote'}),
    ).toHaveTextContent(/40%/);
    expect(card.getByText('5 votes')).toBeVisible();
    expect(card.queryByRole('button')).not.toBeOnTheScreen();
  });
});
