import {
  buildCareerTip,
  buildPartner,
  createUniqueText,
} from '../../support/builders';
import {
  createOffer,
  getEditor,
  saveContent,
} from '../../support/emulatorBackend';
import {expect, test} from '../support/test';
import {
  clickButton,
  getField,
  openAsEditor,
  selectOption,
  waitForText,
} from './contentPages';

test('filters a search by state', async ({page}) => {
  const prefix = createUniqueText('Offer');
  await createOffer({title: `${prefix} A`});
  await createOffer({title: `${prefix} B`, publishedAt: null});
  await openAsEditor(page, '/offers');

  await getField(page, 'Search').fill(prefix);
  await clickButton(page, 'Draft');

  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    `${prefix} B`,
  ]);
});

test('filters a search by category', async ({page}) => {
  const prefix = createUniqueText('Offer');
  await createOffer({title: `${prefix} A`, category: 'sport'});
  await createOffer({title: `${prefix} B`, category: 'food'});
  await openAsEditor(page, '/offers');

  await getField(page, 'Search').fill(prefix);
  await selectOption(page, 'Category', 'Sport');

  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    `${prefix} A`,
  ]);
});

test('continues the sort order on the second page', async ({page}) => {
  const prefix = createUniqueText('Tip');
  for (let number = 10; number <= 40; number++) {
    await saveContent(
      'careerTips',
      buildCareerTip({title: `${prefix} ${number}`, publishedAt: null}),
    );
  }
  await openAsEditor(page, `/careerTips?filter=${JSON.stringify({q: prefix})}`);
  const titleLinks = page.getByRole('table').getByRole('link');
  await page.getByRole('button', {name: 'Sort by title'}).click();
  await expect(titleLinks.first()).toHaveText(`${prefix} 10`);

  await clickButton(page, 'Go to next page');

  await expect(titleLinks).toHaveText([`${prefix} 40`]);
});

test('clears a search without matches', async ({page}) => {
  await openAsEditor(page, '/cities');
  await getField(page, 'Search').fill('Xylophonhausen');

  await clickButton(page, 'Clear filters');

  await expect(getField(page, 'Search')).toBeEmpty();
});

test('archives an offer from the list with its branches intact', async ({
  page,
}) => {
  const offer = await createOffer();
  await openAsEditor(
    page,
    `/offers?filter=${JSON.stringify({q: offer.title})}`,
  );

  await clickButton(page, `Actions for ${offer.title}`);
  await page.getByRole('menuitem', {name: 'Archive'}).click();
  await waitForText(page, 'No matches');

  const editor = await getEditor();
  expect(
    await editor.call('getContentRecord', {
      collectionName: 'offers',
      recordId: offer.id,
    }),
  ).toEqual({...offer, isArchived: true, revision: 2});
});

test('opens a listed offer with its branches', async ({page}) => {
  const offer = await createOffer();
  await openAsEditor(
    page,
    `/offers?filter=${JSON.stringify({q: offer.title})}`,
  );

  await page.getByRole('table').getByRole('link', {name: offer.title}).click();

  await expect(page.getByRole('region', {name: 'Branches'})).toContainText(
    '1 branch',
  );
});

test('loads the list on retry after a network failure', async ({page}) => {
  const offer = await createOffer();
  await page.route('**/listContentRecords', route => route.abort());
  await openAsEditor(
    page,
    `/offers?filter=${JSON.stringify({q: offer.title})}`,
  );
  await waitForText(page, 'No connection');
  await page.unrouteAll();

  await clickButton(page, 'Try again');

  await expect(page.getByRole('link', {name: offer.title})).toBeVisible();
});

test('lists partners by name', async ({page}) => {
  const prefix = createUniqueText('Partner');
  for (const suffix of ['B', 'C', 'A']) {
    await saveContent('partners', buildPartner({name: `${prefix} ${suffix}`}));
  }
  await openAsEditor(page, '/partners');

  await getField(page, 'Search').fill(prefix);

  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    `${prefix} A`,
    `${prefix} B`,
    `${prefix} C`,
  ]);
});

test('leads from an unknown record back to its list', async ({page}) => {
  await openAsEditor(page, '/offers/unknown');
  await waitForText(page, 'This record does not exist.');

  await page.getByRole('link', {name: 'Back', exact: true}).click();

  await expect(page.getByRole('link', {name: 'New offer'})).toBeVisible();
});
