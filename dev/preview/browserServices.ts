import {TextInput} from 'react-native';
import type {DeviceServices} from '@/native/deviceServices';
import {passkeyGateway} from '@/native/passkeyGateway';
import type {Unsubscribe} from '@/shared/services/subscription';
import {createFakeReminderScheduler} from '../standIns/fakeReminderScheduler';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {BrowserMapCanvas} from './BrowserMapCanvas';
import {
  createBrowserPermission,
  openPermissionSettings,
} from './browserPermission';
import {showBrowserSnackbar} from './browserSnackbar';

/** Südtiroler Platz in Graz, among the demo offers. */
const PREVIEW_COORDINATES = {lat: 47.0709, lng: 15.4332};

function onConnectivityChange(
  listener: (isConnected: boolean) => void,
): Unsubscribe {
  const controller = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  window.addEventListener('online', reportState, {signal: controller.signal});
  window.addEventListener('offline', reportState, {signal: controller.signal});
  reportState();
  return () => controller.abort();
}

/** Stand-ins for what a browser lacks. What would leave the app is shown as a snackbar. */
export function createBrowserServices(): Omit<DeviceServices, 'pushGateway'> {
  return {
    passkeyGateway,
    reminderScheduler: createFakeReminderScheduler(),
    notificationPermission: createBrowserPermission('notifications'),
    locationPermission: createBrowserPermission('location'),
    getCoordinates: async () => PREVIEW_COORDINATES,
    onConnectivityChange,
    getDeviceLanguage: () =>
      navigator.language.startsWith('en') ? 'en' : 'de',
    setSystemAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    showSnackbar: showBrowserSnackbar,
    requestConfirmation: async ({title, message}) =>
      window.confirm(`${title}\n\n${message}`),
    copyText: text => void navigator.clipboard.writeText(text),
    shareText: async text =>
      showBrowserSnackbar(`Share sheet: ${text.slice(0, 200)}`),
    openBrowser: async url => showBrowserSnackbar(`In-app browser: ${url}`),
    openDirections: async ({name, lat, lng}) =>
      showBrowserSnackbar(`Maps app: ${name} (${lat}, ${lng})`),
    openSystemSettings: openPermissionSettings,
    keepScreenBright: () => () => undefined,
    playSuccessHaptics: () => undefined,
    MapCanvas: BrowserMapCanvas,
    DateTimePicker: BrowserDateTimePicker,
    SheetTextInput: TextInput,
  };
}
