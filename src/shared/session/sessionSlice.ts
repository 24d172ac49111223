import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {object, string} from 'yup';
import type {SessionUser} from '../services/authGateway';
import type {StorageFormat} from '../storage/storageFormat';

const initialState: {user: SessionUser | null} = {user: null};

/** A copy of Firebase's user, because Firebase reports its own only after a network request. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSessionUser(state, {payload}: PayloadAction<SessionUser>) {
      // Assigning field by field keeps the object's identity when nothing changed.
      state.user = Object.assign(state.user ?? {}, payload);
    },
    /** Every reducer that holds a user's data resets on this action. */
    endSession: () => initialState,
  },
  selectors: {selectSessionUser: state => state.user},
});

export const sessionStorageFormat: StorageFormat = {
  key: 'session',
  version: 1,
  schema: object({user: object({userId: string().required()}).nullable()}),
};

export const {setSessionUser, endSession} = sessionSlice.actions;
export const {selectSessionUser} = sessionSlice.selectors;
export type StateWithSession = Parameters<typeof selectSessionUser>[0];
