import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreference} from '@/shared/preferences/usePreference';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useServices} from '@/shared/services/appServices';
import {useReminderReconciliation} from '../hooks/useReminderReconciliation';

/** Schedules the reminders and opens a tapped one. Mount it once the navigator is ready. */
export function ReminderController(): null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {reminderScheduler} = useServices();
  const hasCompletedOnboarding = usePreference('hasCompletedOnboarding');

  useEffect(() => {
    void reminderScheduler.setChannelName(t('todo.reminder.channel'));
  }, [reminderScheduler, t]);

  useReminderReconciliation();

  useEffect(() => {
    if (!hasCompletedOnboarding) {
      return undefined;
    }
    return reminderScheduler.onTap(taskId =>
      navigation.navigate(
        'MainTabs',
        {screen: 'Todo', params: {taskId}},
        {pop: true},
      ),
    );
  }, [hasCompletedOnboarding, navigation, reminderScheduler]);

  return null;
}
