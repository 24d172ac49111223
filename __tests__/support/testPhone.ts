import {randomUUID} from 'node:crypto';
import type {Coordinates, Language} from '@zuckerl/contracts';
import {TextInput} from 'react-native';
import type {DeviceServices} from '@/native/deviceServices';
import type {
  ConfirmationRequest,
  SnackbarAction,
} from '@/shared/services/appServices';
import {createFakePushGateway} from '../../dev/standIns/fakePushGateway';
import {createFakeReminderScheduler} from '../../dev/standIns/fakeReminderScheduler';
import {createTestPermission} from './standIns/permission';
import {installPhoneNetwork} from './standIns/phoneNetwork';
import {TestDateTimePicker} from './standIns/TestDateTimePicker';
import {TestMapCanvas} from './standIns/TestMapCanvas';

export type TestPhone = ReturnType<typeof createTestPhone>;

/** Stand-ins for the phone's services that record their calls, and the phone's network. */
export function createTestPhone() {
  const network = installPhoneNetwork();
  const pushToken = `token-${randomUUID()}`;
  const restoreBrightness = jest.fn();
  const services = {
    pushGateway: createFakePushGateway(pushToken),
    reminderScheduler: createFakeReminderScheduler(),
    notificationPermission: createTestPermission(),
    locationPermission: createTestPermission(),
    passkeyGateway: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn<Promise<string | null>, [string]>(
        async () => null,
      ),
      getCredential: jest.fn<Promise<string | null>, [string]>(
        async () => null,
      ),
    },
    getCoordinates: jest.fn(async (): Promise<Coordinates | null> => ({
      lat: 47.07091,
      lng: 15.43324,
    })),
    onConnectivityChange: network.onConnectivityChange,
    getDeviceLanguage: jest.fn((): Language => 'en'),
    setSystemAppearance: jest.fn(),
    showSnackbar: jest.fn<undefined, [string, SnackbarAction?]>(),
    requestConfirmation: jest.fn<Promise<boolean>, [ConfirmationRequest]>(
      async () => true,
    ),
    copyText: jest.fn(),
    shareText: jest.fn<Promise<void>, [string]>(async () => undefined),
    openBrowser: jest.fn(async () => undefined),
    openDirections: jest.fn(async () => undefined),
    openSystemSettings: jest.fn(),
    keepScreenBright: jest.fn(() => restoreBrightness),
    playSuccessHaptics: jest.fn(),
    MapCanvas: TestMapCanvas,
    DateTimePicker: TestDateTimePicker,
    SheetTextInput: TextInput,
  } satisfies DeviceServices;
  return {...services, network, pushToken, restoreBrightness};
}
