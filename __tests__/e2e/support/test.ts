import {test as baseTest} from '@playwright/test';
import {archiveCreatedContent} from '../../support/emulatorBackend';

export {expect} from '@playwright/test';

/** After each test, closes the extra contexts that it opened and archives the content that it created. */
export const test = baseTest.extend<{cleanup: undefined}>({
  cleanup: [
    async ({browser}, runTest) => {
      await runTest(undefined);
      await Promise.all(browser.contexts().map(context => context.close()));
      await archiveCreatedContent();
    },
    {auto: true},
  ],
});
