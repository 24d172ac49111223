import {chromium} from '@playwright/test';
import {createAccount, createOffer} from '../../support/emulatorBackend';
import {createLaunchOptions} from '../support/chromium';
import {openPreview} from '../support/preview';
import {expect, test} from '../support/test';
import {clickButton, openAsEditor} from './contentPages';
import {
  createContest,
  createEntrant,
  drawOneWinner,
  openClosedContest,
} from './drawPages';
import {composePush} from './pushPages';
import {getAnswer, openScanner} from './scannerPage';

test('lists an offer in the app once an editor has published it', async ({
  page,
  browser,
}) => {
  const offer = await createOffer({publishedAt: null});
  await openAsEditor(page, `/offers/${offer.id}`);

  await clickButton(page, 'Publish');
  await expect(page.getByText('Live', {exact: true})).toBeVisible();
  const app = await openPreview(browser, {path: 'offers'});

  await expect(
    app.getByRole('button', {name: offer.title}).first(),
  ).toBeVisible();
});

test('opens the offer in the app when its push is tapped', async ({
  page,
  browser,
}) => {
  const offer = await createOffer();
  const account = await createAccount();
  await account.call('saveProfile', {cityId: 'graz', pushCityOffers: true});
  const pushTitle = await composePush(page, offer);
  const app = await openPreview(browser, {
    account,
    notificationPermission: 'granted',
    preferences: {pushCityOffers: true},
  });
  await expect
    .poll(() => account.call('getProfile', {}))
    .toMatchObject({pushToken: expect.any(String)});

  await clickButton(page, 'Send');
  await clickButton(page, 'Send now');
  await app.getByText(pushTitle).click();

  await expect(app.getByRole('heading', {name: offer.title})).toBeVisible();
  await expect(app.getByRole('button', {name: 'Redeem'})).toBeVisible();
});

test('turns the ticket to "Redeemed" when the camera reads its QR code', async ({
  browser,
}, testInfo) => {
  const offer = await createOffer();
  const app = await openPreview(browser, {
    account: await createAccount(),
    path: `offers/${offer.id}`,
  });
  // Chromium plays a single JPEG as a Motion JPEG stream.
  const videoPath = testInfo.outputPath('ticket.mjpeg');
  await clickButton(app, 'Redeem');
  await app.getByRole('img', {name: 'QR code'}).hover();
  await app.screenshot({path: videoPath, type: 'jpeg'});
  const cameraBrowser = await chromium.launch(
    createLaunchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ]),
  );

  try {
    const scanner = await cameraBrowser.newPage({permissions: ['camera']});
    await openScanner(scanner, offer);

    await expect(getAnswer(scanner, 'Accepted')).toContainText(offer.title);
    await expect(app.getByRole('heading', {name: 'Redeemed'})).toBeVisible();
    // The camera has kept reading the same code in the meantime.
    await expect(getAnswer(scanner, 'Accepted')).toBeVisible();
  } finally {
    await cameraBrowser.close();
  }
});

test('shows the result of a draw to the entrant', async ({page, browser}) => {
  const contest = await createContest();
  const account = await createEntrant(contest, 'Wien');
  await openClosedContest(page, contest);

  await drawOneWinner(page);
  const app = await openPreview(browser, {
    account,
    path: `contests/${contest.id}`,
  });

  await expect(app.getByText('You won!')).toBeVisible();
});
