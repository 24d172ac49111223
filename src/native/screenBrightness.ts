import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {AppState, Platform} from 'react-native';
import type {Unsubscribe} from '@/shared/services/subscription';

const KEEP_AWAKE_TAG = 'screenBrightness';
const FULL_BRIGHTNESS = 1;

/** The iOS brightness to restore; undefined while it is not raised. */
let originalBrightness: number | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

/** iOS changes the brightness of the whole system. Android overrides it for the app's window only. */
async function raiseBrightness(): Promise<void> {
  if (Platform.OS === 'ios') {
    originalBrightness ??= await getBrightnessAsync();
  }
  await setBrightnessAsync(FULL_BRIGHTNESS);
}

async function restoreBrightness(): Promise<void> {
  if (Platform.OS === 'android') {
    await restoreSystemBrightnessAsync();
  } else if (originalBrightness !== undefined) {
    await setBrightnessAsync(originalBrightness);
    originalBrightness = undefined;
  }
}

/**
 * Runs changes in sequence, so that the raised brightness is never read as the original. A rejection
 * is ignored: Android rejects once the activity is destroyed, which also resets its window.
 */
function enqueueChange(applyChange: () => Promise<void>): void {
  lastChange = Promise.allSettled([lastChange.then(applyChange)]);
}

export function keepScreenBright(): Unsubscribe {
  enqueueChange(() => activateKeepAwakeAsync(KEEP_AWAKE_TAG));
  enqueueChange(raiseBrightness);
  // iOS ignores a change from the background, so the brightness is restored at "inactive" already.
  const subscription = AppState.addEventListener('change', state =>
    enqueueChange(state === 'active' ? raiseBrightness : restoreBrightness),
  );

  return () => {
    subscription.remove();
    enqueueChange(restoreBrightness);
    enqueueChange(() => deactivateKeepAwake(KEEP_AWAKE_TAG));
  };
}
