import type {Language} from '@zuckerl/contracts';
import {TEST_LOGINS} from '../../../dev/testLogins';
import {test} from '../../e2e/support/test';
import {BACKOFFICE_URL} from '../../e2e/support/urls';
import type {BackendBehavior} from './backendBehaviors';
import {DESKTOP_DISPLAYS, type Displays} from './displays';
import {createPageDriver, type PageDriver} from './pageDriver';

interface LaunchOptions {
  /** The editor's test login by default; null for a visitor. */
  login?: {email: string; password: string} | null;
  displays?: Displays;
  backend?: BackendBehavior;
}

interface BackofficeDriver extends PageDriver {
  openRoute: (route: string) => Promise<unknown>;
}

interface BackofficeFixtures {
  language: Language;
  openBackoffice: (
    route: string,
    options?: LaunchOptions,
  ) => Promise<BackofficeDriver>;
}

export const scenario = test.extend<BackofficeFixtures>({
  language: ({locale}, provideFixture) =>
    provideFixture(locale === 'de' ? 'de' : 'en'),
  openBackoffice: ({page}, provideFixture) =>
    provideFixture(async (initialRoute, options = {}) => {
      const {
        login = TEST_LOGINS.editor,
        displays = DESKTOP_DISPLAYS,
        backend,
      } = options;
      const openRoute = (route: string): Promise<unknown> =>
        page.goto(`${BACKOFFICE_URL}/#${route}`);

      await page.emulateMedia({reducedMotion: 'reduce'});
      await page.route(/\.invalid\//, route => route.abort());
      const driver = await createPageDriver(page, {displays, backend});
      if (login) {
        const passwordInput = page.locator('[name=password]');
        await openRoute('/login');
        await page.locator('[name=email]').fill(login.email);
        await passwordInput.fill(login.password);
        await passwordInput.press('Enter');
        await passwordInput.waitFor({state: 'hidden'});
      }
      await openRoute(initialRoute);
      return {...driver, openRoute};
    }),
});
