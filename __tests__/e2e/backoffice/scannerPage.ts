import type {Locator, Page} from '@playwright/test';
import type {Offer} from '@zuckerl/contracts';
import type {EmulatorAccount} from '../../../dev/emulators/emulatorClient';
import {createAccount} from '../../support/emulatorBackend';
import {signInToBackoffice} from '../support/backofficeSignIn';
import {clickButton} from './contentPages';

/** Signs in as a new staff member of the offer's partner. */
export async function openScanner(
  page: Page,
  {partnerId}: Offer,
): Promise<EmulatorAccount> {
  const partner = await createAccount({role: 'partner', partnerId});
  await signInToBackoffice(page, partner);
  return partner;
}

export async function issueCode(offer: Offer): Promise<string> {
  const customer = await createAccount();
  return (await customer.call('redeem', {offerId: offer.id})).code;
}

export async function typeCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Type the code').fill(code);
  await clickButton(page, 'Check');
}

export function getAnswer(page: Page, title: string): Locator {
  return page.getByRole('dialog', {name: title, exact: true});
}
