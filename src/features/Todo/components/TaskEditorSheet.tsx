import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '@/shared/components/AppText';
import {Button} from '@/shared/components/Button';
import {IconButton} from '@/shared/components/IconButton';
import {Sheet} from '@/shared/components/Sheet';
import {TextField} from '@/shared/components/TextField';
import {bindTextField} from '@/shared/utils/bindTextField';
import {useTaskActions} from '../hooks/useTaskActions';
import {useTaskForm} from '../hooks/useTaskForm';
import {useTaskStorageFault} from '../hooks/useTaskStorageFault';
import {selectTasks} from '../reducers/tasksSlice';
import {styles} from '../styles/TaskEditorSheet.styles';
import type {Task, TaskDraft} from '../types/task';
import {MAX_TITLE_LENGTH} from '../utils/taskSchema';
import {DueDateRow} from './DueDateRow';
import {ReminderRow} from './ReminderRow';
import {StorageFaultNotice} from './StorageFaultNotice';
import {TaskSourceButton} from './TaskSourceButton';

interface TaskEditorSheetProps {
  draft: TaskDraft;
  hasSourceLink?: boolean;
  onSaved: () => void;
  onClose: () => void;
}

export function TaskEditorSheet({
  draft,
  hasSourceLink = false,
  onSaved,
  onClose,
}: TaskEditorSheetProps): ReactElement {
  const {t} = useTranslation();
  const {form, changeDueAt, confirmDiscard} = useTaskForm(draft, onSaved);
  const {removeTask} = useTaskActions();
  const storedTask = useSelector(selectTasks).find(({id}) => id === draft.id);
  const isStorageUnreadable = useTaskStorageFault() === 'unreadable';
  const {title, dueAt, remind} = form.values;

  async function requestClose(): Promise<boolean> {
    const canClose = await confirmDiscard();
    if (canClose) {
      onClose();
    }
    return canClose;
  }

  function submitForm(): void {
    // Without the keyboard the sheet has room to show an error of any field.
    Keyboard.dismiss();
    form.handleSubmit();
  }

  function removeAndClose(task: Task): void {
    onClose();
    removeTask(task);
  }

  return (
    <Sheet
      title={t(draft.id ? 'todo.editor.editTask' : 'todo.editor.newTask')}
      headerAccessory={
        storedTask && (
          <IconButton
            icon="trash-can-outline"
            label={t('todo.editor.delete')}
            color="danger"
            background="background"
            onPress={() => removeAndClose(storedTask)}
          />
        )
      }
      footer={
        <Button
          label={t('todo.editor.save')}
          isDisabled={isStorageUnreadable}
          onPress={submitForm}
        />
      }
      scrollResetKey={form.errors.title ? form.submitCount : 0}
      onClose={requestClose}>
      {isStorageUnreadable && <StorageFaultNotice fault="unreadable" />}
      <TextField
        {...bindTextField(form, 'title')}
        label={t('todo.editor.title')}
        placeholder={t('todo.editor.titlePlaceholder')}
        enterKeyHint="done"
        inputAccessory={
          <AppText
            variant="caption"
            color={
              title.length > MAX_TITLE_LENGTH ? 'danger' : 'textSecondary'
            }>
            {`${title.length}/${MAX_TITLE_LENGTH}`}
          </AppText>
        }
      />
      <View style={styles.schedule}>
        <DueDateRow dueAt={dueAt} onChange={changeDueAt} />
        <ReminderRow
          dueAt={dueAt}
          isOn={remind}
          isTaskDone={storedTask?.done ?? false}
          onChange={isOn => void form.setFieldValue('remind', isOn)}
        />
      </View>
      <TextField
        {...bindTextField(form, 'note')}
        label={t('todo.editor.note')}
        isOptional
        multiline
      />
      {hasSourceLink && draft.source && (
        <TaskSourceButton source={draft.source} requestClose={requestClose} />
      )}
    </Sheet>
  );
}
