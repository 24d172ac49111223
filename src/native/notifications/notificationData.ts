import type {Notification} from 'expo-notifications';

/** A push carries `deepLink` and a reminder `taskId`. */
export type NotificationDataKey = 'deepLink' | 'taskId';

/** For a push, the library has already taken `content.data` from the payload's `body`. */
export function readNotificationData(
  {request}: Notification,
  key: NotificationDataKey,
): string | undefined {
  const value = request.content.data?.[key];
  return typeof value === 'string' ? value : undefined;
}
