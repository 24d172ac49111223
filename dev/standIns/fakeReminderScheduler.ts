import type {
  Reminder,
  ReminderScheduler,
} from '@/shared/services/reminderScheduler';
import {createEmitter} from './emitter';

export interface FakeReminderScheduler extends ReminderScheduler {
  emitTap: (taskId: string) => void;
}

/** Keeps the pending reminders in memory and never fires one. */
export function createFakeReminderScheduler(): FakeReminderScheduler {
  const reminders = new Map<string, Reminder>();
  const taps = createEmitter<string>({isBuffered: true});

  return {
    scheduleReminder: async reminder =>
      void reminders.set(reminder.id, reminder),
    cancelReminder: async reminderId => void reminders.delete(reminderId),
    listReminders: async () => [...reminders.values()],
    onTap: taps.subscribe,
    emitTap: taps.emit,
  };
}
