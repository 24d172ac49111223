import {
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import type {ReminderScheduler} from '@/shared/services/reminderScheduler';
import {saveChannel} from './notificationChannels';
import {subscribeToTaps} from './notificationTaps';

const CHANNEL_ID = 'reminders';
const ANDROID_14_API_LEVEL = 34;

function openExactAlarmSettings(): void {
  void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

export function createReminderScheduler(): ReminderScheduler {
  // Android 12 and 13 grant SCHEDULE_EXACT_ALARM at installation; from 14 on only the user does.
  // Without it the library sets an inexact alarm, and it has no call that tells which applies.
  const needsExactAlarmConsent =
    Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;

  return {
    setChannelName: name => saveChannel(CHANNEL_ID, name),
    async scheduleReminder({id, taskId, title, body, fireAt}) {
      await scheduleNotificationAsync({
        identifier: id,
        content: {title, body, sound: true, data: {taskId}},
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: new Date(fireAt),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelReminder: reminderId => cancelScheduledNotificationAsync(reminderId),
    async listPendingReminderIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(request => request.identifier);
    },
    openExactAlarmSettings: needsExactAlarmConsent
      ? openExactAlarmSettings
      : undefined,
    onTap: listener => subscribeToTaps('taskId', listener),
  };
}
