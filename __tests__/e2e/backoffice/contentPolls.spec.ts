import {buildPoll} from '../../support/builders';
import {createAccount, saveContent} from '../../support/emulatorBackend';
import {expect, test} from '../support/test';
import {
  clickButton,
  getField,
  openAsEditor,
  readOpenRecord,
  waitForText,
} from './contentPages';

const OPTIONS = [
  {id: 'tram', label: 'Tram'},
  {id: 'bike', label: 'Bike'},
];

async function castVote(pollId: string, optionId: string): Promise<void> {
  const voter = await createAccount();
  await voter.call('vote', {pollId, optionId});
}

test('changes the options of a poll without votes', async ({page}) => {
  const poll = await saveContent('polls', buildPoll({options: OPTIONS}));
  await openAsEditor(page, `/polls/${poll.id}`);

  await clickButton(page, 'Add option');
  await getField(page, 'Option 3').fill('Walk');
  await clickButton(page, 'Remove option 1');
  await clickButton(page, 'Save');
  await waitForText(page, 'Changes saved.');

  expect((await readOpenRecord(page, 'polls')).options).toMatchObject([
    {id: 'bike', label: 'Bike'},
    {label: 'Walk'},
  ]);
});

test('shows the results of a poll', async ({page}) => {
  const poll = await saveContent('polls', buildPoll({options: OPTIONS}));
  await castVote(poll.id, 'bike');

  await openAsEditor(page, `/polls/${poll.id}`);

  await expect(page.getByRole('progressbar', {name: 'Bike'})).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await expect(page.getByText('1 vote in total')).toBeVisible();
});

test('locks the options of a poll with votes', async ({page}) => {
  const poll = await saveContent('polls', buildPoll({options: OPTIONS}));
  await castVote(poll.id, 'bike');

  await openAsEditor(page, `/polls/${poll.id}`);

  await expect(getField(page, 'Option 1')).toBeDisabled();
  await expect(page.getByRole('button', {name: 'Add option'})).toBeHidden();
});

test('saves the other changes after a vote locks the options during editing', async ({
  page,
}) => {
  const poll = await saveContent('polls', buildPoll({options: OPTIONS}));
  await openAsEditor(page, `/polls/${poll.id}`);
  await waitForText(page, 'No votes yet');
  await getField(page, 'Question').fill('How do you commute?');
  await getField(page, 'Option 1').fill('Bus');
  await castVote(poll.id, 'tram');

  await clickButton(page, 'Save');
  await clickButton(page, 'Reset options');
  await clickButton(page, 'Save');
  await waitForText(page, 'Changes saved.');

  expect(await readOpenRecord(page, 'polls')).toMatchObject({
    question: 'How do you commute?',
    options: OPTIONS,
  });
});
