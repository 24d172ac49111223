import {createOffer} from '../../support/emulatorBackend';
import {findSeriousViolations} from '../support/accessibility';
import {stubCallable} from '../support/callableFaults';
import {expect, test} from '../support/test';
import {BACKOFFICE_URL} from '../support/urls';
import {openAsEditor} from './contentPages';
import {closeContest, createContest} from './drawPages';
import {issueCode} from './scannerPage';

test('totals the codes of all days', async ({page}) => {
  const days = [
    {date: '2027-03-01', issuedCount: 1000, scannedCount: 700},
    {date: '2027-03-02', issuedCount: 200, scannedCount: 200},
  ];
  await stubCallable(page, 'getStatistics', {
    result: {
      days,
      topOffers: [],
      partners: [],
      offersEndingSoon: [],
      contestsAwaitingDraw: [],
    },
  });

  await openAsEditor(page, '/');

  await expect(page.getByRole('group')).toContainText(['1,200', '900', '75%']);
});

test('leads to a contest that awaits its draw', async ({page}) => {
  const contest = await createContest();
  await closeContest(contest);
  await openAsEditor(page, '/');

  await page
    .getByRole('listitem')
    .filter({hasText: contest.title})
    .getByRole('link', {name: 'Go to draw'})
    .click();

  await expect(page.getByRole('heading', {name: contest.title})).toBeVisible();
});

test('opens another page while the chart shows a tooltip', async ({page}) => {
  await issueCode(await createOffer());
  await openAsEditor(page, '/');
  await page.getByRole('application', {name: 'Codes per day'}).hover();
  await expect(page.getByRole('status')).toContainText('Codes issued');

  await page.goto(`${BACKOFFICE_URL}/#/staff`);

  await expect(page.getByRole('heading', {name: 'Staff'})).toBeVisible();
});

test('has no serious accessibility violation', async ({page}) => {
  await issueCode(await createOffer());
  await openAsEditor(page, '/');
  await expect(
    page.getByRole('application', {name: 'Codes per day'}),
  ).toBeVisible();

  expect(await findSeriousViolations(page)).toEqual([]);
});
