import {randomInt} from 'node:crypto';
import type {Page} from '@playwright/test';
import {createAccount, emulatorClient} from '../../support/emulatorBackend';
import {findSeriousViolations} from '../support/accessibility';
import {failNextCall} from '../support/callableFaults';
import {waitForMail} from '../support/inbox';
import {expect, test} from '../support/test';
import {BACKOFFICE_URL} from '../support/urls';
import {clickButton, getField, waitForText} from './contentPages';

async function signInWithPassword(
  page: Page,
  {email, password}: {email: string; password: string},
): Promise<void> {
  await getField(page, 'Email address').fill(email);
  await getField(page, 'Password').fill(password);
  await clickButton(page, 'Continue');
}

async function signInWithCode(page: Page, inboxAddress: string): Promise<void> {
  await clickButton(page, 'Send code');
  const {text} = await waitForMail(inboxAddress);
  await getField(page, 'Code').fill(/\b\d{6}\b/.exec(text)?.[0] ?? '');
  await clickButton(page, 'Continue');
}

test.beforeEach(async ({page}) => {
  await page.goto(`${BACKOFFICE_URL}/#/delete-account`);
});

test('deletes an account after a sign-in with a mailed code', async ({
  page,
}) => {
  const {email, password} = await createAccount();

  await clickButton(page, 'Email');
  await getField(page, 'Email address').fill(email);
  await signInWithCode(page, email);
  await clickButton(page, 'Delete account for good');
  await waitForText(page, 'Your account is deleted');

  await expect(emulatorClient.signIn(email, password)).rejects.toThrow(
    'EMAIL_NOT_FOUND',
  );
});

test('signs in with a code sent to a phone', async ({page}) => {
  const subscriberNumber = randomInt(1_000_000, 10_000_000);

  await clickButton(page, 'SMS');
  await getField(page, 'Mobile number').fill(`0664 ${subscriberNumber}`);
  await signInWithCode(page, `43664${subscriberNumber}@sms.zuckerl.test`);

  await expect(page.getByText(`+43664${subscriberNumber}`)).toBeVisible();
});

test('keeps the account when the confirmation is cancelled', async ({page}) => {
  const account = await createAccount();

  await signInWithPassword(page, account);
  await clickButton(page, 'Cancel');

  await expect(getField(page, 'Password')).toBeEmpty();
  expect(
    await emulatorClient.signIn(account.email, account.password),
  ).toMatchObject({userId: account.userId});
});

test('refuses a wrong password', async ({page}) => {
  const {email} = await createAccount();

  await signInWithPassword(page, {email, password: 'wrong-password'});

  await expect(page.getByRole('alert')).toHaveText(
    'The email address or password is wrong.',
  );
});

test('confirms the deletion on a retry after a lost response', async ({
  page,
}) => {
  await signInWithPassword(page, await createAccount());
  await failNextCall(page, 'deleteAccount', 'a lost response');

  await clickButton(page, 'Delete account for good');
  await waitForText(page, 'The server cannot be reached.');
  await clickButton(page, 'Delete account for good');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
});

test('has no serious accessibility violation', async ({page}) => {
  await waitForText(page, 'This is deleted for good');

  expect(await findSeriousViolations(page)).toEqual([]);
});
