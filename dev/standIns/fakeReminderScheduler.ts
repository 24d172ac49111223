import type {
  Reminder,
  ReminderScheduler,
} from '@/shared/services/reminderScheduler';
import {createEmitter} from './emitter';

export interface FakeReminderScheduler extends ReminderScheduler {
  listReminders: () => Reminder[];
  /** Taps a reminder. Before the app listens, this is the tap that starts it. */
  emitTap: (taskId: string) => void;
}

/** Keeps the pending reminders in memory and never fires one. */
export function createFakeReminderScheduler(): FakeReminderScheduler {
  const reminders = new Map<string, Reminder>();
  const taps = createEmitter<string>({isBuffered: true});

  return {
    setChannelName: () => Promise.resolve(),
    scheduleReminder: async reminder =>
      void reminders.set(reminder.id, reminder),
    cancelReminder: async reminderId => void reminders.delete(reminderId),
    listPendingReminderIds: async () => [...reminders.keys()],
    listReminders: () => [...reminders.values()],
    onTap: taps.subscribe,
    emitTap: taps.emit,
  };
}
