import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useAppForeground} from '@/shared/hooks/useAppForeground';
import {usePermission} from '@/shared/hooks/usePermission';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useServices} from '@/shared/services/appServices';
import type {Reminder} from '@/shared/services/reminderScheduler';
import {selectTasks} from '../reducers/tasksSlice';
import {reconcileReminders} from '../services/reconcileReminders';
import type {Task} from '../types/task';
import {getReminderTime} from '../utils/reminderTime';
import {useTaskStorageFault} from './useTaskStorageFault';

/** Derives the pending notifications from the tasks: at launch, on foreground and on each change. */
export function useReminderReconciliation(): void {
  const {t} = useTranslation();
  const language = useLanguage();
  const {formatTime} = useFormatters();
  const {reminderScheduler, showSnackbar} = useServices();
  const tasks = useSelector(selectTasks);
  const permissionStatus = usePermission('notificationPermission').status;
  const isStorageUnreadable = useTaskStorageFault() === 'unreadable';

  const {mutate} = useMutation({
    // Mutations with one scope run in order.
    scope: {id: 'reconcileReminders'},
    mutationFn: (reminders: Reminder[]) =>
      reconcileReminders(reminderScheduler, reminders),
    onError: () => showSnackbar(t('todo.reminder.failed')),
  });

  function buildReminder(task: Task): Reminder | undefined {
    const reminderTime = getReminderTime(task);
    if (!reminderTime || !task.reminderId || !task.dueAt) {
      return undefined;
    }
    return {
      id: task.reminderId,
      taskId: task.id,
      title: task.title,
      body: t('todo.reminder.body', {time: formatTime(task.dueAt)}),
      fireAt: reminderTime.toISOString(),
    };
  }

  function startReconciliation(): void {
    // After a failed read the list is empty, but the stored tasks still need their reminders.
    if (isStorageUnreadable || permissionStatus === undefined) {
      return;
    }
    mutate(
      permissionStatus === 'granted'
        ? tasks.flatMap(task => buildReminder(task) ?? [])
        : [],
    );
  }
  const onInputChange = useEffectEvent(startReconciliation);

  useEffect(() => onInputChange(), [tasks, permissionStatus, language]);
  useAppForeground(startReconciliation);
}
