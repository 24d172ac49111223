import type {Unsubscribe} from './subscription';

export interface Reminder {
  id: string;
  taskId: string;
  title: string;
  body: string;
  fireAt: string;
}

export interface ReminderScheduler {
  /** Creates or renames Android's notification channel. */
  setChannelName: (name: string) => Promise<void>;
  /** Replaces a pending reminder with the same id. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (reminderId: string) => Promise<void>;
  listPendingReminderIds: () => Promise<string[]>;
  /** Present where reminders may be late until the user allows exact alarms. */
  openExactAlarmSettings?: () => void;
  /** Reports each tap once, including the tap that started the app. */
  onTap: (listener: (taskId: string) => void) => Unsubscribe;
}
