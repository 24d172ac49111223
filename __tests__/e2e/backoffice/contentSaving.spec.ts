import {buildCareerTip, createUniqueText} from '../../support/builders';
import {getEditor, saveContent} from '../../support/emulatorBackend';
import {expect, test} from '../support/test';
import {
  clickButton,
  getField,
  openAsEditor,
  readOpenRecord,
  waitForText,
} from './contentPages';

test.describe('with an unsaved title', () => {
  test.beforeEach(async ({page}) => {
    const tip = await saveContent('careerTips', buildCareerTip());
    await openAsEditor(page, `/careerTips/${tip.id}`);
    await getField(page, 'Title').fill('Local title');
    await waitForText(page, 'Unsaved changes');
  });

  test('keeps the form when the editor declines to leave', async ({page}) => {
    await page.getByRole('link', {name: 'Jobs'}).click();
    await clickButton(page, 'Keep editing');

    await expect(getField(page, 'Title')).toHaveValue('Local title');
  });

  test('leaves when the editor discards the changes', async ({page}) => {
    await page.getByRole('link', {name: 'Jobs'}).click();
    await clickButton(page, 'Discard');

    await expect(page.getByRole('heading', {level: 1})).toHaveText('Jobs');
  });

  test('keeps the form when the language changes', async ({page}) => {
    await page.getByRole('button', {name: 'Auf Deutsch umstellen'}).click();

    await expect(getField(page, 'Titel')).toHaveValue('Local title');
  });

  test('warns before signing out', async ({page}) => {
    await page.getByRole('link', {name: 'Sign out'}).click();

    await expect(page.getByRole('dialog')).toContainText(
      'Discard your changes?',
    );
  });

  test('warns before the tab closes', async ({page}) => {
    // Chromium shows the warning only after a user gesture on the page.
    await getField(page, 'Title').click();
    const dialogPromise = page.waitForEvent('dialog');

    await page.close({runBeforeUnload: true});

    expect((await dialogPromise).type()).toBe('beforeunload');
  });

  test("merges another editor's change to a different field", async ({
    page,
  }) => {
    await saveContent('careerTips', {
      ...(await readOpenRecord(page, 'careerTips')),
      body: 'Remote body',
    });

    await clickButton(page, 'Save');
    await clickButton(page, 'Merge changes');
    await clickButton(page, 'Save');
    await waitForText(page, 'Everything is saved');

    expect(await readOpenRecord(page, 'careerTips')).toMatchObject({
      title: 'Local title',
      body: 'Remote body',
    });
  });

  test('lets the editor choose the saved version of a conflicting field', async ({
    page,
  }) => {
    await saveContent('careerTips', {
      ...(await readOpenRecord(page, 'careerTips')),
      title: 'Remote title',
    });

    await clickButton(page, 'Save');
    await page.getByRole('radio', {name: 'Remote title'}).check();
    await clickButton(page, 'Merge changes');

    await expect(getField(page, 'Title')).toHaveValue('Remote title');
  });

  test('keeps the form when the editor cancels a conflict', async ({page}) => {
    await saveContent('careerTips', {
      ...(await readOpenRecord(page, 'careerTips')),
      title: 'Remote title',
    });

    await clickButton(page, 'Save');
    await clickButton(page, 'Cancel');

    await expect(getField(page, 'Title')).toHaveValue('Local title');
  });

  test('keeps the form when the server is unreachable', async ({page}) => {
    await page.route('**/saveContent', route => route.abort());

    await clickButton(page, 'Save');

    await expect(page.getByRole('alert')).toContainText(
      'The server cannot be reached',
    );
    await expect(getField(page, 'Title')).toHaveValue('Local title');
  });
});

test('creates one record when a save is retried after a lost response', async ({
  page,
}) => {
  const name = createUniqueText('Forno');
  await openAsEditor(page, '/partners/create');
  await page.route(
    '**/saveContent',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await getField(page, 'Name').fill(name);
  await clickButton(page, 'Create');
  await waitForText(page, 'The server cannot be reached');

  await clickButton(page, 'Create');
  await waitForText(page, 'Everything is saved');

  const editor = await getEditor();
  const {totalCount} = await editor.call('listContentRecords', {
    collectionName: 'partners',
    query: name,
  });
  expect(totalCount).toBe(1);
});
