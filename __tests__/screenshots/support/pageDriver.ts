import path from 'node:path';
import {expect, test, type Page, type Request} from '@playwright/test';
import {simulateBackend, type BackendBehavior} from './backendBehaviors';
import type {Display, Displays} from './displays';
import {waitForRendering} from './waitForRendering';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

type Role = Parameters<Page['getByRole']>[0];

export interface PageDriver {
  page: Page;
  /** Presses the first control whose accessible name contains `name`. */
  pressControl: (name: string | RegExp, role?: Role) => Promise<void>;
  typeText: (label: string, text: string) => Promise<void>;
  waitForText: (text: string) => Promise<void>;
  scrollDown: (distance?: number) => Promise<void>;
  setDisplay: (display: Display) => Promise<void>;
  /** Saves the current state on each display, in light and dark. */
  captureState: (stateName: string, displays?: Displays) => Promise<void>;
  /** Like `captureState`, but leaves the mouse where it is. */
  captureGesture: (stateName: string) => Promise<void>;
}

interface DriverOptions {
  displays: Displays;
  backend?: BackendBehavior;
}

function trackPendingCalls(page: Page): Set<Request> {
  const pendingCalls = new Set<Request>();
  page.on('request', request => {
    if (request.method() === 'POST') {
      pendingCalls.add(request);
    }
  });
  page.on('requestfinished', request => pendingCalls.delete(request));
  page.on('requestfailed', request => pendingCalls.delete(request));
  return pendingCalls;
}

/** The captures of `app/offers.capture.ts` go to `screenshots/app/offers`. */
function getCapturePath(stateName: string, variantName: string): string {
  const {file, project} = test.info();
  return path.join(
    OUTPUT_DIRECTORY,
    path.relative(project.testDir, file).replace('.capture.ts', ''),
    `${stateName}.${project.name}.${variantName}.png`,
  );
}

/** Call this before the first navigation of `page`. */
export async function createPageDriver(
  page: Page,
  {displays, backend}: DriverOptions,
): Promise<PageDriver> {
  const pendingCalls = trackPendingCalls(page);
  const colorSchemes: ('light' | 'dark')[] = ['light', 'dark'];
  const session = await page.context().newCDPSession(page);

  async function setDisplay(display: Display): Promise<void> {
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: display.safeAreaInsets,
    });
    await page.setViewportSize(display.viewport);
    await waitForRendering(page);
  }

  async function isLoading(): Promise<boolean> {
    const loadingIndicators = page.locator(
      '[role=progressbar]:not([aria-valuenow]):visible',
    );
    return pendingCalls.size > 0 || (await loadingIndicators.count()) > 0;
  }

  async function waitUntilIdle(): Promise<void> {
    await waitForRendering(page);
    while (backend !== 'loading' && (await isLoading())) {
      await expect.poll(isLoading).toBe(false);
      await waitForRendering(page);
    }
  }

  async function saveScreenshots(
    stateName: string,
    targetDisplays = displays,
  ): Promise<void> {
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({colorScheme});
      for (const display of targetDisplays) {
        await setDisplay(display);
        await waitUntilIdle();
        await page.screenshot({
          path: getCapturePath(
            stateName,
            `${display.viewport.width}.${colorScheme}`,
          ),
          animations: 'disabled',
        });
      }
    }
    await setDisplay(targetDisplays[0]);
    // A theme change renders everything again, so the next state starts with the current theme.
    colorSchemes.reverse();
  }

  await setDisplay(displays[0]);
  if (backend) {
    await simulateBackend(page, backend);
  }
  return {
    page,
    setDisplay,
    captureGesture: saveScreenshots,
    async captureState(stateName, targetDisplays) {
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      await saveScreenshots(stateName, targetDisplays);
    },
    pressControl: (name, role = 'button') =>
      page.getByRole(role, {name}).first().click(),
    typeText: (label, text) =>
      page
        .getByLabel(label)
        .and(page.locator('input, textarea'))
        .first()
        .fill(text),
    waitForText: text =>
      page.getByText(text).filter({visible: true}).first().waitFor(),
    async scrollDown(distance = 10_000) {
      const {width, height} = displays[0].viewport;
      await waitUntilIdle();
      await page.mouse.move(width / 2, height / 2);
      await page.mouse.wheel(0, distance);
    },
  };
}
