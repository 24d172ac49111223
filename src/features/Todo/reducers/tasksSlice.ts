import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {array, boolean, object, string} from 'yup';
import {clearLocalData} from '@/shared/storage/clearLocalData';
import type {StorageFormat} from '@/shared/storage/storageFormat';
import {createId} from '@/shared/utils/createId';
import {TASK_SOURCE_KINDS, type Task, type TaskDraft} from '../types/task';

type TaskChanges = Omit<Task, 'createdAt' | 'done' | 'doneAt'>;
type TaskStatus = Pick<Task, 'id' | 'done' | 'doneAt' | 'updatedAt'>;

const initialState: {items: Task[]} = {items: []};

export const tasksSlice = createSlice({
  name: 'tasks',
  initialState,
  reducers: {
    saveTask: {
      prepare: (draft: TaskDraft & Pick<Task, 'id'>) => ({
        payload: {
          ...draft,
          reminderId: draft.remind ? createId() : undefined,
          updatedAt: new Date().toISOString(),
        },
      }),
      reducer({items}, {payload}: PayloadAction<TaskChanges>) {
        const task = items.find(({id}) => id === payload.id);
        if (task) {
          Object.assign(task, payload);
        } else {
          items.push({...payload, done: false, createdAt: payload.updatedAt});
        }
      },
    },
    setTaskDone: {
      prepare(id: string, done: boolean) {
        const updatedAt = new Date().toISOString();
        return {
          payload: {id, done, doneAt: done ? updatedAt : undefined, updatedAt},
        };
      },
      reducer({items}, {payload}: PayloadAction<TaskStatus>) {
        const task = items.find(({id}) => id === payload.id);
        if (task) {
          Object.assign(task, payload);
        }
      },
    },
    removeTask(state, {payload: taskId}: PayloadAction<string>) {
      state.items = state.items.filter(({id}) => id !== taskId);
    },
    restoreTask({items}, {payload: task}: PayloadAction<Task>) {
      if (!items.some(({id}) => id === task.id)) {
        items.push(task);
      }
    },
    /** redux-persist writes a field again when its identity changes. */
    retryTaskStorage: ({items}) => ({items: [...items]}),
  },
  extraReducers: builder => builder.addCase(clearLocalData, () => initialState),
  selectors: {selectTasks: state => state.items},
});

const storedInstantField = string().test(
  'instant',
  '${path} must be an instant',
  value => value === undefined || !Number.isNaN(Date.parse(value)),
);

export const tasksStorageFormat: StorageFormat = {
  key: 'tasks',
  version: 1,
  schema: object({
    items: array(
      object({
        id: string().required(),
        title: string().required(),
        note: string(),
        dueAt: storedInstantField,
        remind: boolean().required(),
        reminderId: string(),
        done: boolean().required(),
        doneAt: storedInstantField,
        createdAt: storedInstantField.required(),
        updatedAt: storedInstantField.required(),
        source: object({
          kind: string().oneOf(TASK_SOURCE_KINDS).required(),
          id: string().required(),
        }),
      }),
    ).required(),
  }),
};

export const {
  saveTask,
  setTaskDone,
  removeTask,
  restoreTask,
  retryTaskStorage,
} = tasksSlice.actions;
export const {selectTasks} = tasksSlice.selectors;
