import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useState} from 'react';
import {useSchemaValidator} from '@/shared/hooks/useSchemaValidator';
import {useServices} from '@/shared/services/appServices';
import {createId} from '@/shared/utils/createId';
import {saveTask} from '../reducers/tasksSlice';
import type {TaskDraft} from '../types/task';
import {taskSchema} from '../utils/taskSchema';

interface TaskFormValues {
  title: string;
  note: string;
  dueAt: string | undefined;
  remind: boolean;
}

interface TaskForm {
  form: ReturnType<typeof useFormik<TaskFormValues>>;
  changeDueAt: (dueAt: string | undefined) => void;
  /** Resolves to true if nothing was changed, or if the user agrees to lose the changes. */
  confirmDiscard: () => Promise<boolean>;
}

export function useTaskForm(draft: TaskDraft, onSaved: () => void): TaskForm {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {requestConfirmation} = useServices();
  // Fixed in advance, so that a double tap on "Save task" saves one task.
  const [taskId] = useState(() => draft.id ?? createId());

  const form = useFormik<TaskFormValues>({
    initialValues: {
      title: draft.title,
      note: draft.note ?? '',
      dueAt: draft.dueAt,
      remind: draft.remind,
    },
    validate: useSchemaValidator(taskSchema),
    onSubmit(values) {
      const {title, note, dueAt, remind} = taskSchema.cast(values);
      dispatch(
        saveTask({
          id: taskId,
          title,
          note,
          dueAt,
          remind,
          source: draft.source,
        }),
      );
      onSaved();
    },
  });

  return {
    form,
    changeDueAt: dueAt =>
      void form.setValues(values => ({
        ...values,
        dueAt,
        remind: values.remind && dueAt !== undefined,
      })),
    confirmDiscard: async () =>
      !form.dirty ||
      requestConfirmation({
        title: t('todo.discard.title'),
        message: t('todo.discard.message'),
        confirmLabel: t('todo.discard.confirm'),
        cancelLabel: t('todo.discard.cancel'),
        isDestructive: true,
      }),
  };
}
