import type {Page} from '@playwright/test';
import {buildPartner} from '../../support/builders';
import {
  createAccount,
  getEditor,
  saveContent,
} from '../../support/emulatorBackend';
import {expect, test} from '../support/test';
import {BACKOFFICE_URL} from '../support/urls';
import {clickButton, getField, openAsEditor} from './contentPages';

async function submitCredentials(
  page: Page,
  {email, password}: {email: string; password: string},
): Promise<void> {
  await getField(page, 'Email address').fill(email);
  await getField(page, 'Password').fill(password);
  await clickButton(page, 'Sign in');
}

test('opens the requested page after sign-in', async ({page}) => {
  await page.goto(`${BACKOFFICE_URL}/#/jobs/create`);

  await submitCredentials(page, await getEditor());

  await expect(page.getByRole('heading', {level: 1})).toHaveText('New job');
});

test('reports a wrong password', async ({page}) => {
  const {email} = await getEditor();
  await page.goto(BACKOFFICE_URL);

  await submitCredentials(page, {email, password: 'wrong-password'});

  await expect(page.getByRole('alert')).toHaveText(
    'The email address or password is wrong.',
  );
});

test('tells an account without a role that it has no access', async ({
  page,
}) => {
  await page.goto(BACKOFFICE_URL);

  await submitCredentials(page, await createAccount());

  await expect(page.getByRole('alert')).toContainText(
    'no editor or partner access',
  );
});

test('returns to sign-in with the reason when the role is revoked', async ({
  page,
}) => {
  const account = await createAccount({role: 'editor'});
  const otherEditor = await getEditor();
  await page.goto(`${BACKOFFICE_URL}/#/jobs/create`);
  await submitCredentials(page, account);
  await expect(getField(page, 'Employer')).toBeVisible();

  await otherEditor.call('setUserRole', {userId: account.userId, role: null});
  await page.getByRole('link', {name: 'Polls'}).click();

  await expect(getField(page, 'Password')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(
    'no editor or partner access',
  );
});

test('returns to sign-in with the reason when the account is deleted', async ({
  page,
}) => {
  const account = await createAccount({role: 'editor'});
  // The last editor's account cannot be deleted.
  await account.call('setUserRole', {
    userId: (await getEditor()).userId,
    role: 'editor',
  });
  await page.goto(`${BACKOFFICE_URL}/#/jobs/create`);
  await submitCredentials(page, account);
  await expect(getField(page, 'Employer')).toBeVisible();

  await account.call('deleteAccount', {});
  await page.getByRole('link', {name: 'Polls'}).click();

  await expect(getField(page, 'Password')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('You were signed out');
});

test('redirects a partner from the content pages to the scanner', async ({
  page,
}) => {
  const partner = await saveContent('partners', buildPartner());
  await page.goto(`${BACKOFFICE_URL}/#/offers`);

  await submitCredentials(
    page,
    await createAccount({role: 'partner', partnerId: partner.id}),
  );

  await expect(page).toHaveURL(/#\/scanner$/);
});

test('requires a new sign-in after sign-out', async ({page}) => {
  await openAsEditor(page, '/jobs');
  await page.getByRole('link', {name: 'Sign out'}).click();
  await expect(getField(page, 'Password')).toBeVisible();

  await page.goto(`${BACKOFFICE_URL}/#/offers`);

  await expect(page).toHaveURL(/#\/login$/);
});

test('confirms a password reset request', async ({page}) => {
  const {email} = await createAccount();
  await page.goto(BACKOFFICE_URL);
  await getField(page, 'Email address').fill(email);

  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send link');

  await expect(page.getByRole('alert')).toContainText('the link is on its way');
});
