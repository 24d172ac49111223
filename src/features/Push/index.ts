import {createSlice} from '@reduxjs/toolkit';
import {object} from 'yup';

export const pushSlice = createSlice({
  name: 'push',
  initialState: {},
  reducers: {},
});
export const pushStorageFormat = {key: 'push', version: 1, schema: object()};
export const PushController = (): null => null;
