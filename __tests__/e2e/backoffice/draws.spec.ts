import {readFile} from 'node:fs/promises';
import {PAGE_SIZE} from '@zuckerl/contracts';
import {getEditor} from '../../support/emulatorBackend';
import {findSeriousViolations} from '../support/accessibility';
import {failNextCall, stubCallable} from '../support/callableFaults';
import {expect, test} from '../support/test';
import {clickButton, openAsEditor, waitForText} from './contentPages';
import {
  closeContest,
  createContest,
  createEntrant,
  drawOneWinner,
  getWinnerSection,
  openClosedContest,
} from './drawPages';

test('lists an entry with its answer and whether its address is verified', async ({
  page,
}) => {
  const contest = await createContest();
  const {email} = await createEntrant(contest, 'Linz', false);

  await openClosedContest(page, contest);

  await expect(
    page.getByRole('row', {name: `${email} Linz Not verified`}),
  ).toBeVisible();
});

test('excludes every answer but the right one, across pages', async ({
  page,
}) => {
  const contest = await createContest();
  await Promise.all(
    Array.from({length: PAGE_SIZE}, (_, index) =>
      createEntrant(contest, `Wrong ${index % 3}`),
    ),
  );
  const {email} = await createEntrant(contest, 'Wien');
  await openClosedContest(page, contest);

  await page.getByRole('checkbox', {name: 'Wien'}).check();
  await clickButton(page, 'Invert selection');
  await clickButton(page, 'Exclude');
  await waitForText(page, '30 entries excluded.');
  await drawOneWinner(page);

  await expect(getWinnerSection(page)).toContainText(email);
  await expect(getWinnerSection(page)).toContainText('from one entry');
});

test('groups the answers of several responses', async ({page}) => {
  const contest = await createContest();
  await createEntrant(contest, 'Wien');
  await createEntrant(contest, 'Wien');
  await page.route('**/listEntrants', route => {
    const {data} = route.request().postDataJSON() as {data: object};
    return route.continue({postData: {data: {...data, pageSize: 1}}});
  });

  await openClosedContest(page, contest);

  await expect(page.getByRole('checkbox', {name: 'Wien 2'})).toBeVisible();
});

test('shows the winner when the response of the draw is lost', async ({
  page,
}) => {
  const contest = await createContest();
  const {email} = await createEntrant(contest, 'Wien');
  await openClosedContest(page, contest);
  await failNextCall(page, 'drawWinners', 'a lost response');

  await drawOneWinner(page);

  await expect(getWinnerSection(page)).toContainText(email);
});

test('records a redraw with its reason', async ({page}) => {
  const contest = await createContest();
  await createEntrant(contest, 'Wien');
  await createEntrant(contest, 'Wien');
  await openClosedContest(page, contest);
  await drawOneWinner(page);

  await clickButton(page, 'Redraw');
  await page.getByRole('radio', {name: 'Not eligible'}).check();
  await clickButton(page, 'Draw replacement');

  await expect(page.getByRole('list', {name: 'Record'})).toContainText(
    'Redraw: Not eligible',
  );
});

test('offers to send a missing winner mail again', async ({page}) => {
  const contest = await createContest();
  const editor = await getEditor();
  await createEntrant(contest, 'Wien');
  await closeContest(contest);
  const draw = await editor.call('drawWinners', {
    contestId: contest.id,
    winnerCount: 1,
  });
  await stubCallable(page, 'getDraw', {
    result: {
      ...draw,
      winners: draw.winners.map(({notifiedAt, ...winner}) => winner),
    },
  });
  await openAsEditor(page, `/contests/${contest.id}/entries`);

  const request = page.waitForRequest('**/notifyWinners');
  await clickButton(page, 'Send again');

  expect((await request).postDataJSON()).toEqual({
    data: {contestId: contest.id},
  });
});

test('exports an answer that looks like a formula as text', async ({page}) => {
  const contest = await createContest();
  const {email} = await createEntrant(contest, '=1+1');
  await openClosedContest(page, contest);
  await drawOneWinner(page);

  const download = page.waitForEvent('download');
  await clickButton(page, 'Export CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `${email},,Verified,"'=1+1"`,
  );
});

test('has no serious accessibility violation', async ({page}) => {
  const contest = await createContest();
  await createEntrant(contest, 'Wien');
  await createEntrant(contest, 'Linz');
  await openClosedContest(page, contest);
  await page.getByRole('checkbox', {name: 'Linz'}).check();
  expect(await findSeriousViolations(page)).toEqual([]);

  await drawOneWinner(page);
  expect(await findSeriousViolations(page)).toEqual([]);
});
