import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Replaces Playwright's own list, because Chromium reads only the last --disable-features. */
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // The address bar's popups cost a renderer process for each browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
];

/** Keeps Chromium from contacting any server by itself. */
const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
  `--disable-features=${DISABLED_FEATURES.join()}`,
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `none of ${EXECUTABLE_NAMES.join(', ')} is on PATH; install Chromium or set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}

export function createLaunchOptions(extraArguments: string[] = []): {
  executablePath: string;
  args: string[];
} {
  return {
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
  };
}
