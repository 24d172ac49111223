import {LIMITS} from '@zuckerl/contracts';
import {buildBranch, buildCity, createUniqueText} from '../../support/builders';
import {
  createOffer,
  emulatorClient,
  saveContent,
} from '../../support/emulatorBackend';
import {expect, test} from '../support/test';
import {
  addBranch,
  clickButton,
  createLargePhoto,
  getField,
  openAsEditor,
  readOpenRecord,
  selectOption,
  waitForText,
} from './contentPages';

test('publishes an offer with an 8 MB photo to the app', async ({page}) => {
  const city = await saveContent(
    'cities',
    buildCity({lat: 47.0667, lng: 15.45}),
  );
  const title = createUniqueText('Pizza');
  const partnerName = createUniqueText('Forno');
  await openAsEditor(page, '/offers/create');
  const photo = await createLargePhoto(page);

  await getField(page, 'Title').fill(title);
  await page.getByRole('combobox', {name: 'Partner'}).fill(partnerName);
  await page
    .getByRole('option', {name: `Create partner “${partnerName}”`})
    .click();
  await selectOption(page, 'Category', 'Food');
  await getField(page, 'Discount').fill('2 for 1');
  await page.locator('input[type=file]').setInputFiles(photo);
  await clickButton(page, 'Use photo');
  await addBranch(page, '47.07, 15.44');
  await getField(page, 'Valid until').fill('2099-01-01');
  await clickButton(page, 'Publish');
  const offer = await readOpenRecord(page, 'offers');
  const {items} = await emulatorClient.guest.call('listOffers', {
    cityId: city.id,
    query: title,
  });
  const image = await page.request.get(offer.imageUrl);
  await saveContent('offers', {...offer, isArchived: true});

  expect(items).toMatchObject([
    {title, partnerName, nearestBranch: {lat: 47.07, lng: 15.44}},
  ]);
  expect(photo.buffer.length).toBeGreaterThan(8_000_000);
  expect(image.headers()['content-type']).toBe('image/jpeg');
  expect((await image.body()).length).toBeLessThanOrEqual(
    LIMITS.imageByteCount,
  );
});

test('explains that a file is not an image', async ({page}) => {
  await openAsEditor(page, '/offers/create');

  await page.locator('input[type=file]').setInputFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect(page.getByRole('alert')).toContainText(
    'Save it as JPEG, PNG or WebP',
  );
});

test('shows validation errors at their fields', async ({page}) => {
  const offer = await createOffer({validFrom: '2020-06-01'});
  await openAsEditor(page, `/offers/${offer.id}`);

  await getField(page, 'Title').fill('');
  await getField(page, 'Discount').fill('x'.repeat(201));
  await getField(page, 'Valid until').fill('2020-05-31');
  await clickButton(page, 'Save');

  await expect(getField(page, 'Title')).toBeFocused();
  await expect(getField(page, 'Title')).toHaveAccessibleDescription(
    'This is required.',
  );
  await expect(getField(page, 'Discount')).toHaveAccessibleDescription(
    'At most 200 characters.',
  );
  await expect(getField(page, 'Valid until')).toHaveAccessibleDescription(
    'Must not be before the start.',
  );
});

test('refuses a branch outside Austria', async ({page}) => {
  await openAsEditor(page, '/offers/create');

  await addBranch(page, '52.52, 13.40');

  await expect(getField(page, 'Coordinates')).toHaveAccessibleDescription(
    'This point is outside Austria.',
  );
});

test('stores the choice "Nationwide" as an offer without cities', async ({
  page,
}) => {
  const offer = await createOffer({cityIds: ['graz']});
  await openAsEditor(page, `/offers/${offer.id}`);

  await clickButton(page, 'Nationwide');
  await clickButton(page, 'Save');
  await waitForText(page, 'Changes saved.');

  expect((await readOpenRecord(page, 'offers')).cityIds).toEqual([]);
});

test('edits one of 2,000 branches and keeps the others', async ({page}) => {
  const offer = await createOffer({
    publishedAt: null,
    branches: Array.from({length: 2000}, (_, index) =>
      buildBranch({name: `Branch ${index}`}),
    ),
  });
  await openAsEditor(page, `/offers/${offer.id}`);

  await getField(page, 'Search branches').fill('1999');
  await clickButton(page, 'Edit Branch 1999');
  await getField(page, 'Name').fill('Renamed');
  await clickButton(page, 'Apply');
  await clickButton(page, 'Save draft');
  await waitForText(page, 'Changes saved.');

  const {branches} = await readOpenRecord(page, 'offers');
  expect(branches).toEqual([
    ...offer.branches.slice(0, 1999),
    {...offer.branches[1999], name: 'Renamed'},
  ]);
});
