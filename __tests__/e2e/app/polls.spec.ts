import type {Locator} from '@playwright/test';
import {createPoll, createVoter} from '../../support/discoverContent';
import {createAccount} from '../../support/emulatorBackend';
import {openPreview} from '../support/preview';
import {expect, test} from '../support/test';

/** The row's last element is its bar. */
function measureBarPercentage(row: Locator): Promise<number> {
  return row.evaluate(element => {
    const bar = [...element.querySelectorAll('div')].at(-1);
    return Math.round((100 * (bar?.clientWidth ?? 0)) / element.clientWidth);
  });
}

test('the bars of a poll grow to their percentages after a vote', async ({
  browser,
}) => {
  const poll = await createPoll();
  await Promise.all(
    ['tram', 'tram', 'tram'].map(optionId => createVoter(poll, optionId)),
  );
  const page = await openPreview(browser, {
    path: 'polls',
    account: await createAccount(),
  });
  const card = page.getByRole('group', {name: poll.question});

  await card.getByRole('button', {name: 'Bike'}).click();

  await expect
    .poll(() => measureBarPercentage(card.getByLabel('Tram: 75%')))
    .toBe(75);
  await expect
    .poll(() => measureBarPercentage(card.getByLabel('Bike: 25%, your vote')))
    .toBe(25);
});
