import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {SwitchRow} from '@/shared/components/SwitchRow';
import {FieldError} from '@/shared/components/FieldError';
import {TextButton} from '@/shared/components/TextButton';
import {useCurrentTime} from '@/shared/hooks/useCurrentTime';
import {usePermission} from '@/shared/hooks/usePermission';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/appServices';
import {styles} from '../styles/TaskEditorSheet.styles';
import {
  calculateReminderTime,
  REMINDER_LEAD_MINUTES,
} from '../utils/reminderTime';

const CLOCK_INTERVAL_MS = 30_000;

interface ReminderRowProps {
  dueAt: string | undefined;
  isOn: boolean;
  isTaskDone: boolean;
  onChange: (isOn: boolean) => void;
}

export function ReminderRow({
  dueAt,
  isOn,
  isTaskDone,
  onChange,
}: ReminderRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const {
    openSystemSettings,
    reminderScheduler: {openExactAlarmSettings},
  } = useServices();
  const {status, requestPermission} = usePermission('notificationPermission');
  const permissionRequest = useMutation({mutationFn: requestPermission});
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const isBlocked =
    isOn &&
    status !== undefined &&
    status !== 'granted' &&
    !permissionRequest.isPending;

  function describeReminder(): string {
    if (!dueAt) {
      return t('todo.reminder.needsDueDate');
    }
    if (isTaskDone) {
      return t('todo.reminder.taskCompleted');
    }
    const dueTime = new Date(dueAt);
    if (dueTime <= currentTime) {
      return t('todo.reminder.past');
    }
    const reminderTime = calculateReminderTime(dueTime, currentTime);
    const time = formatTime(reminderTime);
    return reminderTime < dueTime
      ? t('todo.reminder.inAdvance', {time, minutes: REMINDER_LEAD_MINUTES})
      : t('todo.reminder.whenDue', {time});
  }

  function changeReminder(shouldRemind: boolean): void {
    if (shouldRemind && status !== 'granted') {
      permissionRequest.mutate();
    }
    onChange(shouldRemind);
  }

  return (
    <View style={styles.reminder}>
      <SwitchRow
        icon={isBlocked ? 'bell-off-outline' : 'bell-outline'}
        label={t('todo.reminder.label')}
        caption={describeReminder()}
        isOn={isOn}
        isDisabled={!dueAt}
        onChange={changeReminder}
      />
      {isBlocked && (
        <View style={styles.reminderHint}>
          <FieldError message={t('todo.reminder.denied')} />
          <TextButton
            label={t('common.openSettings')}
            onPress={openSystemSettings}
          />
        </View>
      )}
      {isOn && status === 'granted' && openExactAlarmSettings && (
        <View style={styles.reminderHint}>
          <AppText variant="caption" color="textSecondary">
            {t('todo.reminder.mayBeLate')}
          </AppText>
          <TextButton
            label={t('common.openSettings')}
            onPress={openExactAlarmSettings}
          />
        </View>
      )}
    </View>
  );
}
