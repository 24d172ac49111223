import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {IllustrationTile} from '@/shared/components/IllustrationTile';
import {ItemList} from '@/shared/components/ItemList';
import {Tag} from '@/shared/components/Tag';
import {usePermission} from '@/shared/hooks/usePermission';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {styles} from '../styles/TaskList.styles';
import type {Task} from '../types/task';
import {
  buildTaskListItems,
  type TaskListItem,
  type TaskSection,
} from '../utils/buildTaskListItems';
import {TaskRow} from './TaskRow';

const ESTIMATED_ROW_HEIGHT = 76;

function TaskSectionHeader({
  section,
  taskCount,
}: {
  section: TaskSection;
  taskCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const title = t(`todo.sections.${section}`);
  const isOpen = section === 'open';

  return (
    <View
      accessible
      role="heading"
      aria-label={`${title}, ${taskCount}`}
      style={styles.header(isOpen)}>
      <AppText variant="heading">{title}</AppText>
      <Tag
        label={formatNumber(taskCount)}
        tone={isOpen ? 'primary' : 'success'}
      />
    </View>
  );
}

function AllDoneCard(): ReactElement {
  const {t} = useTranslation();

  return (
    <Card style={styles.allDone}>
      <IllustrationTile name="partyPopper" />
      <View style={styles.allDoneText}>
        <AppText variant="cardTitle">{t('todo.allDone.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('todo.allDone.description')}
        </AppText>
      </View>
    </Card>
  );
}

interface TaskListProps {
  tasks: Task[];
  currentTime: Date;
  /** Rows render again when its identity changes. */
  onOpen: (task: Task) => void;
}

export function TaskList({
  tasks,
  currentTime,
  onOpen,
}: TaskListProps): ReactElement {
  const items = useMemo(() => buildTaskListItems(tasks), [tasks]);
  const canNotify =
    usePermission('notificationPermission').status === 'granted';
  const [isScrollEnabled, setScrollEnabled] = useState(true);

  const renderItem = useCallback(
    (item: TaskListItem): ReactElement => {
      const rowProps = {currentTime, canNotify, onOpen, setScrollEnabled};
      switch (item.kind) {
        case 'header':
          return (
            <TaskSectionHeader
              section={item.section}
              taskCount={item.taskCount}
            />
          );
        case 'allDone':
          return (
            <View style={styles.openItem}>
              <AllDoneCard />
            </View>
          );
        case 'open':
          return (
            <View style={styles.openItem}>
              <TaskRow task={item.task} {...rowProps} />
            </View>
          );
        case 'completed':
          return (
            <View style={styles.completedItem(item.isFirst, item.isLast)}>
              {!item.isFirst && <View style={styles.divider} />}
              <TaskRow task={item.task} {...rowProps} />
            </View>
          );
      }
    },
    [canNotify, currentTime, onOpen],
  );

  return (
    <ItemList
      items={items}
      renderItem={renderItem}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      scrollEnabled={isScrollEnabled}
      ListFooterComponent={<View style={styles.footer} />}
    />
  );
}
