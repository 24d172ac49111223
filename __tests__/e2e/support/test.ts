import {test as baseTest} from '@playwright/test';
import {archiveCreatedContent} from '../../support/emulatorBackend';

export {expect} from '@playwright/test';

/** Archives the content that a test created once the test has ended. */
export const test = baseTest.extend<{contentCleanup: undefined}>({
  contentCleanup: [
    async ({}, runTest) => {
      await runTest(undefined);
      await archiveCreatedContent();
    },
    {auto: true},
  ],
});
