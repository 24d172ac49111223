import type {Page} from '@playwright/test';
import type {EmulatorAccount} from '../../../dev/emulators/emulatorClient';
import {
  buildPartner,
  createUniqueEmail,
  createUniqueText,
} from '../../support/builders';
import {
  createAccount,
  getEditor,
  saveContent,
} from '../../support/emulatorBackend';
import {findSeriousViolations} from '../support/accessibility';
import {signInToBackoffice} from '../support/backofficeSignIn';
import {waitForMail} from '../support/inbox';
import {expect, test} from '../support/test';
import {BACKOFFICE_URL} from '../support/urls';
import {clickButton, getField, openAsEditor, waitForText} from './contentPages';

async function openInvitationLink(page: Page, email: string): Promise<void> {
  const {text} = await waitForMail(email);
  await page.goto(/http\S+set-password\S+/.exec(text)?.[0] ?? '');
  await waitForText(page, `For ${email}`);
}

async function selectNewPartner(page: Page): Promise<string> {
  const {name} = await saveContent(
    'partners',
    buildPartner({name: createUniqueText('Forno')}),
  );
  await page.getByRole('combobox', {name: 'Partner'}).fill(name);
  await page.getByRole('option', {name}).click();
  return name;
}

/** The address sorts first, so that the editor is on the list's first page. */
async function createListedEditor(): Promise<EmulatorAccount> {
  const account = await createAccount({email: `0-${createUniqueEmail()}`});
  const editor = await getEditor();
  await editor.call('setUserRole', {userId: account.userId, role: 'editor'});
  return account;
}

test('lets an invited partner set a password and sign in to the scanner', async ({
  page,
  browser,
}) => {
  const credentials = {email: createUniqueEmail(), password: 'a new password'};
  const inviteePage = await browser.newPage();
  await openAsEditor(page, '/staff');

  await clickButton(page, 'Invite');
  await getField(page, 'Email address').fill(credentials.email);
  const partnerName = await selectNewPartner(page);
  await clickButton(page, 'Send invitation');
  await openInvitationLink(inviteePage, credentials.email);
  await getField(inviteePage, 'New password').fill(credentials.password);
  await getField(inviteePage, 'Repeat password').fill(credentials.password);
  await clickButton(inviteePage, 'Save password');
  await waitForText(inviteePage, 'Your password is saved.');
  await signInToBackoffice(inviteePage, credentials);

  await expect(
    inviteePage.getByRole('heading', {name: partnerName}),
  ).toBeVisible();
});

test('explains an invitation link that is no longer valid', async ({page}) => {
  await page.goto(`${BACKOFFICE_URL}/#/set-password?oobCode=expired`);

  await expect(page.getByRole('alert')).toContainText(
    'This link has expired or was already used.',
  );
});

test('refuses to invite an account whose address is not verified', async ({
  page,
}) => {
  const {email} = await createAccount({emailVerified: false});
  await openAsEditor(page, '/staff');

  await clickButton(page, 'Invite');
  await getField(page, 'Email address').fill(email);
  await clickButton(page, 'Editor');
  await clickButton(page, 'Send invitation');

  await expect(page.getByRole('alert')).toContainText('is not verified');
});

test('changes an editor into a partner', async ({page}) => {
  const account = await createListedEditor();
  await openAsEditor(page, '/staff');

  await clickButton(page, `Actions for ${account.email}`);
  await page.getByRole('menuitem', {name: 'Change role'}).click();
  await clickButton(page, 'Partner');
  const partnerName = await selectNewPartner(page);
  await clickButton(page, 'Save');
  await waitForText(page, 'Role changed.');

  expect(await account.call('getStaffIdentity', {})).toMatchObject({
    role: 'partner',
    partnerName,
  });
});

test('revokes access', async ({page}) => {
  const account = await createListedEditor();
  await openAsEditor(page, '/staff');

  await clickButton(page, `Actions for ${account.email}`);
  await page.getByRole('menuitem', {name: 'Revoke access'}).click();
  await clickButton(page, 'Revoke access');
  await waitForText(page, 'Access revoked.');

  await expect(page.getByText(account.email)).toBeHidden();
  expect(await account.call('getStaffIdentity', {})).toBeNull();
});

test('has no serious accessibility violation in the staff list', async ({
  page,
}) => {
  const {email} = await createListedEditor();
  await openAsEditor(page, '/staff');
  await waitForText(page, email);

  expect(await findSeriousViolations(page)).toEqual([]);
});

test('has no serious accessibility violation in the password form', async ({
  page,
}) => {
  const editor = await getEditor();
  const {email} = await editor.call('inviteStaff', {
    email: createUniqueEmail(),
    role: 'editor',
  });
  await openInvitationLink(page, email);

  expect(await findSeriousViolations(page)).toEqual([]);
});
