import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';
import type {Unsubscribe} from '@/shared/services/subscription';
import {
  readNotificationData,
  type NotificationDataKey,
} from './notificationData';

const LAUNCH_NOTIFICATION_STORAGE_KEY = 'zuckerl:launchNotification';

/**
 * Resolves to false if `notificationId` has started the app before: Android delivers the same
 * intent again when it restores the app from the recent apps. A storage fault loses no tap.
 */
async function recordLaunch(notificationId: string): Promise<boolean> {
  try {
    const previousId = await AsyncStorage.getItem(
      LAUNCH_NOTIFICATION_STORAGE_KEY,
    );
    await AsyncStorage.setItem(LAUNCH_NOTIFICATION_STORAGE_KEY, notificationId);
    return previousId !== notificationId;
  } catch {
    return true;
  }
}

/** Reports the `dataKey` of each tapped notification that has one, once, from the launch on. */
export function subscribeToTaps(
  dataKey: NotificationDataKey,
  listener: (value: string) => void,
): Unsubscribe {
  const launchResponse = getLastNotificationResponse();
  let lastNotificationId: string | undefined;

  async function handleResponse(response: NotificationResponse): Promise<void> {
    const notificationId = response.notification.request.identifier;
    const value = readNotificationData(response.notification, dataKey);
    // A tap during the launch can arrive both as the last response and as an event.
    if (value === undefined || notificationId === lastNotificationId) {
      return;
    }
    lastNotificationId = notificationId;
    clearLastNotificationResponse();
    if (response !== launchResponse || (await recordLaunch(notificationId))) {
      listener(value);
    }
  }

  const subscription = addNotificationResponseReceivedListener(
    response => void handleResponse(response),
  );
  if (launchResponse) {
    void handleResponse(launchResponse);
  }
  return () => subscription.remove();
}
