import type {Page} from '@playwright/test';
import type {Offer} from '@zuckerl/contracts';
import {createUniqueText} from '../../support/builders';
import {getField, openAsEditor} from './contentPages';

/** Fills in a push for `offer` and returns its title. */
export async function composePush(page: Page, offer: Offer): Promise<string> {
  const title = createUniqueText('Push');
  await openAsEditor(
    page,
    `/pushes/create?collectionName=offers&recordId=${offer.id}`,
  );
  await getField(page, 'Title').fill(title);
  await getField(page, 'Message').fill('This week only.');
  return title;
}
