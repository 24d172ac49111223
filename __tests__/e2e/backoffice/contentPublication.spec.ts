import {createUniqueText, DISTANT_PAST} from '../../support/builders';
import {createOffer} from '../../support/emulatorBackend';
import {expect, test} from '../support/test';
import {
  clickButton,
  getField,
  openAsEditor,
  readOpenRecord,
  waitForText,
} from './contentPages';

test.describe('in a browser outside Austria', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('schedules a draft in Vienna time', async ({page}) => {
    const offer = await createOffer({publishedAt: null});
    await openAsEditor(page, `/offers/${offer.id}`);

    await clickButton(page, 'Schedule');
    await getField(page, 'Date and time').fill('2098-07-01T09:00');
    await clickButton(page.getByRole('dialog'), 'Schedule');

    await expect(
      page.getByText('Goes live on 1 Jul 2098, 09:00'),
    ).toBeVisible();
    expect((await readOpenRecord(page, 'offers')).publishedAt).toBe(
      '2098-07-01T07:00:00.000Z',
    );
  });
});

test('unpublishes a live offer', async ({page}) => {
  const offer = await createOffer();
  await openAsEditor(page, `/offers/${offer.id}`);

  await clickButton(page, 'Unpublish');

  await expect(page.getByText('Draft', {exact: true})).toBeVisible();
  expect((await readOpenRecord(page, 'offers')).publishedAt).toBeNull();
});

test('keeps a draft unpublished after a refused publication', async ({
  page,
}) => {
  const offer = await createOffer({publishedAt: null, branches: []});
  await openAsEditor(page, `/offers/${offer.id}`);
  await clickButton(page, 'Publish');
  await waitForText(page, 'needs at least one branch');

  await clickButton(page, 'Save draft');
  await waitForText(page, 'Changes saved.');

  expect((await readOpenRecord(page, 'offers')).publishedAt).toBeNull();
});

test('restores an archived offer', async ({page}) => {
  const offer = await createOffer({
    isArchived: true,
    publishedAt: DISTANT_PAST,
  });
  await openAsEditor(page, `/offers/${offer.id}`);

  await clickButton(page, 'Restore');

  await expect(page.getByText('Live', {exact: true})).toBeVisible();
  expect(await readOpenRecord(page, 'offers')).toEqual({
    ...offer,
    isArchived: false,
    revision: 2,
  });
});

test('duplicates an offer as a new draft', async ({page}) => {
  const offer = await createOffer();
  await openAsEditor(page, `/offers/${offer.id}`);

  await page.getByRole('link', {name: 'Duplicate'}).click();
  await clickButton(page, 'Save draft');

  expect(await readOpenRecord(page, 'offers')).toEqual({
    ...offer,
    id: expect.not.stringContaining(offer.id),
    publishedAt: null,
  });
});

test('saves a new partner as published', async ({page}) => {
  await openAsEditor(page, '/partners/create');

  await getField(page, 'Name').fill(createUniqueText('Forno'));
  await clickButton(page, 'Create');

  await expect(page.getByText('Live', {exact: true})).toBeVisible();
});
