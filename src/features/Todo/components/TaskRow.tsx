import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type AccessibilityActionEvent} from 'react-native';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {SelectionIndicator} from '@/shared/components/SelectionIndicator';
import {useTaskActions} from '../hooks/useTaskActions';
import {styles} from '../styles/TaskRow.styles';
import type {Task} from '../types/task';
import {SwipeActionRow, type SwipeAction} from './SwipeActionRow';
import {TaskSummary, type TaskSummaryProps} from './TaskSummary';

interface TaskRowProps extends TaskSummaryProps {
  onOpen: (task: Task) => void;
  setScrollEnabled: (isEnabled: boolean) => void;
}

export const TaskRow = memo(function TaskRow({
  task,
  onOpen,
  setScrollEnabled,
  ...summaryProps
}: TaskRowProps): ReactElement {
  const {t} = useTranslation();
  const {completeTask, reopenTask, removeTask} = useTaskActions();
  const toggleAction: SwipeAction = task.done
    ? {
        icon: 'undo-variant',
        label: t('todo.row.reopen'),
        onActivate: () => reopenTask(task),
      }
    : {
        icon: 'check',
        label: t('todo.row.complete'),
        onActivate: () => completeTask(task),
      };
  const deleteAction: SwipeAction = {
    icon: 'trash-can-outline',
    label: t('todo.row.delete'),
    onActivate: () => removeTask(task),
  };
  const actions = [toggleAction, deleteAction];

  function runAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    actions.find(({label}) => label === nativeEvent.actionName)?.onActivate();
  }

  return (
    <SwipeActionRow
      leadingAction={toggleAction}
      trailingAction={deleteAction}
      isRounded={!task.done}
      setScrollEnabled={setScrollEnabled}>
      <View style={[styles.row, !task.done && styles.openRow]}>
        <PressableSurface
          role="checkbox"
          aria-label={task.title}
          aria-checked={task.done}
          onPress={toggleAction.onActivate}
          style={styles.checkbox}>
          <SelectionIndicator isSelected={task.done} color="successStrong" />
        </PressableSurface>
        <PressableSurface
          accessibilityActions={actions.map(({label}) => ({
            name: label,
            label,
          }))}
          onAccessibilityAction={runAccessibilityAction}
          onPress={() => onOpen(task)}
          containerStyle={styles.summaryContainer}
          style={styles.summary(task.done)}>
          <TaskSummary task={task} {...summaryProps} />
        </PressableSurface>
      </View>
    </SwipeActionRow>
  );
});
