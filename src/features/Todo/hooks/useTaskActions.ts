import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServices} from '@/shared/services/appServices';
import {removeTask, restoreTask, setTaskDone} from '../reducers/tasksSlice';
import type {Task} from '../types/task';

type TaskActions = Record<
  'completeTask' | 'reopenTask' | 'removeTask',
  (task: Task) => void
>;

/** Completing and removing a task both offer "Undo". */
export function useTaskActions(): TaskActions {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {showSnackbar, playSuccessHaptics} = useServices();

  function reopenTask(task: Task): void {
    dispatch(setTaskDone(task.id, false));
  }

  return {
    reopenTask,
    completeTask(task) {
      dispatch(setTaskDone(task.id, true));
      playSuccessHaptics();
      showSnackbar(t('todo.completed'), {
        label: t('todo.undo'),
        onPress: () => reopenTask(task),
      });
    },
    removeTask(task) {
      dispatch(removeTask(task.id));
      showSnackbar(t('todo.deleted'), {
        label: t('todo.undo'),
        onPress: () => dispatch(restoreTask(task)),
      });
    },
  };
}
