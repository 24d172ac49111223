import '@/shared/styles/unistyles';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanup, configure} from '@testing-library/react-native';
import {AppState, DeviceEventEmitter, Linking} from 'react-native';
import {disableKeepAlive} from './disableKeepAlive';
import {archiveCreatedContent} from './emulatorBackend';
import {simulateLayoutEvents} from './standIns/layoutEvents';
import {cancelPendingTimeouts, trackTimeouts} from './standIns/pendingTimeouts';

// The libraries' own Jest mocks. The app's modules are never mocked.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual('./standIns/bottomSheet').bottomSheetMock,
);
// jest-expo's mock of the native module returns only zeros.
jest.mock('expo-crypto', () => ({
  getRandomBytes: jest.requireActual('node:crypto').randomBytes,
}));

// React captures a stack for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

configure({asyncUtilTimeout: 60_000});
disableKeepAlive();
simulateLayoutEvents();
trackTimeouts();

beforeEach(async () => {
  // Real responses and timers update the app outside of act(), as on a phone.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) =>
      DeviceEventEmitter.addListener('appStateChange', listener),
    );
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(type, listener),
    );
  await AsyncStorage.clear();
});

afterEach(async () => {
  cleanup();
  cancelPendingTimeouts();
  await archiveCreatedContent();
});
