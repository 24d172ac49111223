import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '@/shared/components/AppText';
import {Icon} from '@/shared/components/Icon';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {Screen} from '@/shared/components/Screen';
import {StatusMessage} from '@/shared/components/StatusMessage';
import {useCurrentTime} from '@/shared/hooks/useCurrentTime';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {StorageFaultNotice} from '../components/StorageFaultNotice';
import {TaskEditorSheet} from '../components/TaskEditorSheet';
import {TaskList} from '../components/TaskList';
import {useTaskEditor} from '../hooks/useTaskEditor';
import {useTaskStorageFault} from '../hooks/useTaskStorageFault';
import {selectTasks} from '../reducers/tasksSlice';
import {styles} from '../styles/TodoScreen.styles';

const CLOCK_INTERVAL_MS = 60_000;

export function TodoScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatWeekdayDate} = useFormatters();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const tasks = useSelector(selectTasks);
  const storageFault = useTaskStorageFault();
  const {draft, openEditor, closeEditor} = useTaskEditor(tasks);

  function openNewTask(): void {
    openEditor({title: '', remind: false});
  }

  function renderContent(): ReactElement {
    if (storageFault === 'unreadable') {
      return (
        <StatusMessage
          illustration="construction"
          accents={['clipboard', 'pencil']}
          title={t('todo.storage.unreadable.title')}
          description={t('todo.storage.unreadable.message')}
        />
      );
    }
    if (tasks.length === 0) {
      return (
        <StatusMessage
          illustration="clipboard"
          accents={['alarmClock', 'pencil']}
          title={t('todo.empty.title')}
          description={t('todo.empty.description')}
          action={{
            label: t('todo.addTask'),
            icon: 'plus',
            onPress: openNewTask,
          }}
        />
      );
    }
    return (
      <>
        <TaskList tasks={tasks} currentTime={currentTime} onOpen={openEditor} />
        <PressableSurface
          aria-label={t('todo.addTask')}
          onPress={openNewTask}
          containerStyle={styles.addButtonContainer}
          style={styles.addButton}>
          <Icon name="plus" color="onPrimary" />
          <AppText variant="button" color="onPrimary">
            {t('todo.addTask')}
          </AppText>
        </PressableSurface>
      </>
    );
  }

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.Todo')}
      headerAccessory={
        <AppText variant="label" color="textSecondary">
          {formatWeekdayDate(currentTime)}
        </AppText>
      }>
      {storageFault && storageFault !== 'unreadable' && (
        <View style={styles.notice}>
          <StorageFaultNotice fault={storageFault} />
        </View>
      )}
      {renderContent()}
      {draft && (
        <TaskEditorSheet
          key={draft.id}
          draft={draft}
          hasSourceLink
          onSaved={closeEditor}
          onClose={closeEditor}
        />
      )}
    </Screen>
  );
}
