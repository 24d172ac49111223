import type {Unsubscribe} from './subscription';

export interface Reminder {
  id: string;
  taskId: string;
  title: string;
  body: string;
  fireAt: string;
}

export interface ReminderScheduler {
  /** Replaces a pending reminder with the same id. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (reminderId: string) => Promise<void>;
  listReminders: () => Promise<Reminder[]>;
  /** Reports each tap once, including the tap that started the app. */
  onTap: (listener: (taskId: string) => void) => Unsubscribe;
}
