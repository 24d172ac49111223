import type {
  Reminder,
  ReminderScheduler,
} from '@/shared/services/reminderScheduler';

/** iOS keeps no more pending local notifications than this. */
const MAX_PENDING_REMINDER_COUNT = 64;

/** Makes the pending notifications of `scheduler` match the earliest upcoming `reminders`. */
export async function reconcileReminders(
  scheduler: ReminderScheduler,
  reminders: Reminder[],
): Promise<void> {
  const pendingIds = await scheduler.listPendingReminderIds();
  const currentTime = Date.now();
  const upcomingReminders = reminders
    .filter(({fireAt}) => Date.parse(fireAt) > currentTime)
    .sort(
      (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
    )
    .slice(0, MAX_PENDING_REMINDER_COUNT);
  // An inexact Android alarm is still pending after its time, and must not be cancelled.
  const elapsedReminders = reminders.filter(
    ({fireAt}) => Date.parse(fireAt) <= currentTime,
  );
  const validIds = new Set(
    [...upcomingReminders, ...elapsedReminders].map(({id}) => id),
  );

  await Promise.all(
    pendingIds
      .filter(id => !validIds.has(id))
      .map(id => scheduler.cancelReminder(id)),
  );
  // Pending reminders are scheduled again: after a force stop Android lists them without an alarm.
  await Promise.all(
    upcomingReminders.map(reminder => scheduler.scheduleReminder(reminder)),
  );
}
