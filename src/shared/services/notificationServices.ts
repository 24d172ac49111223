import type {PermissionGateway} from './permissionGateway';
import type {PushGateway} from './pushGateway';
import type {ReminderScheduler} from './reminderScheduler';

export interface NotificationServices {
  notificationPermission: PermissionGateway;
  pushGateway: PushGateway;
  reminderScheduler: ReminderScheduler;
}
