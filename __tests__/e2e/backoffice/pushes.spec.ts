import {randomUUID} from 'node:crypto';
import type {ContentInput, Offer, PushCampaign} from '@zuckerl/contracts';
import {DISTANT_FUTURE} from '../../support/builders';
import {
  createAccount,
  createOffer,
  getEditor,
} from '../../support/emulatorBackend';
import {findSeriousViolations} from '../support/accessibility';
import {failNextCall, stubCallable} from '../support/callableFaults';
import {expect, test} from '../support/test';
import {clickButton, openAsEditor, waitForText} from './contentPages';
import {composePush} from './pushPages';

/** An offer in a city of its own, whose audience is exactly one subscriber. */
async function createSubscribedOffer(
  overrides: Partial<ContentInput<'offers'>> = {},
): Promise<Offer> {
  const cityId = randomUUID();
  const subscriber = await createAccount();
  await subscriber.call('saveProfile', {
    cityId,
    pushCityOffers: true,
    pushToken: randomUUID(),
    pushPlatform: 'ios',
  });
  return createOffer({cityIds: [cityId], ...overrides});
}

async function listCampaigns(offer: Offer): Promise<PushCampaign[]> {
  const editor = await getEditor();
  const {items} = await editor.call('listPushCampaigns', {});
  return items.filter(({recordId}) => recordId === offer.id);
}

test('sends once on a double click', async ({page}) => {
  const offer = await createSubscribedOffer();
  await composePush(page, offer);

  await clickButton(page, 'Send');
  await page.getByRole('button', {name: 'Send now'}).dblclick();

  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  expect(await listCampaigns(offer)).toMatchObject([{sentCount: 1}]);
});

test('sends once on a retry after a lost response', async ({page}) => {
  const offer = await createSubscribedOffer();
  await composePush(page, offer);
  await failNextCall(page, 'sendPush', 'a lost response');

  await clickButton(page, 'Send');
  await clickButton(page, 'Send now');
  await waitForText(page, 'The server did not answer.');
  await clickButton(page, 'Send now');

  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  expect(await listCampaigns(offer)).toMatchObject([{sentCount: 1}]);
});

test('shows the audience size and early access for a scheduled offer', async ({
  page,
}) => {
  await composePush(
    page,
    await createSubscribedOffer({publishedAt: DISTANT_FUTURE}),
  );

  await expect(page.getByRole('status')).toContainText('Reaches one person');
  await expect(page.getByRole('status')).toContainText('Early access');
});

test('cannot send a push for a draft', async ({page}) => {
  await composePush(page, await createOffer({publishedAt: null}));

  await expect(page.getByRole('alert')).toContainText('This is a draft');
  await expect(page.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('explains that a test needs a phone that is signed in', async ({page}) => {
  await composePush(page, await createOffer());

  await clickButton(page, 'Test on my phone');

  await expect(page.getByRole('alert')).toContainText(
    'First sign in to the app',
  );
});

test('resumes a failed campaign', async ({page}) => {
  const offer = await createSubscribedOffer();
  const editor = await getEditor();
  const campaign = await editor.call('sendPush', {
    collectionName: 'offers',
    recordId: offer.id,
    title: 'Pizza',
    message: 'This week only.',
  });
  await stubCallable(page, 'getPushCampaign', {
    result: {...campaign, status: 'failed'},
  });
  await openAsEditor(page, `/pushes/${campaign.id}`);
  await waitForText(page, 'Delivery stopped early.');
  await page.unrouteAll();

  const resumeRequest = page.waitForRequest('**/resumePushCampaign');
  await clickButton(page, 'Resume delivery');

  expect((await resumeRequest).postDataJSON()).toEqual({
    data: {campaignId: campaign.id},
  });
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
});

test('has no serious accessibility violation', async ({page}) => {
  const title = await composePush(page, await createSubscribedOffer());
  await waitForText(page, 'Reaches one person');
  expect(await findSeriousViolations(page)).toEqual([]);

  await clickButton(page, 'Send');
  await clickButton(page, 'Send now');
  await waitForText(page, 'Undeliverable');
  expect(await findSeriousViolations(page)).toEqual([]);

  await page.getByRole('link', {name: 'Back'}).click();
  await expect(page.getByRole('link', {name: title})).toBeVisible();
  expect(await findSeriousViolations(page)).toEqual([]);
});
