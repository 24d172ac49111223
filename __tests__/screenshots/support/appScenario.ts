import {germanMessages} from '@/shared/i18n/de';
import {englishMessages} from '@/shared/i18n/en';
import type {Page} from '@playwright/test';
import {
  createPreviewPage,
  launchPreview,
  type PreviewOptions,
} from '../../e2e/support/preview';
import {test} from '../../e2e/support/test';
import type {BackendBehavior} from './backendBehaviors';
import {PHONE_DISPLAYS} from './displays';
import {createPageDriver, type PageDriver} from './pageDriver';

interface LaunchOptions extends PreviewOptions {
  backend?: BackendBehavior;
  beforeLaunch?: (page: Page) => Promise<unknown>;
}

interface AppDriver extends PageDriver {
  /** Opens the path of a deep link without restarting the app. */
  openPath: (path: string) => Promise<void>;
  /** Opens and closes the sheet on each display, because an open sheet does not follow a resize. */
  captureSheet: (
    stateName: string,
    openSheet: () => Promise<void>,
  ) => Promise<void>;
}

interface AppFixtures {
  /** The app's messages in the language of the running Playwright project. */
  messages: typeof englishMessages;
  openApp: (path: string, options?: LaunchOptions) => Promise<AppDriver>;
}

function openPath(page: Page, path: string): Promise<void> {
  return page.evaluate(url => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);
}

export const scenario = test.extend<AppFixtures>({
  messages: ({locale}, provideFixture) =>
    provideFixture(locale === 'de' ? germanMessages : englishMessages),
  openApp: ({browser, locale, messages}, provideFixture) =>
    provideFixture(async (path, {backend, beforeLaunch, ...options} = {}) => {
      const page = await createPreviewPage(browser, {
        locale,
        reducedMotion: 'reduce',
        locationPermission: 'granted',
        notificationPermission: 'granted',
        ...options,
      });
      const driver = await createPageDriver(page, {
        displays: PHONE_DISPLAYS,
        backend,
      });
      await beforeLaunch?.(page);
      await launchPreview(page, path);
      return {
        ...driver,
        openPath: nextPath => openPath(page, nextPath),
        async captureSheet(stateName, openSheet) {
          for (const display of PHONE_DISPLAYS) {
            await driver.setDisplay(display);
            await openSheet();
            await driver.captureState(stateName, [display]);
            await driver.pressControl(messages.common.close);
            await page.getByRole('dialog').waitFor({state: 'hidden'});
          }
          await driver.setDisplay(PHONE_DISPLAYS[0]);
        },
      };
    }),
});
