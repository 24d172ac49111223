import type {Browser, Locator, Page} from '@playwright/test';
import type {CallableName} from '@zuckerl/contracts';
import type {EmulatorAccount} from '../../../dev/emulators/emulatorClient';
import {createAccount, emulatorClient} from '../../support/emulatorBackend';
import {openPreview} from '../support/preview';
import {expect, test} from '../support/test';
import {addVirtualAuthenticator} from '../support/virtualAuthenticator';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

/** Opens the account's passkey list in a browser with a virtual platform authenticator. */
async function openPasskeyList(
  browser: Browser,
  account: EmulatorAccount,
): Promise<Page> {
  const page = await openPreview(browser, {path: 'profile', account});
  await addVirtualAuthenticator(page);
  await getButton(page, 'Passkeys').click();
  return page;
}

async function registerAndSignOut(page: Page): Promise<void> {
  await getButton(page, 'Add a passkey').click();
  await expect(page.getByText('Not used yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
}

async function signInWithPasskey(page: Page): Promise<void> {
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Use a passkey').click();
}

async function dropResponses(page: Page, name: CallableName): Promise<void> {
  await page.route(`**/${name}`, async route => {
    await route.fetch();
    await route.abort();
  });
}

test('a registered passkey signs the user in', async ({browser}) => {
  const account = await createAccount();
  const page = await openPasskeyList(browser, account);
  await registerAndSignOut(page);

  await signInWithPasskey(page);

  await expect(page.getByText(account.email)).toBeVisible();
});

test('a replayed assertion is refused', async ({browser}) => {
  const page = await openPasskeyList(browser, await createAccount());
  await registerAndSignOut(page);
  const assertionRequest = page.waitForRequest('**/finishPasskeySignIn');
  await signInWithPasskey(page);
  await expect(getButton(page, 'Sign out')).toBeVisible();

  const replay = emulatorClient.guest.call(
    'finishPasskeySignIn',
    (await assertionRequest).postDataJSON().data,
  );

  await expect(replay).rejects.toMatchObject({reason: 'invalid-passkey'});
});

test('a removed passkey no longer signs in', async ({browser}) => {
  const page = await openPasskeyList(browser, await createAccount());
  await getButton(page, 'Add a passkey').click();
  await getButton(page, /Remove passkey/).click();
  await expect(page.getByText('Skip the password')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();

  await signInWithPasskey(page);

  await expect(page.getByText(/This passkey wasn’t accepted/)).toBeVisible();
});

test("the list shows the server's state after lost responses", async ({
  browser,
}) => {
  const page = await openPasskeyList(browser, await createAccount());
  await dropResponses(page, 'finishPasskeyRegistration');
  await dropResponses(page, 'removePasskey');

  await getButton(page, 'Add a passkey').click();
  await getButton(page, /Remove passkey/).click();

  await expect(page.getByText('Skip the password')).toBeVisible();
});
