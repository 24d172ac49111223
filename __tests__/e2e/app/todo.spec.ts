import type {Locator} from '@playwright/test';
import {openPreview} from '../support/preview';
import {expect, test} from '../support/test';

const GRIP_POSITION = {x: 150, y: 10};

async function dragElement(
  element: Locator,
  {deltaX = 0, deltaY = 0},
): Promise<void> {
  const {mouse} = element.page();
  await element.hover({position: GRIP_POSITION});
  const {x, y} = await element.evaluate(node =>
    node.getBoundingClientRect().toJSON(),
  );
  await mouse.down();
  await mouse.move(x + GRIP_POSITION.x + deltaX, y + GRIP_POSITION.y + deltaY, {
    steps: 12,
  });
  await mouse.up();
}

test('adds, completes, deletes and restores a task', async ({browser}) => {
  const page = await openPreview(browser, {path: 'todo'});
  const checkbox = page.getByRole('checkbox', {name: 'Buy ticket'});

  await page.getByRole('button', {name: 'Add task'}).click();
  await page.getByLabel('Title').fill('Buy ticket');
  await page.getByRole('button', {name: 'Add date'}).click();
  await page.getByLabel('Due date', {exact: true}).fill('2098-06-01');
  await page.getByRole('button', {name: 'Due time'}).click();
  await page.getByLabel('Due time', {exact: true}).fill('10:00');
  await page.getByRole('switch', {name: 'Reminder'}).click();
  await page.getByRole('button', {name: 'Save task'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByLabel('Reminder at 09:45')).toBeVisible();

  await dragElement(page.getByText('Buy ticket'), {deltaX: 150});
  await expect(checkbox).toBeChecked();

  await dragElement(page.getByText('Buy ticket'), {deltaX: -150});
  await expect(page.getByText('Add your first task')).toBeVisible();

  await page.getByRole('button', {name: 'Undo'}).click();
  await expect(checkbox).toBeChecked();
});

test('keeps typed text when the user refuses to discard a swiped-away sheet', async ({
  browser,
}) => {
  const page = await openPreview(browser, {path: 'todo'});
  await page.getByRole('button', {name: 'Add task'}).click();
  await page.getByLabel('Title').fill('Buy ticket');
  page.removeAllListeners('dialog');

  await Promise.all([
    page.waitForEvent('dialog').then(dialog => dialog.dismiss()),
    dragElement(page.getByRole('heading', {name: 'New task'}), {deltaY: 400}),
  ]);

  await expect(page.getByLabel('Title')).toBeInViewport();
  await expect(page.getByLabel('Title')).toHaveValue('Buy ticket');
});
