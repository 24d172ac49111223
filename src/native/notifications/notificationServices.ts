import type {NotificationServices} from '@/shared/services/notificationServices';

export function createNotificationServices(): NotificationServices {
  throw new Error('createNotificationServices is not implemented');
}
