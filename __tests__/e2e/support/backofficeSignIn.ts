import {expect, type Page} from '@playwright/test';
import {BACKOFFICE_URL} from './urls';

export async function signInToBackoffice(
  page: Page,
  {email, password}: {email: string; password: string},
): Promise<void> {
  const passwordInput = page.getByLabel(/^Password/);
  await page.goto(BACKOFFICE_URL);
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await passwordInput.fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
  await expect(passwordInput).toBeHidden();
}
