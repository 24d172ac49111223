import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {createLaunchOptions} from './__tests__/e2e/support/chromium';
import {TEST_PORTS} from './__tests__/support/testPorts';
import {LOOPBACK_HOST} from './dev/environments';

const BUILD_DIRECTORY = path.join(__dirname, 'dev/.runtime/test');
const BACKOFFICE_DIRECTORY = path.join(BUILD_DIRECTORY, 'backoffice');
const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');

const serverOptions = {
  reuseExistingServer: true,
  timeout: 600_000,
  env: {
    EXPO_PUBLIC_DEV_ENVIRONMENT: 'test',
    EXPO_PUBLIC_DEV_HOST: LOOPBACK_HOST,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
};

/** `vite preview` serves any static directory, with index.html for unknown paths. */
function createServeCommand(
  projectDirectory: string,
  outputDirectory: string,
  port: number,
): string {
  return `npx vite preview ${projectDirectory} --outDir "${outputDirectory}" --host ${LOOPBACK_HOST} --port ${port} --strictPort`;
}

export default defineConfig({
  testDir: '__tests__/e2e',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {
    locale: 'en',
    timezoneId: 'Europe/Vienna',
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(),
  },
  webServer: [
    {
      ...serverOptions,
      name: 'stand-ins',
      port: TEST_PORTS.standIns,
      command: 'npx tsx dev/standInServer/startStandInServer.ts',
    },
    {
      ...serverOptions,
      name: 'back office',
      port: TEST_PORTS.backoffice,
      command: `npx vite build dev/backoffice --outDir "${BACKOFFICE_DIRECTORY}" --emptyOutDir && ${createServeCommand('dev/backoffice', BACKOFFICE_DIRECTORY, TEST_PORTS.backoffice)}`,
    },
    {
      ...serverOptions,
      name: 'app preview',
      port: TEST_PORTS.preview,
      command: `npx expo export --platform web --output-dir "${PREVIEW_DIRECTORY}" dev/preview && ${createServeCommand('dev/preview', PREVIEW_DIRECTORY, TEST_PORTS.preview)}`,
    },
  ],
});
