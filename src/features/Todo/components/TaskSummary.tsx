import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Tag} from '@/shared/components/Tag';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDueDayFormatter} from '../hooks/useDueDayFormatter';
import {styles} from '../styles/TaskRow.styles';
import type {Task} from '../types/task';
import {getReminderTime} from '../utils/reminderTime';

export interface TaskSummaryProps {
  task: Task;
  currentTime: Date;
  canNotify: boolean;
}

function DueCaption({
  dueAt,
  currentTime,
}: {
  dueAt: string | undefined;
  currentTime: Date;
}): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  const formatDueDay = useDueDayFormatter();

  if (!dueAt) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t('todo.row.noDueDate')}
      </AppText>
    );
  }
  const dueText = `${formatDueDay(dueAt)}, ${formatTime(dueAt)}`;
  if (new Date(dueAt) < currentTime) {
    return (
      <AppText variant="caption" color="danger" style={styles.urgentCaption}>
        {t('todo.row.overdue', {dueText})}
      </AppText>
    );
  }
  const isDueSoon = differenceInCalendarDays(dueAt, currentTime) <= 1;
  return (
    <AppText
      variant="caption"
      color={isDueSoon ? 'primaryText' : 'textSecondary'}
      style={isDueSoon && styles.urgentCaption}>
      {dueText}
    </AppText>
  );
}

export function TaskSummary({
  task,
  currentTime,
  canNotify,
}: TaskSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {formatRelativeDay, formatTime} = useFormatters();

  if (task.done) {
    return (
      <>
        <AppText
          color="textSecondary"
          numberOfLines={2}
          style={styles.completedTitle}>
          {task.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeDay(task.doneAt ?? task.updatedAt)}
        </AppText>
      </>
    );
  }
  const reminderTime = getReminderTime(task);
  return (
    <>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {task.title}
        </AppText>
        <DueCaption dueAt={task.dueAt} currentTime={currentTime} />
      </View>
      {reminderTime && reminderTime > currentTime && (
        <View
          role="img"
          aria-label={
            canNotify
              ? t('todo.row.reminder', {time: formatTime(reminderTime)})
              : t('todo.row.reminderBlocked')
          }>
          <Tag
            label={formatTime(reminderTime)}
            tone={canNotify ? 'primary' : 'neutral'}
            icon={canNotify ? 'bell-outline' : 'bell-off-outline'}
          />
        </View>
      )}
    </>
  );
}
