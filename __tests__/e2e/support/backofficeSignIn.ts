import {expect, type ConsoleMessage, type Page} from '@playwright/test';
import {BACKOFFICE_URL} from './urls';

/** React logs the error behind the crash page. Failed requests are omitted, because tests inject them. */
function printConsoleError(message: ConsoleMessage): void {
  const text = message.text();
  if (
    message.type() === 'error' &&
    !text.startsWith('Failed to load resource')
  ) {
    console.error(`back office console: ${text}`);
  }
}

export async function signInToBackoffice(
  page: Page,
  {email, password}: {email: string; password: string},
): Promise<void> {
  const passwordInput = page.getByLabel(/^Password/);
  page.on('console', printConsoleError);
  await page.goto(BACKOFFICE_URL);
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await passwordInput.fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
  await expect(passwordInput).toBeHidden();
}
