import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import type {ContentListItem} from '@zuckerl/contracts';
import {createUniqueText} from '../../support/builders';
import {
  createOffer,
  getEditor,
  saveContent,
} from '../../support/emulatorBackend';
import {findSeriousViolations} from '../support/accessibility';
import {failNextCall} from '../support/callableFaults';
import {expect, test} from '../support/test';
import {clickButton, openAsEditor, waitForText} from './contentPages';

/** Row 4 is the offer's existing branch, row 6 lacks coordinates and row 7 has an invalid postcode. */
const BRANCH_FILE = [
  'Unsere Filialen',
  '',
  'Name;Straße;PLZ;Ort;Breitengrad;Längengrad',
  'Lend;Lendplatz 14;8020;Graz;47,0745;15,4302',
  'Süßeck;Herrengasse 3;8010;Graz;47,07;15,44',
  'Linz;Landstraße 17;4020;Linz;;',
  'Wien;Graben 1;101;Wien;48,2;16,37',
].join('\r\n');

async function selectFile(page: Page, content: string | Buffer): Promise<void> {
  await page.locator('input[type=file]').setInputFiles({
    name: 'import.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function openBranchImport(page: Page): Promise<string> {
  const offer = await createOffer();
  await openAsEditor(page, `/import?kind=branches&offerId=${offer.id}`);
  return offer.id;
}

async function readBranchNames(offerId: string): Promise<string[]> {
  const editor = await getEditor();
  const {branches} = await editor.call('getOffer', {offerId});
  return branches.map(({name}) => name);
}

test('reports each row as imported, already there or rejected', async ({
  page,
}) => {
  await openBranchImport(page);

  await selectFile(page, BRANCH_FILE);
  await clickButton(page, 'Import 2 rows');

  await expect(page.getByRole('group')).toHaveText([
    'Imported1',
    'Already there1',
    'Rejected2',
  ]);
  await expect(page.getByRole('row', {name: /^7 /})).toContainText(
    'A postcode has 4 digits.',
  );
});

test('imports a branch whose coordinates were filled in at the preview', async ({
  page,
}) => {
  const offerId = await openBranchImport(page);

  await selectFile(page, BRANCH_FILE);
  await page
    .getByLabel('Coordinates for row 6')
    .pressSequentially('48.3, 14.29');
  await clickButton(page, 'Import 3 rows');
  await waitForText(page, 'Import finished');

  expect(await readBranchNames(offerId)).toEqual(['Lend', 'Süßeck', 'Linz']);
});

test('imports an Excel workbook', async ({page}) => {
  const offerId = await openBranchImport(page);

  await page
    .locator('input[type=file]')
    .setInputFiles('__tests__/backoffice/imports/fixtures/workbook.xlsx');
  await clickButton(page, 'Import one row');
  await waitForText(page, 'Import finished');

  expect(await readBranchNames(offerId)).toEqual(['Lend', 'Süßeck']);
});

test('adds nothing twice when it resumes after a lost response', async ({
  page,
}) => {
  const offerId = await openBranchImport(page);
  await failNextCall(page, 'importContent', 'a lost response');

  await selectFile(page, BRANCH_FILE);
  await clickButton(page, 'Import 2 rows');
  await clickButton(page, 'Resume import');
  await waitForText(page, 'Import finished');

  expect(await readBranchNames(offerId)).toEqual(['Lend', 'Süßeck']);
});

for (const [buttonName, contentState] of [
  ['As drafts', 'draft'],
  ['Publish now', 'live'],
] as const) {
  test(`imports the filled-in template with "${buttonName}"`, async ({
    page,
  }) => {
    const name = createUniqueText('Programme');
    const editor = await getEditor();
    await openAsEditor(page, '/import?kind=programmes');
    const download = page.waitForEvent('download');
    await clickButton(page, 'Template');
    const template = await readFile(await (await download).path(), 'utf8');

    await selectFile(page, template.replace('Computer Science', name));
    await clickButton(page, buttonName);
    await clickButton(page, 'Import one row');
    await waitForText(page, 'Import finished');

    const {items} = await editor.call('listContentRecords', {
      collectionName: 'programmes',
      filters: [{field: 'name', value: name}],
    });
    expect(items).toMatchObject([{name, contentState}]);
    await saveContent('programmes', {
      ...(items[0] as ContentListItem<'programmes'>),
      isArchived: true,
    });
  });
}

test('says how to save a file that is not UTF-8', async ({page}) => {
  await openAsEditor(page, '/import');

  await selectFile(page, Buffer.from(BRANCH_FILE, 'latin1'));

  await expect(page.getByRole('alert')).toContainText(
    '“Save As”, then “CSV UTF-8”',
  );
});

test('has no serious accessibility violation', async ({page}) => {
  await openBranchImport(page);
  await waitForText(page, 'Drop your file here');
  expect(await findSeriousViolations(page)).toEqual([]);

  await selectFile(page, BRANCH_FILE);
  await waitForText(page, 'Rows in the file');
  expect(await findSeriousViolations(page)).toEqual([]);
});
