import {
  expect,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type {Preferences} from '@/shared/preferences/preferencesSlice';
import type {PermissionStatus} from '@/shared/services/permissionGateway';
import type {EmulatorAccount} from '../../../dev/emulators/emulatorClient';
import {getPermissionStorageKey} from '../../../dev/preview/permissionStorageKey';
import {
  buildStoredPreferences,
  serializeSlice,
} from '../../support/storedState';
import {PREVIEW_URL} from './urls';

export interface PreviewOptions extends Pick<
  BrowserContextOptions,
  'viewport' | 'colorScheme' | 'locale' | 'deviceScaleFactor' | 'reducedMotion'
> {
  /** The account that is already signed in. */
  account?: EmulatorAccount;
  /** Null for a fresh install. */
  preferences?: Partial<Preferences> | null;
  locationPermission?: PermissionStatus;
  notificationPermission?: PermissionStatus;
  /** Further entries of the phone's storage. */
  storage?: Record<string, string>;
}

function buildStoredSession({
  userId,
  email,
  idToken,
  refreshToken,
}: EmulatorAccount): [string, string][] {
  const stsTokenManager = {
    accessToken: idToken,
    refreshToken,
    expirationTime: Date.now() + 3_000_000,
  };
  return [
    [
      'firebase:authUser:demo:[DEFAULT]',
      JSON.stringify({
        uid: userId,
        email,
        emailVerified: true,
        isAnonymous: false,
        stsTokenManager,
      }),
    ],
    [
      'zuckerl:session',
      serializeSlice({
        user: {userId, email, phoneNumber: null, isVerified: true},
      }),
    ],
  ];
}

/** A blank phone-sized page in its own context. It accepts system prompts and confirmations. */
export async function createPreviewPage(
  browser: Browser,
  {
    account,
    preferences = {},
    locationPermission = 'undetermined',
    notificationPermission = 'undetermined',
    storage = {},
    ...contextOptions
  }: PreviewOptions = {},
): Promise<Page> {
  const entries: [string, string][] = [
    [getPermissionStorageKey('location'), locationPermission],
    [getPermissionStorageKey('notifications'), notificationPermission],
    ...(preferences ? [buildStoredPreferences(preferences)] : []),
    ...(account ? buildStoredSession(account) : []),
    ...Object.entries(storage),
  ];
  const context = await browser.newContext({
    viewport: {width: 390, height: 844},
    locale: 'en',
    timezoneId: 'Europe/Vienna',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: PREVIEW_URL,
          localStorage: entries.map(([name, value]) => ({name, value})),
        },
      ],
    },
    ...contextOptions,
  });
  // Test content links to the reserved domain `invalid`; those requests fail without a DNS lookup.
  await context.route(/\.invalid\//, route => route.abort());
  // A development server must not reload the page in the middle of a test.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
  const page = await context.newPage();
  page.on('dialog', dialog => void dialog.accept());
  return page;
}

/** Starts the app at the path of a deep link, such as `offers/<id>`. */
export async function launchPreview(page: Page, path = ''): Promise<void> {
  await page.goto(`${PREVIEW_URL}/${path}`);
  await expect(
    page.getByRole('button').or(page.getByRole('tab')).first(),
  ).toBeVisible({timeout: 60_000});
}

export async function openPreview(
  browser: Browser,
  {path, ...options}: PreviewOptions & {path?: string} = {},
): Promise<Page> {
  const page = await createPreviewPage(browser, options);
  await launchPreview(page, path);
  return page;
}
