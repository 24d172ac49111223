import {
  setNotificationHandler,
  type Notification,
  type NotificationBehavior,
} from 'expo-notifications';
import type {NotificationServices} from '@/shared/services/notificationServices';
import {readNotificationData} from './notificationData';
import {notificationPermission} from './notificationPermission';
import {pushGateway} from './pushGateway';
import {createReminderScheduler} from './reminderScheduler';

/** The system presents a reminder. A push is left to the app's own banner. */
async function getForegroundBehavior(
  notification: Notification,
): Promise<NotificationBehavior> {
  const isReminder = readNotificationData(notification, 'taskId') !== undefined;
  return {
    shouldShowBanner: isReminder,
    shouldShowList: isReminder,
    shouldPlaySound: isReminder,
    shouldSetBadge: false,
  };
}

export function createNotificationServices(): NotificationServices {
  setNotificationHandler({handleNotification: getForegroundBehavior});
  return {
    notificationPermission,
    pushGateway,
    reminderScheduler: createReminderScheduler(),
  };
}
