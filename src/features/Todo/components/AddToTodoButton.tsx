import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '@/shared/components/Button';
import {usePermission} from '@/shared/hooks/usePermission';
import {useServices} from '@/shared/services/appServices';
import {selectTasks} from '../reducers/tasksSlice';
import type {TaskDraft, TaskSource} from '../types/task';
import {suggestDueTime, truncateTitle} from '../utils/taskSuggestions';
import {TaskEditorSheet} from './TaskEditorSheet';

interface AddToTodoButtonProps {
  title: string;
  /** A calendar date (YYYY-MM-DD) or an instant. */
  deadline: string;
  source: TaskSource;
}

/** Opens a prefilled task for `source`, or the open task that already exists for it. */
export function AddToTodoButton({
  title,
  deadline,
  source,
}: AddToTodoButtonProps): ReactElement {
  const {t} = useTranslation();
  const {showSnackbar} = useServices();
  const canNotify =
    usePermission('notificationPermission').status === 'granted';
  const [draft, setDraft] = useState<TaskDraft | null>(null);
  const existingTask = useSelector(selectTasks).find(
    task =>
      !task.done &&
      task.source?.kind === source.kind &&
      task.source.id === source.id,
  );

  function buildDraft(): TaskDraft {
    const dueAt = suggestDueTime(deadline, new Date())?.toISOString();
    return {
      title: truncateTitle(title),
      dueAt,
      remind: canNotify && dueAt !== undefined,
      source,
    };
  }

  function handleSave(): void {
    setDraft(null);
    if (!existingTask) {
      showSnackbar(t('todo.added'));
    }
  }

  return (
    <>
      <Button
        variant="tonal"
        icon={existingTask ? 'check-circle' : 'calendar-plus'}
        label={t(existingTask ? 'todo.alreadyOnList' : 'todo.addToList')}
        onPress={() => setDraft(existingTask ?? buildDraft())}
      />
      {draft && (
        <TaskEditorSheet
          draft={draft}
          onSaved={handleSave}
          onClose={() => setDraft(null)}
        />
      )}
    </>
  );
}
