import {createSlice} from '@reduxjs/toolkit';
import {object} from 'yup';

export const tasksSlice = createSlice({
  name: 'tasks',
  initialState: {},
  reducers: {},
});
export const tasksStorageFormat = {key: 'tasks', version: 1, schema: object()};
export const TodoScreen = (): null => null;
export const ReminderController = (): null => null;
export const AddToTodoButton = (): null => null;
