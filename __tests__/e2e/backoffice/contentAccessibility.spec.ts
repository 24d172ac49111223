import type {Page} from '@playwright/test';
import {buildPoll} from '../../support/builders';
import {createOffer, saveContent} from '../../support/emulatorBackend';
import {findSeriousViolations} from '../support/accessibility';
import {expect, test} from '../support/test';
import {BACKOFFICE_URL} from '../support/urls';
import {clickButton, openAsEditor, waitForText} from './contentPages';

/** axe would measure the contrast of intermediate colours. */
async function waitForTransitions(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(animation => animation.playState !== 'running'),
  );
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`has no serious accessibility violation in the ${colorScheme} theme`, () => {
    test.use({colorScheme});

    test('on the sign-in page', async ({page}) => {
      await page.goto(BACKOFFICE_URL);
      await waitForText(page, 'Forgot your password?');

      expect(await findSeriousViolations(page)).toEqual([]);
    });

    test('on a list', async ({page}) => {
      await createOffer();
      await openAsEditor(page, '/offers');
      await expect(page.getByRole('table', {name: 'Offers'})).toBeVisible();

      expect(await findSeriousViolations(page)).toEqual([]);
    });

    test('on a form with errors', async ({page}) => {
      await openAsEditor(page, '/offers/create');
      await clickButton(page, 'Publish');
      await waitForText(page, 'Not saved.');
      await waitForTransitions(page);

      expect(await findSeriousViolations(page)).toEqual([]);
    });

    test('on the form of a stored poll', async ({page}) => {
      const poll = await saveContent('polls', buildPoll());
      await openAsEditor(page, `/polls/${poll.id}`);
      await waitForText(page, 'No votes yet');

      expect(await findSeriousViolations(page)).toEqual([]);
    });

    test('in a dialog', async ({page}) => {
      await openAsEditor(page, '/offers/create');
      await clickButton(page, 'Add branch');
      await waitForText(page, 'Paste latitude and longitude');
      await waitForTransitions(page);

      expect(await findSeriousViolations(page)).toEqual([]);
    });
  });
}
