import {setImmediate as flushPromises} from 'node:timers/promises';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {DeviceEventEmitter, Platform} from 'react-native';
import {keepScreenBright} from '@/native/screenBrightness';

const USER_BRIGHTNESS = 0.4;
/** iOS gets the user's value back; Android removes the override of the app's window. */
const RESTORED_BRIGHTNESS = Platform.OS === 'ios' ? USER_BRIGHTNESS : 'system';

let mockBrightness: number | 'system';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockBrightness,
  async setBrightnessAsync(brightness: number) {
    mockBrightness = brightness;
  },
  async restoreSystemBrightnessAsync() {
    mockBrightness = 'system';
  },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

async function getSettledBrightness(): Promise<number | 'system'> {
  await flushPromises();
  return mockBrightness;
}

describe('keepScreenBright', () => {
  let releaseScreen: () => void;

  beforeEach(async () => {
    jest.clearAllMocks();
    mockBrightness = USER_BRIGHTNESS;
    releaseScreen = keepScreenBright();
    await flushPromises();
  });

  afterEach(async () => {
    releaseScreen();
    await flushPromises();
  });

  it('sets the full brightness', async () => {
    expect(await getSettledBrightness()).toBe(1);
  });

  it('restores the brightness on release', async () => {
    releaseScreen();

    expect(await getSettledBrightness()).toBe(RESTORED_BRIGHTNESS);
  });

  it('releases the keep-awake tag that it activated', async () => {
    releaseScreen();
    await flushPromises();

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('screenBrightness');
    expect(deactivateKeepAwake).toHaveBeenCalledWith('screenBrightness');
  });

  it.each(['inactive', 'background'])(
    'restores the brightness in the app state %s',
    async state => {
      DeviceEventEmitter.emit('appStateChange', state);

      expect(await getSettledBrightness()).toBe(RESTORED_BRIGHTNESS);
    },
  );

  it('sets the full brightness again in the foreground', async () => {
    DeviceEventEmitter.emit('appStateChange', 'background');
    DeviceEventEmitter.emit('appStateChange', 'active');

    expect(await getSettledBrightness()).toBe(1);
  });

  it('ignores the foreground after the release', async () => {
    releaseScreen();
    DeviceEventEmitter.emit('appStateChange', 'active');

    expect(await getSettledBrightness()).toBe(RESTORED_BRIGHTNESS);
  });

  it("restores the user's brightness after a second call that follows the release at once", async () => {
    releaseScreen();
    keepScreenBright()();

    expect(await getSettledBrightness()).toBe(RESTORED_BRIGHTNESS);
  });
});
