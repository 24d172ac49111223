import type {Locator, Page} from '@playwright/test';
import type {ContentCollectionName, ContentRecords} from '@zuckerl/contracts';
import {getEditor} from '../../support/emulatorBackend';
import {signInToBackoffice} from '../support/backofficeSignIn';
import {expect} from '../support/test';
import {BACKOFFICE_URL} from '../support/urls';

export async function openAsEditor(page: Page, path: string): Promise<void> {
  await signInToBackoffice(page, await getEditor());
  await page.goto(`${BACKOFFICE_URL}/#${path}`);
}

export function getField(container: Page | Locator, label: string): Locator {
  return container.getByLabel(label, {exact: true});
}

export async function clickButton(
  container: Page | Locator,
  name: string,
): Promise<void> {
  await container.getByRole('button', {name, exact: true}).click();
}

export async function selectOption(
  page: Page,
  label: string,
  optionName: string,
): Promise<void> {
  await page.getByRole('combobox', {name: label}).click();
  await page.getByRole('option', {name: optionName, exact: true}).click();
}

export async function waitForText(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text)).toBeVisible();
}

export async function addBranch(
  page: Page,
  coordinates: string,
): Promise<void> {
  await clickButton(page, 'Add branch');
  const dialog = page.getByRole('dialog');
  await getField(dialog, 'Name').fill('Zentrum');
  await getField(dialog, 'Street and number').fill('Hauptplatz 1');
  await getField(dialog, 'Postcode').fill('8010');
  await getField(dialog, 'City').fill('Graz');
  await getField(dialog, 'Coordinates').fill(coordinates);
  await clickButton(dialog, 'Apply');
}

/** Reads from the server the record whose form is open. */
export async function readOpenRecord<Name extends ContentCollectionName>(
  page: Page,
  collectionName: Name,
): Promise<ContentRecords[Name]> {
  await expect(page).not.toHaveURL(/\/create/);
  const recordId = page.url().split('/').at(-1) ?? '';
  const editor = await getEditor();
  return (await editor.call('getContentRecord', {
    collectionName,
    recordId,
  })) as ContentRecords[Name];
}

/** A JPEG of pseudo-random pixels, which compress worse than any photo. */
export async function createLargePhoto(
  page: Page,
): Promise<{name: string; mimeType: string; buffer: Buffer}> {
  const dataUrl = await page.evaluate(() => {
    const pixels = new ImageData(3600, 2400);
    let state = 1;
    for (let index = 0; index < pixels.data.length; index++) {
      state = Math.imul(state, 1664525) + 1013904223;
      pixels.data[index] = index % 4 === 3 ? 255 : state >>> 24;
    }
    const canvas = document.createElement('canvas');
    canvas.width = pixels.width;
    canvas.height = pixels.height;
    canvas.getContext('2d')?.putImageData(pixels, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.94);
  });
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64'),
  };
}
