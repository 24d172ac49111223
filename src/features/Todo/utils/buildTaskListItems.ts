import type {Task} from '../types/task';

export type TaskSection = 'open' | 'completed';

export type TaskListItem = {id: string} & (
  | {kind: 'header'; section: TaskSection; taskCount: number}
  | {kind: 'allDone'}
  | {kind: 'open'; task: Task}
  | {kind: 'completed'; task: Task; isFirst: boolean; isLast: boolean}
);

function getDueTimestamp({dueAt}: Task): number {
  return dueAt ? Date.parse(dueAt) : Number.MAX_SAFE_INTEGER;
}

function getDoneTimestamp({doneAt, updatedAt}: Task): number {
  return Date.parse(doneAt ?? updatedAt);
}

function buildOpenSection(tasks: Task[]): TaskListItem[] {
  const openTasks = tasks
    .filter(task => !task.done)
    .sort((first, second) => getDueTimestamp(first) - getDueTimestamp(second));
  if (openTasks.length === 0) {
    return [{id: 'allDone', kind: 'allDone'}];
  }
  return [
    {id: 'open', kind: 'header', section: 'open', taskCount: openTasks.length},
    ...openTasks.map((task): TaskListItem => ({
      id: `open:${task.id}`,
      kind: 'open',
      task,
    })),
  ];
}

function buildCompletedSection(tasks: Task[]): TaskListItem[] {
  const completedTasks = tasks
    .filter(task => task.done)
    .sort(
      (first, second) => getDoneTimestamp(second) - getDoneTimestamp(first),
    );
  const taskCount = completedTasks.length;
  if (taskCount === 0) {
    return [];
  }
  return [
    {id: 'completed', kind: 'header', section: 'completed', taskCount},
    ...completedTasks.map((task, index): TaskListItem => ({
      id: `completed:${task.id}`,
      kind: 'completed',
      task,
      isFirst: index === 0,
      isLast: index === taskCount - 1,
    })),
  ];
}

/**
 * Open tasks by due date with undated ones last, then completed tasks with the latest first. An
 * item's id includes its section, so that a swiped row mounts again in its resting position.
 */
export function buildTaskListItems(tasks: Task[]): TaskListItem[] {
  return [...buildOpenSection(tasks), ...buildCompletedSection(tasks)];
}
