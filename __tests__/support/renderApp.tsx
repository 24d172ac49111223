import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type {CallableName} from '@zuckerl/contracts';
import {deleteApp, getApps} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {DeviceEventEmitter, Linking, type AppStateStatus} from 'react-native';
import {App} from '@/App';
import type {Preferences} from '@/shared/preferences/preferencesSlice';
import type {AppServices} from '@/shared/services/appServices';
import type {AuthGateway} from '@/shared/services/authGateway';
import {QUERY_CACHE_STORAGE_KEY} from '@/store/queryCache';
import type {EmulatorAccount} from '../../dev/emulators/emulatorClient';
import {createEmulatorServices} from '../../dev/emulators/emulatorServices';
import {operatorLinks} from '../../dev/standIns/operatorLinks';
import {cancelPendingTimeouts} from './standIns/pendingTimeouts';
import {PHONE_HOST} from './standIns/phoneNetwork';
import {buildStoredPreferences, serializeSlice} from './storedState';
import {createTestPhone, type TestPhone} from './testPhone';
import {TEST_PORTS} from './testPorts';

export type RunningApp = TestPhone & {authGateway: AuthGateway};

interface LaunchOptions {
  /** The path of the deep link that starts the app, such as `offers/<id>`. */
  path?: string;
  /** The account that is already signed in. */
  account?: EmulatorAccount;
}

interface RenderAppOptions extends LaunchOptions {
  phone?: TestPhone;
  /** Null for a fresh install. */
  preferences?: Partial<Preferences> | null;
}

/** The services for one launch of the app on `phone`. */
export async function prepareLaunch(
  phone: TestPhone,
  {path, account}: LaunchOptions,
): Promise<AppServices> {
  await Promise.all(getApps().map(deleteApp));
  const firebaseServices = createEmulatorServices(
    {host: PHONE_HOST, ports: TEST_PORTS},
    getReactNativePersistence(AsyncStorage),
  );
  if (account) {
    const {userId, email, password} = account;
    await firebaseServices.authGateway.signInWithPassword(email, password);
    await AsyncStorage.setItem(
      'zuckerl:session',
      serializeSlice({
        user: {userId, email, phoneNumber: null, isVerified: true},
      }),
    );
  }
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path === undefined ? null : `zuckerl://${path}`);
  return {...phone, ...firebaseServices, operatorLinks};
}

async function launchApp(
  phone: TestPhone,
  options: LaunchOptions,
): Promise<RunningApp> {
  const services = await prepareLaunch(phone, options);
  render(<App services={services} />);
  await screen.findAllByRole(/^(button|tab)$/);
  return {...phone, authGateway: services.authGateway};
}

/** Renders the whole app against the emulators: by default for a guest in Graz, in English. */
export async function renderApp({
  phone = createTestPhone(),
  preferences = {},
  ...launchOptions
}: RenderAppOptions = {}): Promise<RunningApp> {
  if (preferences) {
    await AsyncStorage.setItem(...buildStoredPreferences(preferences));
  }
  return launchApp(phone, launchOptions);
}

/** Kills the app and starts it again with what it has stored. */
export function restartApp(
  phone: TestPhone,
  path?: string,
): Promise<RunningApp> {
  screen.unmount();
  cancelPendingTimeouts();
  return launchApp(phone, {path});
}

/** The query cache is stored at most once a second. */
export async function waitUntilCached(text: string): Promise<void> {
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).toContain(text),
  );
}

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, {name, disabled: false});
  await act(async () => fireEvent.press(control));
}

export async function typeText(
  label: string | RegExp,
  text: string,
): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  await act(async () => DeviceEventEmitter.emit('appStateChange', state));
}

export async function setConnected(
  phone: TestPhone,
  isConnected: boolean,
): Promise<void> {
  await act(async () => phone.network.setConnected(isConnected));
}

export function listRequests(
  phone: TestPhone,
  name: CallableName,
): Record<string, unknown>[] {
  return phone.network.calls
    .filter(call => call.name === name)
    .map(call => call.request);
}
