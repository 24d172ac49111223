import path from 'node:path';
import {defineConfig} from '@playwright/test';
import rootConfig from '../../playwright.config';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

export default defineConfig({
  ...rootConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  fullyParallel: true,
  timeout: 600_000,
  globalSetup: './support/ensureDemoContent.ts',
  projects: ['de', 'en'].map(locale => ({name: locale, use: {locale}})),
  webServer: [rootConfig.webServer ?? []]
    .flat()
    .map(server => ({...server, cwd: ROOT_DIRECTORY})),
});
