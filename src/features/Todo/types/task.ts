export const TASK_SOURCE_KINDS = ['offer', 'contest', 'job'] as const;

/** The record that a task was created from. */
export interface TaskSource {
  kind: (typeof TASK_SOURCE_KINDS)[number];
  id: string;
}

export interface Task {
  id: string;
  title: string;
  note?: string;
  dueAt?: string;
  remind: boolean;
  /** The identifier of the local notification. Each save replaces it, which cancels the old one. */
  reminderId?: string;
  done: boolean;
  doneAt?: string;
  createdAt: string;
  updatedAt: string;
  source?: TaskSource;
}

/** What the editor opens and saves. Without `id` it is a new task. */
export type TaskDraft = Pick<
  Task,
  'title' | 'note' | 'dueAt' | 'remind' | 'source'
> & {id?: string};
